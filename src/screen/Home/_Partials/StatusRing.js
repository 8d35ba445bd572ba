import {StyleSheet, Text} from 'react-native';
import {useSelector} from 'react-redux';
import sharedStyles from '../../../assets/styles';
import {
  MAX_GRAPHIC_FONT_SCALE,
  colors,
  spacing,
} from '../../../assets/styles/variables';
import ProgressRing from '../../../components/Common/ProgressRing';
import ScoreLabel from '../../../components/ScoreLabel';
import useDateContext from '../../../hook/useDateContext';
import {computeDayScore} from '../../../posture/dailyScores';
import {selectSessions} from '../../../store/history/selectors';
import {selectHasOpenSession} from '../../../store/session/selectors';
import homeWording from '../../../variables/wording/home';
import Logo from './Logo';

/** Today's score, or the logo when there is none or a session is open. */
const StatusRing = () => {
  const sessions = useSelector(selectSessions);
  const hasOpenSession = useSelector(selectHasOpenSession);
  const {nowMs} = useDateContext();
  const score = hasOpenSession ? null : computeDayScore(sessions, nowMs);

  return (
    <ProgressRing
      size={250}
      progress={(score ?? 0) / 100}
      color={colors.onBrand}
      trackColor={colors.brandTrack}
    >
      {score === null ? (
        <>
          <Logo />
          <Text
            maxFontSizeMultiplier={MAX_GRAPHIC_FONT_SCALE}
            style={[sharedStyles.body, sharedStyles.onBrand, styles.caption]}
          >
            {hasOpenSession
              ? homeWording.sessionPaused
              : homeWording.noScoreToday}
          </Text>
        </>
      ) : (
        <ScoreLabel
          score={score}
          caption={homeWording.today}
          color={colors.onBrand}
        />
      )}
    </ProgressRing>
  );
};

const styles = StyleSheet.create({
  caption: {marginVertical: spacing.sm},
});

export default StatusRing;
