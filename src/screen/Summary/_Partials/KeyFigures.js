import {StyleSheet, View} from 'react-native';
import {colors, spacing} from '../../../assets/styles/variables';
import {formatDuration, formatSpokenDuration} from '../../../utils/duration';
import summaryWording from '../../../variables/wording/summary';
import FigureRow from './FigureRow';

const KeyFigures = ({summary}) => {
  const {streakSec, unitSec} = summary.durations;
  const rows = [
    {
      label: summaryWording.longestStreak,
      value: formatDuration(streakSec, unitSec),
      spokenValue: formatSpokenDuration(streakSec, unitSec),
    },
    {
      label: summaryWording.postureReminders,
      value: summaryWording.getAlertCounts(summary),
    },
    {label: summaryWording.standUpReminders, value: summary.standUpPrompts},
  ];
  if (summary.timeAway) {
    rows.push({
      label: summaryWording.timeAway,
      value: summaryWording.getTimeAway(summary),
      spokenValue: summaryWording.getTimeAway(summary, formatSpokenDuration),
    });
  }

  return (
    <View style={styles.list}>
      {rows.map((row) => (
        <FigureRow key={row.label} style={styles.row} {...row} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: {borderTopWidth: 1, borderColor: colors.divider},
  row: {
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
});

export default KeyFigures;
