import {Button} from '@rneui/themed';
import {StyleSheet} from 'react-native';
import {colors, fontSizes, spacing} from '../../../assets/styles/variables';

const VARIANTS = {
  primary: {fill: colors.brand, border: colors.brand, text: colors.onBrand},
  secondary: {
    fill: colors.background,
    border: colors.brand,
    text: colors.brand,
  },
  onBrand: {fill: colors.onBrand, border: colors.onBrand, text: colors.brand},
  secondaryOnBrand: {
    fill: colors.brand,
    border: colors.onBrand,
    text: colors.onBrand,
  },
  destructive: {fill: colors.background, border: colors.bad, text: colors.bad},
  quiet: {fill: 'transparent', border: 'transparent', text: colors.textMuted},
};

/** Grows to share a sharedStyles.buttonRow, which wraps when text is large. */
const ActionButton = ({
  title,
  variant = 'primary',
  isDisabled,
  minWidth,
  onPress,
}) => {
  const {fill, border, text} = VARIANTS[variant];
  return (
    <Button
      title={title}
      disabled={isDisabled}
      containerStyle={[styles.container, {minWidth}]}
      buttonStyle={[
        styles.button,
        {backgroundColor: fill, borderColor: border},
      ]}
      disabledStyle={styles.disabled}
      titleStyle={[styles.title, {color: text}]}
      onPress={onPress}
    />
  );
};

const styles = StyleSheet.create({
  container: {flexGrow: 1, maxWidth: '100%'},
  button: {
    minWidth: 56,
    minHeight: 48,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
  },
  disabled: {borderColor: colors.divider},
  title: {flexShrink: 1, fontSize: fontSizes.body, fontWeight: '600'},
});

export default ActionButton;
