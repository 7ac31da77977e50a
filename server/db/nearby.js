import { sql } from 'kysely';
import { longitudeScale, METERS_PER_DEGREE } from '../common/index.js';

/** Covers the error of treating the ground as flat. */
const MARGIN = 1.02;

/** The values that the SQL below needs, for a circle of a little over `meters`. Check finds with metersBetween. */
export function circleAround(centre, meters) {
  const { lat, lon } = centre;
  const degrees = (meters * MARGIN) / METERS_PER_DEGREE;
  const scale = longitudeScale(centre);
  // A circle that crosses the date line has no west and east.
  const across = Math.abs(lon) + degrees / scale < 180 ? degrees / scale : 360;
  const box = { south: lat - degrees, north: lat + degrees, west: lon - across, east: lon + across };
  return { lat, lon, squeeze: scale ** 2, reach: degrees ** 2, ...box };
}

/** SQL for finding rows in a circle on flat ground, which needs no functions that a database may lack. */
export function around(circle, latColumn, lonColumn) {
  const lat = sql.ref(latColumn);
  const lon = sql.ref(lonColumn);
  const north = sql`(${lat} - ${circle.lat})`;
  // Folding at 180 takes the short way across the date line.
  const east = sql`(180 - abs(180 - abs(${lon} - ${circle.lon})))`;
  const reach = sql`(${north} * ${north} + ${east} * ${east} * ${circle.squeeze})`;
  const inBox = sql`${lat} between ${circle.south} and ${circle.north}
    and ${lon} between ${circle.west} and ${circle.east}`;
  return { reach, inBox, inside: sql`${inBox} and ${reach} <= ${circle.reach}` };
}
