import { estimateRideMeters, metersBetween, rideSeconds } from '@courier-delivery/rules';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectPosition } from '../../store/device/slice';
import { useServerRead } from '../common/useServerRead';

const REROUTE_AFTER_METERS = 75;
const pair = ({ lat, lon }) => `${lat},${lon}`;

/** The courier's position, moving only in steps that are worth a new route. */
export function useRouteStart() {
  const position = useSelector(selectPosition);
  const [start, setStart] = useState(position);
  if (position && (!start || metersBetween(start, position) >= REROUTE_AFTER_METERS)) setStart(position);
  return start;
}

/** The server's route, or a straight-line estimate until it comes. Null without both ends. */
export function useRoute(from, to) {
  const { data, latest, status } = useServerRead(
    from && to ? `/route?from=${pair(from)}&to=${pair(to)}` : null,
  );
  if (!from || !to) return null;
  // While a moving courier's next route loads, the last one to the same place is still the best there is.
  const stillGood =
    status === 'loading' && latest && metersBetween(latest.line.at(-1), to) < REROUTE_AFTER_METERS;
  if (data || stillGood) return data ?? latest;
  const meters = estimateRideMeters(from, to);
  return { meters, seconds: rideSeconds(meters), line: [from, to], estimated: true };
}
