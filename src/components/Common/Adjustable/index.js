import {View} from 'react-native';

const STEP_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** Presents its children to screen readers as one control with a stepped value. */
const Adjustable = ({
  label,
  min,
  max,
  step = 1,
  value,
  valueText,
  onChange,
  children,
}) => {
  const handleAction = ({nativeEvent: {actionName}}) => {
    const nextValue = actionName === 'increment' ? value + step : value - step;
    onChange(Math.min(max, Math.max(min, nextValue)));
  };

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      accessibilityActions={STEP_ACTIONS}
      onAccessibilityAction={handleAction}
    >
      <View aria-hidden>{children}</View>
    </View>
  );
};

export default Adjustable;
