import {Pressable, StyleSheet} from 'react-native';
import sharedStyles from '../../../assets/styles';
import {MIN_TOUCH_SIZE} from '../../../assets/styles/variables';

/** A button with custom content, a minimum touch size and pressed feedback. */
const Touchable = ({style, ...pressableProps}) => (
  <Pressable
    role="button"
    style={({pressed}) => [
      styles.target,
      style,
      pressed && sharedStyles.pressed,
    ]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  target: {minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE},
});

export default Touchable;
