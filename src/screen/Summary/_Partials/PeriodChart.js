import {View} from 'react-native';
import BarChart from '../../../components/BarChart';
import useDateContext from '../../../hook/useDateContext';
import {formatSpokenDuration} from '../../../utils/duration';
import summaryWording from '../../../variables/wording/summary';

const STEP_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** A selectable chart of periods, which screen readers step through. */
const PeriodChart = ({
  label,
  periods,
  selectedIndex,
  onSelect,
  ...barChartProps
}) => {
  const {is24Hour} = useDateContext();
  const selectedPeriod = periods[selectedIndex];

  const handleAccessibilityAction = ({nativeEvent: {actionName}}) => {
    const step = actionName === 'increment' ? 1 : -1;
    const index = selectedPeriod ? selectedIndex + step : 0;
    if (periods[index]) {
      onSelect(index);
    }
  };

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={periods.length}
      aria-valuenow={selectedPeriod ? selectedIndex + 1 : 0}
      aria-valuetext={
        selectedPeriod
          ? summaryWording.chart.getPeriod(
              selectedPeriod,
              is24Hour,
              formatSpokenDuration,
            )
          : summaryWording.chart.noSelection
      }
      accessibilityActions={STEP_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <BarChart
        percents={periods.map(({percent}) => percent)}
        selectedIndex={selectedIndex}
        onSelect={onSelect}
        {...barChartProps}
      />
    </View>
  );
};

export default PeriodChart;
