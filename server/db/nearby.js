import { sql } from 'kysely';
import { longitudeScale, METERS_PER_DEGREE } from '../common/index.js';

/** Covers the error of treating the ground as flat. */
const MARGIN = 1.02;

/** A distance as the queries below measure it, a little generously. Check what they find with metersBetween. */
export const reachOf = (meters) => ((meters * MARGIN) / METERS_PER_DEGREE) ** 2;

/** SQL for finding rows around `centre` on flat ground, which needs no functions that a database may lack. */
export function around(centre, latColumn, lonColumn) {
  const [lat, lon] = [sql.ref(latColumn), sql.ref(lonColumn)];
  const north = sql`(${lat} - ${centre.lat})`;
  // Folding at 180 takes the short way across the date line.
  const east = sql`(180 - abs(180 - abs(${lon} - ${centre.lon})))`;
  return {
    /** How far away a row is, to be compared with reachOf. */
    reach: sql`(${north} * ${north} + ${east} * ${east} * ${longitudeScale(centre) ** 2})`,
    /** The band of latitude that holds everything within `meters`. An index can narrow this. */
    band(meters) {
      const degrees = Math.sqrt(reachOf(meters));
      return sql`${lat} between ${centre.lat - degrees} and ${centre.lat + degrees}`;
    },
  };
}
