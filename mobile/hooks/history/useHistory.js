import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { WAITS } from '../../constants/waits';
import { withBackoff } from '../../store/live/jobs';
import { refreshReads } from '../../store/sync/reads';
import { dayAt } from '../../utils/days';
import { useInSight } from '../common/useInSight';
import { useServerTime } from '../common/useServerTime';

/** Options under which a query is read each time that its screen is opened, and now and then while it shows. */
export function useWhileOpen() {
  const isOpen = useIsFocused();
  const inSight = useInSight();
  return { skip: !isOpen, refetchOnMountOrArgChange: true, pollingInterval: inSight ? WAITS.pollMs : 0 };
}

/**
 * How a screen's queries stand. `outdated` is why the figures on show could not be refreshed. One that got no
 * answer is tried again, since a single dropped request brings no change of network to wait for.
 */
export function useLoadState(...queries) {
  const dispatch = useDispatch();
  const inSight = useInSight();
  const error = queries.find((query) => query.error)?.error;
  const ready = queries.every((query) => query.currentData);

  const shouldRetry = inSight && error === 'offline';
  useEffect(() => {
    if (!shouldRetry) return undefined;
    return withBackoff(() => dispatch(refreshReads()));
  }, [dispatch, shouldRetry]);

  return {
    status: ready ? 'ready' : (error ?? 'loading'),
    outdated: ready && error,
    reload: () => Promise.all(queries.map((query) => query.refetch())),
  };
}

const MINUTE = 60_000;

/** Today and the time zone, both the service's. */
export function useToday() {
  const timeZone = useSelector((state) => state.session.service?.timeZone);
  const minute = useServerTime((now) => Math.floor(now / MINUTE) * MINUTE);
  return { today: dayAt(minute, timeZone), timeZone };
}
