import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useDevices} from '../context/DevicesContext';
import {updateAppState} from '../store/lifecycle/thunks';
import {selectHasWriteError} from '../store/persistence/slice';
import {retryWrites} from '../store/persistence/thunks';
import {selectHasOpenSession} from '../store/session/selectors';
import {checkDeadlines} from '../store/session/thunks';
import useTicker from './useTicker';

const DEADLINE_CHECK_INTERVAL_MS = 1000;
const WRITE_RETRY_INTERVAL_MS = 5000;

/** Holds the subscriptions that outlive every screen. */
const useAppLifecycle = () => {
  const {appState} = useDevices();
  const dispatch = useDispatch();
  const hasOpenSession = useSelector(selectHasOpenSession);
  const hasWriteError = useSelector(selectHasWriteError);

  useEffect(
    () =>
      appState.addListener((isForeground) =>
        dispatch(updateAppState(isForeground)),
      ),
    [appState, dispatch],
  );
  useTicker(
    () => dispatch(checkDeadlines()),
    DEADLINE_CHECK_INTERVAL_MS,
    hasOpenSession,
  );
  useTicker(
    () => dispatch(retryWrites()),
    WRITE_RETRY_INTERVAL_MS,
    hasWriteError,
  );
};

export default useAppLifecycle;
