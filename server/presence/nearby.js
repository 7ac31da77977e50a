import { metersBetween } from '../../rules/index.js';
import { around, reachOf } from '../db/nearby.js';
import { MAX_PRESENCE_MS } from './periods.js';

/** The ids of the couriers who have presence on within `meters` of `point`. */
export async function presentCourierIdsNear({ db, clock }, point, meters) {
  const { reach, band } = around(point, 'lat', 'lon');
  const couriers = await db
    .selectFrom('couriers')
    .select(['id', 'lat', 'lon'])
    .where(band(meters))
    .where(reach, '<=', reachOf(meters))
    .where('presenceStartedAt', '>', clock.now() - MAX_PRESENCE_MS)
    .execute();
  return couriers.filter((courier) => metersBetween(courier, point) <= meters).map(({ id }) => id);
}
