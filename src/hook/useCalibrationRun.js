import {useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {useDevices} from '../context/DevicesContext';
import {
  CALIBRATION_PHASE,
  createCalibrationRun,
  getCalibrationResult,
  updateCalibrationRun,
} from '../posture/calibration';
import {deliverPrompt} from '../store/prompt/thunks';
import {CUE} from '../variables/devices';
import promptWording from '../variables/wording/prompt';
import useIsScreenActive from './useIsScreenActive';
import usePoseReadings from './usePoseReadings';
import useTicker from './useTicker';

const TICK_INTERVAL_MS = 100;

/**
 * Drives one calibration run and returns its state. Calls onSuccess(measurement)
 * or onFailure(reason), with 'visibility' or a POSE_ERROR value. Restarts after
 * time in the background.
 */
const useCalibrationRun = ({onSuccess, onFailure}) => {
  const {clock} = useDevices();
  const dispatch = useDispatch();
  const isScreenActive = useIsScreenActive();
  const [run, setRun] = useState(() =>
    createCalibrationRun(clock.getMonotonicMs()),
  );
  // Several readings can arrive between two renders.
  const latestRun = useRef(run);

  useEffect(() => {
    if (isScreenActive) {
      latestRun.current = createCalibrationRun(clock.getMonotonicMs());
    }
  }, [clock, isScreenActive]);

  const playCue = (phrase) => dispatch(deliverPrompt(CUE.status, phrase));

  const finishRun = (finishedRun) => {
    const measurement = getCalibrationResult(finishedRun);
    if (measurement) {
      playCue(promptWording.calibrationSucceeded);
      onSuccess(measurement);
    } else {
      playCue(promptWording.calibrationFailed);
      onFailure('visibility');
    }
  };

  const advanceRun = (reading) => {
    const previousRun = latestRun.current;
    const nextRun = updateCalibrationRun(
      previousRun,
      clock.getMonotonicMs(),
      reading,
    );
    latestRun.current = nextRun;
    setRun(nextRun);
    if (nextRun.phase === previousRun.phase) {
      return;
    }
    if (nextRun.phase === CALIBRATION_PHASE.capturing) {
      playCue(promptWording.calibrationStarted);
    } else if (nextRun.phase === CALIBRATION_PHASE.finished) {
      finishRun(nextRun);
    }
  };

  usePoseReadings({
    canSkipFrames: false,
    onReading: advanceRun,
    onError: ({code}) => onFailure(code),
  });
  useTicker(advanceRun, TICK_INTERVAL_MS, isScreenActive);

  return run;
};

export default useCalibrationRun;
