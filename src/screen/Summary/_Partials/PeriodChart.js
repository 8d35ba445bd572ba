import BarChart from '../../../components/BarChart';
import Adjustable from '../../../components/Common/Adjustable';
import useDateContext from '../../../hook/useDateContext';
import {formatSpokenDuration} from '../../../utils/duration';
import summaryWording from '../../../variables/wording/summary';

const {chart: wording} = summaryWording;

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
  const valueText = selectedPeriod
    ? wording.getPeriod(selectedPeriod, is24Hour, formatSpokenDuration)
    : wording.noSelection;

  // Periods are numbered from 1; 0 is no selection.
  return (
    <Adjustable
      label={label}
      min={0}
      max={periods.length}
      value={selectedPeriod ? selectedIndex + 1 : 0}
      valueText={valueText}
      onChange={(periodNumber) =>
        onSelect(periodNumber > 0 ? periodNumber - 1 : null)
      }
    >
      <BarChart
        percents={periods.map(({percent}) => percent)}
        selectedIndex={selectedIndex}
        onSelect={onSelect}
        {...barChartProps}
      />
    </Adjustable>
  );
};

export default PeriodChart;
