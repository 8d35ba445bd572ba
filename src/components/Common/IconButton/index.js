import sharedStyles from '../../../assets/styles';
import Icon from '../Icon';
import Touchable from '../Touchable';

const IconButton = ({iconName, label, color, onPress}) => (
  <Touchable aria-label={label} style={sharedStyles.centered} onPress={onPress}>
    <Icon name={iconName} color={color} />
  </Touchable>
);

export default IconButton;
