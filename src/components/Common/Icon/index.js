import {Feather} from '@react-native-vector-icons/feather/static';
import {colors} from '../../../assets/styles/variables';

/** A decorative line icon; the control around it carries the accessible name. */
const Icon = ({name, size = 24, color = colors.brand}) => (
  <Feather name={name} size={size} color={color} aria-hidden />
);

export default Icon;
