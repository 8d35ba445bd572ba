import {StyleSheet, Text, View} from 'react-native';
import sharedStyles from '../../assets/styles';
import {
  MAX_GRAPHIC_FONT_SCALE,
  colors,
  radii,
  spacing,
} from '../../assets/styles/variables';
import useDateContext from '../../hook/useDateContext';
import {roundDurations} from '../../posture/summary/durations';
import {formatTime, getDateLabels} from '../../utils/date';
import {formatDuration} from '../../utils/duration';
import {formatPercent} from '../../utils/text';
import commonWording from '../../variables/wording/common';
import Touchable from '../Common/Touchable';

const DateText = ({style = sharedStyles.caption, children}) => (
  <Text
    maxFontSizeMultiplier={MAX_GRAPHIC_FONT_SCALE}
    style={[style, sharedStyles.onBrand]}
  >
    {children}
  </Text>
);

const SessionCard = ({session, isOnBrand, ...touchableProps}) => {
  const {nowMs, is24Hour} = useDateContext();
  const {weekday, day, month, year} = getDateLabels(session.startedAt, nowMs);
  const durationText = formatDuration(roundDurations(session).totalSec);
  const startText = commonWording.getStartTime(
    formatTime(session.startedAt, is24Hour),
  );
  const hasScore = session.score !== null;
  const scoreText = hasScore
    ? formatPercent(session.score)
    : commonWording.tooShortToScore;
  const label = `${year ?? weekday} ${day} ${month}, ${durationText}, ${startText}, ${scoreText}`;

  return (
    <Touchable aria-label={label} style={styles.card} {...touchableProps}>
      <View
        style={[
          sharedStyles.centered,
          styles.date,
          isOnBrand && styles.dateOnBrand,
        ]}
      >
        <DateText>{year ?? weekday}</DateText>
        <DateText style={sharedStyles.headline}>{day}</DateText>
        <DateText>{month}</DateText>
      </View>
      <View
        style={[
          sharedStyles.splitRow,
          styles.details,
          isOnBrand && styles.detailsOnBrand,
        ]}
      >
        <View style={sharedStyles.shrink}>
          <Text style={sharedStyles.subtitle}>{durationText}</Text>
          <Text style={sharedStyles.caption}>{startText}</Text>
        </View>
        <Text
          style={
            hasScore
              ? [sharedStyles.headline, styles.score]
              : sharedStyles.caption
          }
        >
          {scoreText}
        </Text>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {flexDirection: 'row', overflow: 'hidden', borderRadius: radii.card},
  date: {width: 64, paddingVertical: spacing.xs, backgroundColor: colors.brand},
  dateOnBrand: {backgroundColor: colors.brandDark},
  details: {
    flex: 1,
    alignContent: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.sm + spacing.xs,
    backgroundColor: colors.surface,
  },
  detailsOnBrand: {backgroundColor: colors.background},
  score: {color: colors.brandDark},
});

export default SessionCard;
