import { useSelector } from 'react-redux';
import { dayAt } from '../../utils/days';
import { useServerTime } from '../common/useServerTime';

const MINUTE = 60_000;

/** Today and the time zone, both the service's. */
export function useToday() {
  const timeZone = useSelector((state) => state.session.service?.timeZone);
  const minute = useServerTime((now) => Math.floor(now / MINUTE) * MINUTE);
  return { today: dayAt(minute, timeZone), timeZone };
}
