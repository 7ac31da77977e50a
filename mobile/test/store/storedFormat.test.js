import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { dropDraft } from '../../store/orders/drafts.js';
import { requestFor } from '../../store/outbox/entries.js';
import { restoreSession } from '../../store/session/signIn.js';
import { selectCorrections } from '../../store/state/noticeSelectors.js';
import { selectSort } from '../../store/state/offers.js';
import {
  selectActiveOrders,
  selectCheck,
  selectReturns,
  selectUnseenCancellations,
} from '../../store/state/orderSelectors.js';
import { selectAllEntries } from '../../store/state/outbox.js';
import { createStandInPhone, storedKeys } from '../support/standInPhone.js';

/** Starts the app on what a release wrote. A fixture is never edited: every later release must open it whole. */
async function openFormat(format, rewrite = (text) => text) {
  const stored = JSON.parse(
    readFileSync(new URL(`../fixtures/phone-format-${format}.json`, import.meta.url), 'utf8'),
  );
  const phone = createStandInPhone({ adapter: () => Promise.reject(new Error('offline')) });
  const records = Object.entries(stored.disk).map(([key, text]) => [key, rewrite(text)]);
  Object.assign(phone, stored, { disk: new Map(records) });
  const app = phone.start();
  await app.dispatch(restoreSession());
  assert.deepEqual(phone.reportedErrors, []);
  return { app, phone, state: app.getState() };
}

test("the first release's storage opens whole", async () => {
  const { app, state } = await openFormat(1);
  assert.deepEqual(
    [state.session.courier.displayName, state.device.language, selectSort(state)],
    ['Alex Rider', 'es', 'pay'],
  );
  assert.equal(Math.round((app.serverNow() - Date.now()) / 3_600_000), 2);

  const [order] = selectActiveOrders(state);
  assert.deepEqual([order.status, order.guestAddress], ['picked_up', 'Garden Street 7']);
  assert.deepEqual(
    order.reports.map(({ comment }) => comment),
    ['Edited'],
  );
  assert.equal(selectCheck(state, order.id).checkedItemIds.length, 2);
  assert.deepEqual(
    state.outbox.byOrder[order.id].map((entry) => requestFor(entry).method),
    ['post', 'post', 'post', 'patch', 'post', 'delete'],
  );

  assert.equal(selectUnseenCancellations(state).length, 1);
  assert.deepEqual(
    Object.values(state.notices.refusedReports).map(({ comment }) => comment),
    ['Too late'],
  );
});

test('format 2 opens whole', async () => {
  const { state } = await openFormat(2);
  const [order] = selectActiveOrders(state);
  assert.deepEqual([order.status, order.guestAddress, order.estimated], ['at_venue', 'Mill Lane 3', false]);
  assert.equal(order.offerAt, order.createdAt);
  assert.deepEqual(
    selectAllEntries(state)
      .sort((a, b) => a.seq - b.seq)
      .map(({ kind, status = kind, dueAt }) => [status, Boolean(dueAt)]),
    [
      ['createReport', false],
      ['at_venue', false],
      ['delivered', true],
    ],
  );
  assert.deepEqual(
    selectCorrections(state).map(({ fields }) => fields),
    [['address', 'contact']],
  );
  assert.deepEqual([selectUnseenCancellations(state).length, selectReturns(state).length], [0, 1]);
  assert.deepEqual(
    [Object.values(state.drafts)[0].comment, selectSort(state), state.device.unsentSignOuts],
    ['Ten more min', 'payPerTime', true],
  );
});

test('Nearest stays the sort of a phone that has stored it, though it is no longer the default', async () => {
  for (const format of [1, 2]) {
    const { state } = await openFormat(format, (text) => text.replace(/"sort":"\w+"/, '"sort":"nearest"'));
    assert.equal(selectSort(state), 'nearest');
  }
});

test('format 3 opens whole', async () => {
  const { state } = await openFormat(3);
  const [door, counter] = ['at_guest', 'accepted'].map((wanted) =>
    selectActiveOrders(state).find(({ status }) => status === wanted),
  );
  const { nextOrderId, isChosen } = state.trip.course;
  assert.deepEqual([nextOrderId, isChosen, door.door], [door.id, true, 'here']);
  assert.deepEqual(
    selectAllEntries(state).map((step) => [
      step.status,
      Boolean(step.nextOrderId),
      Boolean(step.courseBefore),
    ]),
    [
      ['at_guest', true, false],
      ['delivered', true, true],
    ],
  );
  assert.equal(state.drafts[counter.id].comment, 'The shutter is dow');
  assert.equal(state.drafts[door.reports[0].id].comment, 'No answer, tw');
  assert.deepEqual(
    selectCorrections(state).map(({ fields }) => fields),
    [['note']],
  );
});

for (const [stored, door] of [
  ['left', 'left'],
  ['returning', 'returning'],
  ['moved', 'returning'],
]) {
  test(`a door that format 3 had as ${stored} stays so, and is sent once`, async () => {
    const { phone } = await openFormat(3, (text) => text.replaceAll('"door":"here"', `"door":"${stored}"`));
    const restarted = phone.start();
    await restarted.dispatch(restoreSession());
    const state = restarted.getState();
    const order = selectActiveOrders(state).find(({ status }) => status === 'at_guest');
    assert.equal(order.door, door);
    assert.deepEqual(
      state.outbox.byOrder[order.id].map((entry) => requestFor(entry).data.door),
      [door],
    );
  });
}

test('format 4 opens whole', async () => {
  const { state } = await openFormat(4);
  const orders = selectActiveOrders(state);
  assert.deepEqual(orders.map(({ door }) => door).sort(), ['here', 'left']);
  assert.equal(state.trip.course.nextOrderId, orders.find(({ door }) => door === 'here').id);
  const waiting = selectAllEntries(state).sort((a, b) => a.seq - b.seq);
  assert.deepEqual(
    waiting.map(({ door, status, dueAt }) => [door ?? status, Boolean(dueAt)]),
    [
      ['left', false],
      ['returning', false],
      ['at_guest', true],
      ['left', true],
    ],
  );
});

test("format 2's one draft moves under its order, so that it stays gone once it is dropped", async () => {
  const { app, state, phone } = await openFormat(2);
  assert.equal(storedKeys(phone, 'draft').length, 1);
  await app.dispatch(dropDraft(Object.values(state.drafts)[0]));
  assert.deepEqual(storedKeys(phone, 'draft'), []);
});
