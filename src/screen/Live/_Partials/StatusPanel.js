import {StyleSheet, Text, View} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';
import sharedStyles from '../../../assets/styles';
import {spacing} from '../../../assets/styles/variables';
import {
  selectInvalidReason,
  selectPromptedAreas,
} from '../../../store/session/liveSelectors';
import commonWording from '../../../variables/wording/common';
import promptWording from '../../../variables/wording/prompt';
import PromptBackdrop from './PromptBackdrop';
import PromptPhrase from './PromptPhrase';
import SessionTimer from './SessionTimer';
import StatusChip from './StatusChip';

/** The part of Live that is read from the chair: status, prompt and timer. */
const StatusPanel = () => {
  const promptedAreas = useSelector(selectPromptedAreas, shallowEqual);
  const invalidReason = useSelector(selectInvalidReason);
  const hasPrompt = promptedAreas.length > 0;

  return (
    <View style={[sharedStyles.panel, sharedStyles.centered, styles.panel]}>
      {hasPrompt && <PromptBackdrop />}
      <StatusChip />
      {hasPrompt && (
        <PromptPhrase phrase={promptWording.getPosturePhrase(promptedAreas)} />
      )}
      <SessionTimer isBelowPrompt={hasPrompt} />
      {invalidReason && !hasPrompt && (
        <Text
          style={[
            sharedStyles.title,
            sharedStyles.muted,
            sharedStyles.centeredText,
          ]}
        >
          {commonWording.invalidReason[invalidReason]}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {flexGrow: 1, paddingVertical: spacing.sm},
});

export default StatusPanel;
