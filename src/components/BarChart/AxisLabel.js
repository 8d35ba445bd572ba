import {StyleSheet, Text} from 'react-native';
import {
  MAX_GRAPHIC_FONT_SCALE,
  colors,
  fontSizes,
} from '../../assets/styles/variables';

const AxisLabel = ({style, children}) => (
  <Text
    maxFontSizeMultiplier={MAX_GRAPHIC_FONT_SCALE}
    style={[styles.label, style]}
  >
    {children}
  </Text>
);

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    color: colors.textMuted,
    fontSize: fontSizes.axis,
    lineHeight: 16,
    userSelect: 'none',
  },
});

export default AxisLabel;
