import {useEffect, useEffectEvent} from 'react';
import {useDevices} from '../context/DevicesContext';
import useIsScreenActive from './useIsScreenActive';

/** Runs the PoseSource while `isEnabled` and while this screen is active. */
const usePoseReadings = ({
  isEnabled = true,
  canSkipFrames = true,
  onReading,
  onError,
}) => {
  const {poseSource} = useDevices();
  const isRunning = useIsScreenActive() && isEnabled;
  const handleReading = useEffectEvent(onReading);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    if (isRunning) {
      poseSource.start(
        (reading) => handleReading(reading),
        (error) => handleError(error),
        {canSkipFrames},
      );
      return () => poseSource.stop();
    }
  }, [poseSource, isRunning, canSkipFrames]);
};

export default usePoseReadings;
