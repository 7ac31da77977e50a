import { STEPS } from '../../../rules/index.js';
import { offset } from '../../common/geo.js';
import { HOUR, MINUTE } from '../../common/time.js';
import { send, succeeding } from './client.js';
import { onDuty } from './courier.js';
import { serverFor } from './setup.js';

/** A courier and a venue, on a server whose clock moves only when told to. Distances are metres north of the venue. */
export async function stoppedScene(t, { settings, ...options } = {}) {
  let now = Date.parse('2027-03-01T08:00:00Z');
  const clock = { now: () => now, advance: (ms) => (now += ms) };
  const server = await serverFor(t, { clock, ...options, settings: { housekeepingMs: HOUR, ...settings } });
  const venue = await server.createVenue();
  const courier = await onDuty(server);
  const spot = (north) => offset(venue, north, 0);
  const after = (minutes) => clock.advance(minutes * MINUTE);

  async function tap(minutes, order, status, overrides) {
    after(minutes);
    await succeeding(courier.step(order, status, overrides));
  }

  return {
    server,
    venue,
    courier,
    spot,
    after,
    tap,
    track: (order) => succeeding(send(server.url, 'GET', `/track/${order.trackingToken}`)),
    async taken(north = -1000, fields) {
      const { lat, lon } = spot(north);
      const order = await server.createOrder({ venueId: venue.id, guestLat: lat, guestLon: lon, ...fields });
      await succeeding(courier.take(order));
      return order;
    },
    /** Takes the minutes before each of the four steps. */
    async deliver(order, minutes = [1, 9, 20, 4]) {
      for (const [index, status] of STEPS.entries()) await tap(minutes[index], order, status);
    },
  };
}
