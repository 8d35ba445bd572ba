import {useSelector} from 'react-redux';
import Notice from '../../../components/Common/Notice';
import Touchable from '../../../components/Common/Touchable';
import StorageNotice from '../../../components/StorageNotice';
import useIsBatteryLow from '../../../hook/useIsBatteryLow';
import {SESSION_STATE} from '../../../posture/constants';
import {selectShouldOfferRecalibration} from '../../../store/session/liveSelectors';
import {selectSessionState} from '../../../store/session/selectors';
import liveWording from '../../../variables/wording/live';

const LiveNotices = ({onRecalibrate}) => {
  const sessionState = useSelector(selectSessionState);
  const shouldOfferRecalibration = useSelector(selectShouldOfferRecalibration);
  const isBatteryLow = useIsBatteryLow();

  return (
    <>
      {sessionState === SESSION_STATE.pausedSystem && (
        <Notice iconName="pause-circle" message={liveWording.resumeNotice} />
      )}
      {shouldOfferRecalibration && (
        <Touchable aria-label={liveWording.movedNotice} onPress={onRecalibrate}>
          <Notice iconName="refresh-cw" message={liveWording.movedNotice} />
        </Touchable>
      )}
      {isBatteryLow && (
        <Notice iconName="battery" message={liveWording.lowBattery} />
      )}
      <StorageNotice shouldShowReadError={false} />
    </>
  );
};

export default LiveNotices;
