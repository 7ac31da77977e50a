import { randomUUID } from 'node:crypto';
import { HOUR } from '../../common/time.js';
import { CENTRE, succeeding } from './client.js';
import { onDuty, stepBody } from './courier.js';
import { iso, serverFor } from './setup.js';

const guardOf = (route) => Object.keys(route.schema?.security?.[0] ?? {})[0] ?? 'public';

/**
 * A server with one of everything, and a sound call for each of its routes, taken from the router itself so
 * that a new route can't be missed. The order was assigned to `courier` directly, and never offered.
 */
export async function everyRoute(t, options) {
  const server = await serverFor(t, options);
  const courier = await onDuty(server);
  const order = await server.createOrder({ courierId: courier.id, externalId: 'first' });
  await courier.bringTo(order, 'at_venue');
  const report = await succeeding(courier.report(order));
  const shiftBody = { courierId: courier.id, startAt: iso(0), endAt: iso(HOUR), zoneId: 'centre' };
  const shift = await server.dispatch('POST', '/dispatch/shifts', shiftBody);

  const { presence } = await courier.get('/me');

  const idAfter = {
    presence: presence.id,
    orders: order.id,
    reports: report.id,
    couriers: courier.id,
    shifts: shift.id,
    venues: order.venueId,
  };
  const point = `${CENTRE.lat},${CENTRE.lon}`;
  const queries = {
    '/orders': { scope: 'available', ...CENTRE },
    '/shifts': { month: '2027-01' },
    '/earnings': { from: '2027-01-04', to: '2027-01-10' },
    '/dispatch/shifts': { month: '2027-01' },
    '/dispatch/earnings': { from: '2027-01-04', to: '2027-01-10' },
    '/dispatch/presence': { from: '2027-01-04', to: '2027-01-10', courierId: courier.id, limit: 5 },
    '/route': { from: point, to: point },
    '/map/streets': { bbox: `${point},${point}` },
    '/dispatch/orders': {
      status: 'at_venue',
      limit: 5,
      after: order.id,
      courierId: courier.id,
      externalId: 'first',
    },
    '/dispatch/events': { after: '0', limit: 5 },
  };
  const bodies = {
    '/auth/login': { login: courier.login, password: courier.password, phoneId: 'phone-1' },
    '/me': { pushToken: 'push-token-of-the-phone' },
    '/me/position': { ...CENTRE, at: iso(0) },
    '/orders/:id/door': { door: 'left' },
    '/orders/:id/status': stepBody(order, 'picked_up', { at: iso(0), ...CENTRE }),
    '/orders/:id/reports': { id: randomUUID(), reason: 'other', comment: 'Wet bag', at: iso(0) },
    '/reports/:id': { changeId: randomUUID(), reason: 'venue_delay', comment: 'Slow', at: iso(0) },
    '/dispatch/couriers': {
      login: 'new',
      password: 'pass word',
      displayName: 'New',
      zoneId: 'north',
      active: true,
    },
    '/dispatch/couriers/:id': { displayName: 'Renamed', zoneId: 'south', login: 'renamed' },
    '/dispatch/venues': order.venue,
    '/dispatch/orders': { ...order, externalId: null },
    '/dispatch/orders/:id/assign': { courierId: courier.id },
    '/dispatch/venues/:id': { ...order.venue, phone: '+358 9 123 456' },
    '/dispatch/orders/:id': { guestNote: 'Side door', guestLat: CENTRE.lat, payout: 7, readyAt: iso(0) },
    '/dispatch/orders/:id/status': { status: 'picked_up', at: iso(0) },
    '/dispatch/orders/:id/reissue': { guestPhone: '+358 40 123', courierId: courier.id, items: order.items },
    '/dispatch/orders/:id/settle': { amount: '3.00' },
    '/dispatch/shifts': shiftBody,
    '/dispatch/presence/:id': { startedAt: presence.startedAt, endedAt: presence.startedAt },
  };

  const calls = server.routes
    .flatMap((route) => [route.method].flat().map((method) => ({ ...route, method })))
    .filter(({ method }) => ['GET', 'POST', 'PATCH', 'DELETE'].includes(method))
    .map((route) => ({
      name: `${route.method} ${route.url}`,
      guard: guardOf(route),
      method: route.method,
      url: route.url
        .replace(/(\w+)\/:id/, (_, kind) => `${kind}/${idAfter[kind]}`)
        .replace(':token', order.trackingToken),
      query: route.method === 'GET' ? queries[route.url] : undefined,
      body: route.method === 'GET' ? undefined : (bodies[route.url] ?? CENTRE),
    }));

  /** Makes a call with the token that its route wants, unless another is given. */
  async function make(
    { guard, method, url, query, body },
    token = { courier: courier.token, dispatch: server.dispatchKey }[guard],
  ) {
    const reply = await server.app.inject({
      method,
      url: query ? `${url}?${new URLSearchParams(query)}` : url,
      payload: JSON.stringify(body),
      headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
    });
    const isJson = reply.headers['content-type']?.includes('json');
    return { status: reply.statusCode, headers: reply.headers, body: isJson ? reply.json() : reply.body };
  }

  return { server, courier, order, calls, make };
}

/** Everything in the database, to show that a refused call changed nothing. */
export async function dumpDatabase({ service: { db } }) {
  const tables = await db.introspection.getTables();
  const rows = await Promise.all(tables.map(({ name }) => db.selectFrom(name).selectAll().execute()));
  return rows
    .flat()
    .map((row) => JSON.stringify(row))
    .sort();
}

/** The calls that end by themselves: all but the guest's event stream and the web app's files. */
export const finite = (calls) => calls.filter(({ name }) => !/token\/events$|\*$/.test(name));
