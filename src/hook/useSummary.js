import {useCallback, useEffect, useMemo, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {buildSummary} from '../posture/summary';
import {selectSessions} from '../store/history/selectors';
import {loadSessionDetails} from '../store/history/thunks';

/** Returns {summary, reloadDetails}. `summary` is null until storage answers. */
const useSummary = (session) => {
  const dispatch = useDispatch();
  const sessions = useSelector(selectSessions);
  const [details, setDetails] = useState(undefined);

  const reloadDetails = useCallback(async () => {
    setDetails(await dispatch(loadSessionDetails(session)));
  }, [dispatch, session]);

  useEffect(() => {
    reloadDetails();
  }, [reloadDetails]);

  const summary = useMemo(
    () =>
      details === undefined ? null : buildSummary(session, details, sessions),
    [session, details, sessions],
  );

  return {summary, reloadDetails};
};

export default useSummary;
