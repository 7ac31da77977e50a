import { skipToken } from '@reduxjs/toolkit/query';
import { useStreetsQuery } from '../../store/sync/reads';

const CELLS_PER_DEGREE = 200;

/** The streets in a box, which is snapped outwards so that small moves ask for nothing new. */
export function useStreets(box) {
  const down = (degrees) => Math.floor(degrees * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
  const up = (degrees) => Math.ceil(degrees * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
  const snapped = box && [down(box.south), down(box.west), up(box.north), up(box.east)];
  return useStreetsQuery(snapped ?? skipToken).data;
}
