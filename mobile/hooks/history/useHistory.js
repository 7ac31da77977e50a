import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { dayAt } from '../../utils/days';
import { useServerTime } from '../common/useServerTime';

/** Options under which a query is read again each time that its screen is opened. */
export const useWhileOpen = () => ({ skip: !useIsFocused(), refetchOnMountOrArgChange: true });

/** How a screen's queries stand. `outdated` is why the figures on show could not be refreshed. */
export function standingOf(...queries) {
  const error = queries.find((query) => query.error)?.error;
  const ready = queries.every((query) => query.currentData);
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
