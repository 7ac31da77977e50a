import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { readFromServer } from '../../store/accountThunk';
import { selectOffline } from '../../store/device/slice';

/**
 * Reads `url`, unless it is null, and again whenever the screen or the network returns or `freshness` changes.
 * `status` is loading, ready, offline or failed. `latest` is the last data read, from whichever url.
 */
export function useServerRead(url, freshness) {
  const dispatch = useDispatch();
  const focused = useIsFocused();
  const offline = useSelector(selectOffline);
  const inFront = useSelector(({ device }) => device.inFront);
  const [attempt, setAttempt] = useState(0);
  const [read, setRead] = useState(null);
  const [failure, setFailure] = useState(null);

  useEffect(() => {
    if (!url || !focused || !inFront) return undefined;
    let wanted = true;
    dispatch(readFromServer(url)).then((reply) => {
      if (!wanted || !reply) return;
      if (reply.kind === 'ok') setRead({ url, data: reply.data });
      else setFailure({ url, attempt, status: reply.kind === 'unreachable' ? 'offline' : 'failed' });
    });
    return () => {
      wanted = false;
    };
  }, [dispatch, url, focused, inFront, offline, attempt, freshness]);

  const data = read?.url === url ? read.data : undefined;
  const problem = failure?.url === url && failure.attempt === attempt ? failure.status : 'loading';
  return {
    data,
    latest: read?.data,
    status: data ? 'ready' : problem,
    reload: () => setAttempt(attempt + 1),
  };
}
