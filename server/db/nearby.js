import { sql } from 'kysely';
import { longitudeScale, METERS_PER_DEGREE } from '../common/index.js';

/** Covers the error of treating the ground as flat. */
const MARGIN = 1.02;

/** The values that the SQL below needs, for a circle of a little over `meters`. Check finds with metersBetween. */
export function circleAround(centre, meters) {
  const [{ lat, lon }, degrees] = [centre, (meters * MARGIN) / METERS_PER_DEGREE];
  const squeeze = longitudeScale(centre) ** 2;
  return { lat, lon, squeeze, south: lat - degrees, north: lat + degrees, reach: degrees ** 2 };
}

/** SQL for finding rows in a circle on flat ground, which needs no functions that a database may lack. */
export function around(circle, latColumn, lonColumn) {
  const [lat, lon] = [sql.ref(latColumn), sql.ref(lonColumn)];
  const north = sql`(${lat} - ${circle.lat})`;
  // Folding at 180 takes the short way across the date line.
  const east = sql`(180 - abs(180 - abs(${lon} - ${circle.lon})))`;
  const reach = sql`(${north} * ${north} + ${east} * ${east} * ${circle.squeeze})`;
  // An index narrows the search to this band of latitude.
  const inBand = sql`${lat} between ${circle.south} and ${circle.north}`;
  return { reach, inBand, inside: sql`${inBand} and ${reach} <= ${circle.reach}` };
}
