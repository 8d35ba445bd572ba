import {useNavigation} from '@react-navigation/native';
import {Text, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import sharedStyles from '../../../assets/styles';
import CalibrationDate from '../../../components/CalibrationDate';
import ActionButton from '../../../components/Common/ActionButton';
import {selectCalibration} from '../../../store/calibration/slice';
import {selectIsRestored} from '../../../store/lifecycle/slice';
import {selectOpenSessionId} from '../../../store/session/selectors';
import {endSession} from '../../../store/session/thunks';
import {ROUTE} from '../../../variables/routes';
import commonWording from '../../../variables/wording/common';
import homeWording from '../../../variables/wording/home';

const CAPTION_STYLE = [
  sharedStyles.caption,
  sharedStyles.onBrand,
  sharedStyles.centeredText,
];

const SessionControls = () => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const isRestored = useSelector(selectIsRestored);
  const calibration = useSelector(selectCalibration);
  const sessionId = useSelector(selectOpenSessionId);

  const handleStart = () =>
    navigation.navigate(calibration ? ROUTE.live : ROUTE.setup);

  const handleEnd = () => {
    dispatch(endSession());
    navigation.navigate(ROUTE.summary, {sessionId});
  };

  // An unreadable row may hold an open session, and cannot store a new one.
  if (!isRestored) {
    return <Text style={CAPTION_STYLE}>{homeWording.startBlocked}</Text>;
  }

  return (
    <View style={sharedStyles.stack}>
      <View style={sharedStyles.buttonRow}>
        <ActionButton
          title={sessionId ? commonWording.resume : homeWording.start}
          variant="onBrand"
          onPress={handleStart}
        />
        {sessionId && (
          <ActionButton
            title={commonWording.end}
            variant="secondaryOnBrand"
            onPress={handleEnd}
          />
        )}
      </View>
      <CalibrationDate style={CAPTION_STYLE} />
    </View>
  );
};

export default SessionControls;
