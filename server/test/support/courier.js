import { randomUUID } from 'node:crypto';
import { STAGES } from '../../../rules/index.js';
import { CENTRE, succeeding } from './client.js';

export const fullCheck = (order) => ({
  checkedItemIds: order.items.map(({ id }) => id),
  packageIntact: true,
});

/** The body of a sound step. */
export const stepBody = (order, status, overrides) => ({
  id: randomUUID(),
  status,
  ...(status === 'picked_up' && { pickupCheck: fullCheck(order) }),
  ...overrides,
});

/** Shorthands for a signed-in courier's calls. `get` and `bringTo` must succeed; the rest give `{status, body}`. */
export function actAs(courier, { token, call }) {
  const take = (order, body) => call('POST', `/orders/${order.id}/take`, body);
  const step = (order, ...rest) => call('POST', `/orders/${order.id}/status`, stepBody(order, ...rest));
  return {
    ...courier,
    token,
    call,
    take,
    step,
    door: (order, door, overrides) =>
      call('POST', `/orders/${order.id}/door`, { id: randomUUID(), door, ...overrides }),
    get: (path) => succeeding(call('GET', path)),
    report: (order, overrides) =>
      call('POST', `/orders/${order.id}/reports`, {
        id: randomUUID(),
        reason: 'other',
        comment: 'Wet bag',
        ...overrides,
      }),

    async bringTo(order, stage) {
      let held = await succeeding(take(order));
      for (const status of STAGES.slice(STAGES.indexOf(held.status) + 1, STAGES.indexOf(stage) + 1)) {
        held = await succeeding(step(order, status));
      }
      return held;
    },
  };
}

/** The same courier, calling another server. */
export const through = (server, courier) =>
  actAs(courier, { token: courier.token, call: server.callWith(courier.token) });

/** A new courier, signed in with presence off. */
export async function offDuty(server, overrides) {
  const courier = await server.createCourier(overrides);
  return actAs(courier, await server.signIn(courier));
}

export async function onDuty(server, position = CENTRE) {
  const courier = await offDuty(server);
  await succeeding(courier.call('POST', '/presence/start', position));
  return courier;
}
