import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {useDevices} from '../context/DevicesContext';
import {EMPTY_ASSESSMENT} from '../posture/assessment';
import {
  createMonitor,
  isCameraRequired,
  updateMonitor,
} from '../posture/monitor';
import {selectCalibration} from '../store/calibration/slice';
import {selectSettings} from '../store/settings/slice';
import useCameraAccess from './useCameraAccess';
import useIsScreenActive from './useIsScreenActive';
import usePoseReadings from './usePoseReadings';

/**
 * Returns {status, assessment} for the Settings gauges. Readings run through a
 * private monitor whose outcomes are dropped, so the gauges match a session's.
 */
const useGaugePreview = () => {
  const {clock} = useDevices();
  const settings = useSelector(selectSettings);
  const calibration = useSelector(selectCalibration);
  const access = useCameraAccess({shouldRequestPermission: false});
  const isScreenActive = useIsScreenActive();
  const [monitor, setMonitor] = useState(() =>
    createMonitor(clock.getMonotonicMs()),
  );
  const [isInterrupted, setIsInterrupted] = useState(false);
  const cameraStatus = isInterrupted ? 'interrupted' : access.status;
  const status = calibration ? cameraStatus : 'notCalibrated';

  useEffect(() => setIsInterrupted(false), [isScreenActive]);

  const handleReading = (reading) => {
    const nowMs = clock.getMonotonicMs();
    const input = {type: 'reading', nowMs, reading};
    setMonitor((previous) => {
      const next = updateMonitor(previous, input, {
        settings,
        calibration,
      }).monitor;
      // A monitor pauses itself after a long gap between readings.
      return isCameraRequired(next) ? next : createMonitor(nowMs);
    });
  };

  usePoseReadings({
    isEnabled: status === 'ready',
    onReading: handleReading,
    onError: () => setIsInterrupted(true),
  });

  return {
    status,
    assessment: status === 'ready' ? monitor.assessment : EMPTY_ASSESSMENT,
  };
};

export default useGaugePreview;
