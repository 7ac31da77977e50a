import { useSelector } from 'react-redux';
import { useServerRead } from '../common/useServerRead';

const GRID = 200;

export const useMapCredit = () => useSelector((state) => state.session.service?.mapCredit);

/** The streets in a box, which is snapped outwards so that small moves ask for nothing new. */
export function useStreets(box) {
  const down = (degrees) => Math.floor(degrees * GRID) / GRID;
  const up = (degrees) => Math.ceil(degrees * GRID) / GRID;
  const url = box && `/map/streets?bbox=${[down(box.south), down(box.west), up(box.north), up(box.east)]}`;
  return useServerRead(url).latest;
}
