import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import sharedStyles from '../../../assets/styles';
import {colors} from '../../../assets/styles/variables';
import ActionButton from '../../../components/Common/ActionButton';
import {SNOOZE_MINUTES} from '../../../posture/standUp';
import {selectIsStandUpCardVisible} from '../../../store/session/liveSelectors';
import {completeStandUp, snoozeStandUp} from '../../../store/session/thunks';
import commonWording from '../../../variables/wording/common';
import liveWording from '../../../variables/wording/live';
import promptWording from '../../../variables/wording/prompt';
import PromptPhrase from './PromptPhrase';

const StandUpCard = () => {
  const dispatch = useDispatch();
  const isVisible = useSelector(selectIsStandUpCardVisible);

  if (!isVisible) {
    return null;
  }
  return (
    <View style={[sharedStyles.panel, styles.card]}>
      <PromptPhrase phrase={promptWording.standUp} />
      <View style={sharedStyles.buttonRow}>
        <ActionButton
          title={liveWording.getSnooze(SNOOZE_MINUTES)}
          variant="secondaryOnBrand"
          onPress={() => dispatch(snoozeStandUp())}
        />
        <ActionButton
          title={commonWording.done}
          variant="onBrand"
          onPress={() => dispatch(completeStandUp())}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {backgroundColor: colors.brand},
});

export default StandUpCard;
