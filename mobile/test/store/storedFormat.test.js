import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { requestFor } from '../../store/outbox/entries.js';
import { restoreSession } from '../../store/session/signIn.js';
import {
  selectActiveOrders,
  selectCheck,
  selectUnseenCancellations,
} from '../../store/state/orderSelectors.js';
import { createStandInPhone } from '../support/standInPhone.js';

// What the first release wrote. It is never edited: every later release must open it whole.
const stored = JSON.parse(readFileSync(new URL('../fixtures/phone-format-1.json', import.meta.url), 'utf8'));

test("the first release's storage opens whole", async () => {
  const phone = createStandInPhone({ adapter: () => Promise.reject(new Error('offline')) });
  Object.assign(phone, { credentials: stored.credentials, disk: new Map(Object.entries(stored.disk)) });
  const app = phone.start();
  await app.dispatch(restoreSession());
  const state = app.getState();

  assert.deepEqual(phone.reportedErrors, []);
  assert.deepEqual(
    [state.session.courier.displayName, state.device.language, state.offers.choices.sort],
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
