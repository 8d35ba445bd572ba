import {StyleSheet, Text, View} from 'react-native';
import sharedStyles from '../../../assets/styles';
import {
  MAX_GRAPHIC_FONT_SCALE,
  colors,
  spacing,
} from '../../../assets/styles/variables';
import ProgressRing from '../../../components/Common/ProgressRing';
import ScoreLabel from '../../../components/ScoreLabel';
import useDateContext from '../../../hook/useDateContext';
import {END_REASON} from '../../../posture/constants';
import commonWording from '../../../variables/wording/common';
import summaryWording from '../../../variables/wording/summary';

const {body, caption, centeredText, muted, strong} = sharedStyles;

const Headline = ({summary}) => {
  const {nowMs, is24Hour} = useDateContext();
  const {score, comparison, endReason} = summary;

  return (
    <View style={styles.headline}>
      <Text style={[body, muted, centeredText]}>
        {summaryWording.getDateLine(summary, is24Hour, nowMs)}
      </Text>
      <View
        accessible
        role="img"
        aria-label={summaryWording.getSpokenHeadline(summary)}
      >
        <View style={styles.ring}>
          <ProgressRing size={210} progress={(score ?? 0) / 100}>
            {score === null ? (
              <Text
                maxFontSizeMultiplier={MAX_GRAPHIC_FONT_SCALE}
                style={[sharedStyles.headline, centeredText, styles.noScore]}
              >
                {commonWording.tooShortToScore}
              </Text>
            ) : (
              <ScoreLabel
                score={score}
                caption={summaryWording.inGoodPosture}
                color={colors.brandDark}
                captionColor={colors.textMuted}
              />
            )}
          </ProgressRing>
        </View>
        <Text style={[body, strong, centeredText]}>
          {summaryWording.getTrackedLine(summary)}
        </Text>
      </View>
      {comparison && (
        <Text style={[body, muted, centeredText]}>
          {summaryWording.getComparison(comparison)}
        </Text>
      )}
      {endReason !== END_REASON.user && (
        <Text style={[caption, centeredText]}>
          {summaryWording.getEndNote(summary, is24Hour)}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  headline: {gap: spacing.xs},
  ring: {marginTop: spacing.sm, marginBottom: spacing.sm + spacing.xs},
  noScore: {maxWidth: 130, color: colors.brandDark},
});

export default Headline;
