import {StyleSheet, View} from 'react-native';
import sharedStyles from '../../../assets/styles';
import {spacing} from '../../../assets/styles/variables';
import {formatDuration, formatSpokenDuration} from '../../../utils/duration';
import summaryWording from '../../../variables/wording/summary';
import FigureRow from './FigureRow';
import partStyles from './partStyles';

const PARTS = ['tracked', 'good', 'away', 'paused', 'notMeasured'];
const PARTS_HIDDEN_AT_ZERO = ['paused', 'notMeasured'];

const TimeBreakdown = ({durations}) => {
  const getSeconds = (part) => durations[`${part}Sec`];
  const getRowProps = (part) => ({
    label: summaryWording.part[part],
    value: formatDuration(getSeconds(part), durations.unitSec),
    spokenValue: formatSpokenDuration(getSeconds(part), durations.unitSec),
  });
  const visibleParts = PARTS.filter(
    (part) => getSeconds(part) > 0 || !PARTS_HIDDEN_AT_ZERO.includes(part),
  );
  const segments = Object.entries({
    good: durations.goodSec,
    tracked: durations.trackedSec - durations.goodSec,
    away: durations.awaySec,
    paused: durations.pausedSec,
    notMeasured: durations.notMeasuredSec,
  }).filter(([, seconds]) => seconds > 0);

  return (
    <View style={sharedStyles.stack}>
      <View style={styles.bar}>
        {segments.map(([part, seconds]) => (
          <View
            key={part}
            style={[partStyles[part], styles.segment, {flexGrow: seconds}]}
          />
        ))}
      </View>
      <FigureRow {...getRowProps('total')} labelStyle={sharedStyles.strong} />
      {visibleParts.map((part) => (
        <View
          key={part}
          style={[sharedStyles.row, part === 'good' && styles.nested]}
        >
          <View style={[partStyles.swatch, partStyles[part]]} />
          <FigureRow {...getRowProps(part)} style={sharedStyles.fill} />
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', height: 16, gap: 2, marginTop: spacing.xs},
  segment: {minWidth: 4, borderRadius: 3},
  nested: {marginLeft: 22},
});

export default TimeBreakdown;
