import {useState} from 'react';
import {Text, View} from 'react-native';
import sharedStyles from '../../../assets/styles';
import useDateContext from '../../../hook/useDateContext';
import {MINUTE_MS} from '../../../posture/constants';
import {formatClockTick} from '../../../utils/date';
import summaryWording from '../../../variables/wording/summary';
import PeriodChart from './PeriodChart';

const {chart: wording} = summaryWording;

/** The single minutes of the selected bar. */
const MinuteStrip = ({minutes}) => {
  const {is24Hour} = useDateContext();
  const [selectedMinute, setSelectedMinute] = useState(null);
  const hasSelection = minutes.includes(selectedMinute);
  const ticks = [...new Set([0, minutes.length - 1])].map((index) => ({
    label: formatClockTick(minutes[index].startMs, MINUTE_MS, is24Hour),
    position: (index + 0.5) / minutes.length,
  }));

  return (
    <View>
      <PeriodChart
        label={wording.minuteStrip}
        periods={minutes}
        ticks={ticks}
        height={48}
        selectedIndex={hasSelection ? minutes.indexOf(selectedMinute) : null}
        onSelect={(index) => setSelectedMinute(minutes[index])}
      />
      <Text style={sharedStyles.caption}>
        {hasSelection
          ? wording.getPeriod(selectedMinute, is24Hour)
          : wording.minuteStrip}
      </Text>
    </View>
  );
};

export default MinuteStrip;
