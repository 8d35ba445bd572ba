import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {spacing} from '../../../assets/styles/variables';
import ActionButton from '../../../components/Common/ActionButton';
import Page from '../../../components/Common/Page';
import useLiveSession from '../../../hook/useLiveSession';
import resetStack from '../../../navigation/resetStack';
import {AREAS, SESSION_STATE} from '../../../posture/constants';
import {selectIsCameraRequired} from '../../../store/session/selectors';
import {
  endSession,
  pauseSession,
  resumeSession,
} from '../../../store/session/thunks';
import {ROUTE} from '../../../variables/routes';
import commonWording from '../../../variables/wording/common';
import liveWording from '../../../variables/wording/live';
import LiveGauge from './LiveGauge';
import LiveNotices from './LiveNotices';
import LivePreview from './LivePreview';
import RunningScore from './RunningScore';
import StandUpCard from './StandUpCard';
import StatusPanel from './StatusPanel';

// Fits both titles, so that toggling never moves the other buttons.
const TOGGLE_MIN_WIDTH = 88;

const LiveSession = () => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const {fontScale} = useWindowDimensions();
  const isRunning = useSelector(selectIsCameraRequired);

  useLiveSession((sessionId) =>
    resetStack(navigation, ROUTE.summary, {sessionId}),
  );

  const handleTogglePause = () =>
    dispatch(
      isRunning ? pauseSession(SESSION_STATE.pausedUser) : resumeSession(),
    );

  const handleRecalibrate = () => {
    dispatch(pauseSession(SESSION_STATE.calibrating));
    navigation.navigate(ROUTE.calibration, {returnTo: ROUTE.live});
  };

  const actions = (
    <>
      <ActionButton
        title={isRunning ? liveWording.pause : commonWording.resume}
        minWidth={TOGGLE_MIN_WIDTH * fontScale}
        onPress={handleTogglePause}
      />
      <ActionButton
        title={commonWording.end}
        variant="secondary"
        onPress={() => dispatch(endSession())}
      />
      <ActionButton
        title={commonWording.recalibrate}
        variant="secondary"
        onPress={handleRecalibrate}
      />
    </>
  );

  return (
    <Page title={liveWording.title} actions={actions}>
      <LiveNotices onRecalibrate={handleRecalibrate} />
      <StandUpCard />
      <StatusPanel />
      <View style={styles.row}>
        {AREAS.map((area) => (
          <LiveGauge key={area} area={area} />
        ))}
      </View>
      <View style={styles.row}>
        <RunningScore />
        <LivePreview />
      </View>
    </Page>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
});

export default LiveSession;
