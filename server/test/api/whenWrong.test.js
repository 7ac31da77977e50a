// Runs the calls in each row of "When something goes wrong" in docs/dispatch.md, as they are written there.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { MINUTE } from '../../common/time.js';
import { send } from '../support/client.js';
import { onDuty } from '../support/courier.js';
import { cancel, lookUp, outcome, scene, statuses } from '../support/setup.js';

const page = readFileSync(new URL('../../../docs/dispatch.md', import.meta.url), 'utf8');
const rows = [...page.split('## When something goes wrong')[1].matchAll(/^\| (.+?) +\| (`.+?) +\|/gm)];

const guestsStatus = async ({ server, order }) =>
  (await send(server.url, 'GET', `/track/${order.trackingToken}`)).body.status;
const held = ({ courier, order }) => courier.get(`/orders/${order.id}`);

/** The day on which the order ended, in its courier's earnings. */
async function earned(given) {
  const date = (await lookUp(given.server, given.order)).endedAt.slice(0, 10);
  const [{ deliveries, amount }] = await given.courier.get(`/earnings?from=${date}&to=${date}`);
  return [deliveries, amount];
}

/** For each row, the `stage` that the order has got to, what else comes `before` the calls, and what must hold `after`. */
const SITUATIONS = {
  'Nobody takes an order': {
    async after({ courier, order }) {
      const { payout, status } = (await courier.take(order)).body;
      assert.deepEqual([payout, status], ['9.00', 'accepted']);
    },
  },
  'The address is wrong': {
    stage: 'picked_up',
    async after(given) {
      const { guestAddress, guestLat, acceptedAt, deadlineAt } = await held(given);
      assert.deepEqual(
        [guestAddress, guestLat, Date.parse(deadlineAt) - Date.parse(acceptedAt)],
        ['Harbour Road 9', 60.1661, 19 * MINUTE],
      );
    },
  },
  "The venue's details are wrong": {
    stage: 'accepted',
    after: async (given) => assert.equal((await held(given)).venue.address, 'Market Street 5'),
  },
  'The items are wrong': {
    stage: 'at_venue',
    async after({ courier }, [successor]) {
      const { items, allowanceMinutes } = await courier.bringTo(successor, 'delivered');
      assert.deepEqual([items[0].name, allowanceMinutes], ['Calzone', 17]);
    },
  },
  "A courier can't go on, or took an order by mistake": {
    stage: 'picked_up',
    async after(given, [successor]) {
      await (await onDuty(given.server)).bringTo(successor, 'delivered');
      assert.deepEqual([await guestsStatus(given), await earned(given)], ['delivered', [0, '3.00']]);
    },
  },
  "A courier's phone dies": {
    stage: 'picked_up',
    async after(given) {
      assert.equal(outcome(await given.courier.step(given.order, 'at_guest')), 'ok');
      assert.deepEqual([await guestsStatus(given), await earned(given)], ['delivered', [1, '6.50']]);
    },
  },
  'The guest cancels': {
    stage: 'at_venue',
    async after(given) {
      assert.deepEqual([await guestsStatus(given), (await held(given)).status], ['cancelled', 'cancelled']);
    },
  },
  'A courier delivered offline before hearing of a cancellation': {
    stage: 'at_guest',
    before: async ({ server, courier, order }) => courier.step(await cancel(server, order), 'delivered'),
    async after(given, [{ refusedEvents }]) {
      assert.deepEqual([statuses(refusedEvents), await earned(given)], [['delivered'], [0, '6.50']]);
    },
  },
  'A guest asks to be forgotten': {
    stage: 'delivered',
    after: async ({ server, order }) =>
      assert.doesNotMatch(JSON.stringify(await lookUp(server, order)), /Maria|Garden/),
  },
  'A phone is lost': {
    async after({ server, courier }) {
      assert.equal(outcome(await courier.call('GET', '/me')), 'unauthorized');
      assert.equal((await server.dispatch('GET', '/dispatch/couriers'))[0].presence, null);
    },
  },
  'A password is forgotten': {
    async after({ server, courier }) {
      assert.equal(outcome(await courier.call('GET', '/me')), 'unauthorized');
      assert.ok((await server.signIn({ login: courier.login, password: 'a new password' })).token);
    },
  },
  'A courier leaves': {
    stage: 'at_venue',
    async after(given, [{ heldOrderIds }, successor]) {
      assert.deepEqual(heldOrderIds, [given.order.id]);
      await (await onDuty(given.server)).bringTo(successor, 'delivered');
      assert.equal(await guestsStatus(given), 'delivered');
    },
  },
};

test('every row has its situation here', () => {
  assert.deepEqual(
    rows.map(([, situation]) => situation),
    Object.keys(SITUATIONS),
  );
});

for (const [, situation, calls] of rows) {
  test(`when something goes wrong: ${situation}`, async (t) => {
    const { stage, before, after } = SITUATIONS[situation];
    const given = await scene(t, stage);
    await before?.(given);
    const idOf = { order: given.order.id, courier: given.courier.id, venue: given.order.venueId };
    const filledIn = calls.replace(/\{(order|courier|venue)\}/g, (_, kind) => idOf[kind]);
    const replies = [];
    for (const [, method, path, body] of filledIn.matchAll(/`([A-Z]+) (\S+?)(?: (.+?))?`/g)) {
      replies.push(await given.server.dispatch(method, path, body && JSON.parse(body)));
    }
    await after(given, replies);
  });
}
