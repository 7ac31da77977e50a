import { estimateRideMeters, metersBetween, rideSeconds } from '@courier-delivery/rules';
import { useSelector } from 'react-redux';
import { REROUTE_AFTER_METERS } from '../../store/state/device';
import { useRouteQuery, useStreetsQuery } from '../../store/sync/reads';

const pointOf = ({ lat, lon }) => ({ lat, lon });

/** The server's route, or a straight-line estimate until it comes. Null without both ends. */
export function useRoute(from, to) {
  const ends = from && to ? { from: pointOf(from), to: pointOf(to) } : null;
  const { currentData: data, data: latest, error } = useRouteQuery(ends, { skip: !ends });
  if (!ends) return null;
  // While a moving courier's next route loads, the last one to the same place is still the best there is.
  const stillGood = !error && latest && metersBetween(latest.line.at(-1), to) < REROUTE_AFTER_METERS;
  if (data || stillGood) return data ?? latest;
  const meters = estimateRideMeters(from, to);
  return { meters, seconds: rideSeconds(meters), line: [from, to], estimated: true };
}

const GRID = 200;

export const useMapCredit = () => useSelector((state) => state.session.service?.mapCredit);

/** The streets in a box, which is snapped outwards so that small moves ask for nothing new. */
export function useStreets(box) {
  const down = (degrees) => Math.floor(degrees * GRID) / GRID;
  const up = (degrees) => Math.ceil(degrees * GRID) / GRID;
  const snapped = box && [down(box.south), down(box.west), up(box.north), up(box.east)];
  return useStreetsQuery(snapped, { skip: !box }).data;
}
