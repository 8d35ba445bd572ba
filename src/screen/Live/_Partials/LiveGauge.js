import {shallowEqual, useSelector} from 'react-redux';
import Gauge from '../../../components/Gauge';
import {getThresholdDeg} from '../../../posture/settings';
import {selectGaugeValue} from '../../../store/session/liveSelectors';
import {selectSettings} from '../../../store/settings/slice';

const LiveGauge = ({area}) => {
  const settings = useSelector(selectSettings);
  const value = useSelector(
    (state) => selectGaugeValue(state, area),
    shallowEqual,
  );

  return (
    <Gauge
      area={area}
      thresholdDeg={getThresholdDeg(area, settings)}
      {...value}
    />
  );
};

export default LiveGauge;
