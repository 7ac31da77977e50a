import { MINUTE } from '../../common/time.js';
import { succeeding } from './client.js';
import { stoppedScene } from './stoppedScene.js';

/** With no map and nothing learned, the metres of straight line that take a minute. */
export const MIN = 250 / 1.4;

/** A stopped scene, with shorthands for riding and for what guests are told. */
export async function guests(t, options) {
  const scene = await stoppedScene(t, options);
  const { server, courier, spot, tap, taken, track } = scene;
  const minutesTo = (time) => Math.round(((Date.parse(time) - server.clock.now()) / MINUTE) * 10) / 10;
  return {
    ...scene,
    minutesTo,
    eta: async (order) => minutesTo((await track(order)).etaAt),
    move: (north, fields) => succeeding(courier.call('POST', '/me/position', { ...spot(north), ...fields })),
    headFor: (order) => succeeding(courier.call('POST', '/me/position', { nextOrderId: order?.id ?? null })),
    movePin: (order, north) =>
      server.dispatch('PATCH', `/dispatch/orders/${order.id}`, { guestLat: spot(north).lat }),
    situation: async (order) => (await track(order)).situation,
    inMinutes: (minutes) => new Date(server.clock.now() + minutes * MINUTE).toISOString(),
    async carrying(...doors) {
      const orders = [];
      for (const north of doors) orders.push(await taken(north));
      for (const status of ['at_venue', 'picked_up'])
        for (const order of orders) await tap(0.01, order, status);
      return orders;
    },
  };
}
