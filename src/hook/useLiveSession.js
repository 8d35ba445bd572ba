import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useEffectEvent, useRef} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {
  selectIsCameraRequired,
  selectOpenSessionId,
} from '../store/session/selectors';
import {
  pauseRunningSession,
  processReading,
  reportCameraFault,
  startSession,
} from '../store/session/thunks';
import usePoseReadings from './usePoseReadings';

/**
 * Starts or resumes the session on mount, feeds it readings, and pauses it when
 * the screen loses focus. Calls onEnded(sessionId) when it ends for any reason.
 */
const useLiveSession = (onEnded) => {
  const dispatch = useDispatch();
  const sessionId = useSelector(selectOpenSessionId);
  const isCameraRequired = useSelector(selectIsCameraRequired);
  const previousSessionId = useRef(null);
  const handleEnded = useEffectEvent(onEnded);

  useEffect(() => {
    dispatch(startSession());
  }, [dispatch]);

  useFocusEffect(
    useCallback(() => () => dispatch(pauseRunningSession()), [dispatch]),
  );

  useEffect(() => {
    if (previousSessionId.current && !sessionId) {
      handleEnded(previousSessionId.current);
    }
    previousSessionId.current = sessionId;
  }, [sessionId]);

  usePoseReadings({
    isEnabled: isCameraRequired,
    onReading: (reading) => dispatch(processReading(reading)),
    onError: () => dispatch(reportCameraFault()),
  });
};

export default useLiveSession;
