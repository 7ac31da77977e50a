import { sql } from 'kysely';
import { longitudeScale, METERS_PER_DEGREE } from '../geo.js';

/** Covers the error of treating the ground as flat. */
const MARGIN = 1.02;

/**
 * SQL for finding rows around `centre`, by flat distances that an index on latitude can narrow.
 * `within` lets a little too much through, so check what it finds with metersBetween.
 */
export function around(centre, latColumn, lonColumn) {
  const lat = sql.ref(latColumn);
  const north = sql`(${lat} - ${centre.lat})`;
  // Folding at 180 takes the short way across the date line.
  const east = sql`((180 - abs(180 - abs(${sql.ref(lonColumn)} - ${centre.lon}))) * ${longitudeScale(centre)})`;
  const squaredDegrees = sql`(${north} * ${north} + ${east} * ${east})`;
  return {
    squaredDegrees,
    within(meters) {
      const degrees = (meters * MARGIN) / METERS_PER_DEGREE;
      return sql`${lat} between ${centre.lat - degrees} and ${centre.lat + degrees} and ${squaredDegrees} <= ${degrees ** 2}`;
    },
  };
}
