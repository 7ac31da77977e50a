import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { LIMITS } from '../../common/limits.js';
import { MINUTE } from '../../common/time.js';
import { succeeding } from '../support/client.js';
import { onDuty } from '../support/courier.js';
import { assertInvalid, assertRefused, assign, ids, iso, lookUp, scene, times } from '../support/setup.js';

const commentsOn = async (courier, order) =>
  (await courier.get(`/orders/${order.id}/reports`)).map(({ comment }) => comment);

test("a report is created, edited and deleted, and each raises the order's version", async (t) => {
  const { server, courier, order } = await scene(t, 'picked_up');
  const { version } = await lookUp(server, order);
  const { id } = (await courier.report(order, { comment: '' })).body;
  assert.deepEqual(await commentsOn(courier, order), ['']);

  const edited = (await courier.call('PATCH', `/reports/${id}`, { comment: '<b>Torn</b> ' })).body;
  assert.deepEqual([edited.reason, edited.order.reports[0].comment], ['other', '<b>Torn</b> ']);
  assert.deepEqual(ids(await server.dispatch('GET', '/dispatch/reports')), [id]);

  const deleted = (await courier.call('DELETE', `/reports/${id}`)).body;
  assert.deepEqual([deleted.order.reports, deleted.order.version], [[], version + 3]);
  assert.deepEqual(await server.dispatch('GET', '/dispatch/reports'), []);
});

test('a late repeat neither undoes a newer edit nor revives a deleted report', async (t) => {
  const { server, courier, order } = await scene(t, 'accepted');
  const id = randomUUID();
  const create = () => succeeding(courier.report(order, { id, comment: 'first' }));
  const edit = (comment) =>
    succeeding(courier.call('PATCH', `/reports/${id}`, { changeId: comment, comment }));
  const remove = () => succeeding(courier.call('DELETE', `/reports/${id}`, { changeId: 'gone' }));

  await times(3, create);
  for (const comment of ['second', 'third', 'second']) await edit(comment);
  await create();
  assert.deepEqual(await commentsOn(courier, order), ['third']);

  await remove();
  await assert.rejects(edit('fourth'), /404/);
  const { version } = await courier.bringTo(order, 'delivered');
  await Promise.all([create(), edit('third'), remove()]);
  assert.deepEqual(await commentsOn(courier, order), []);
  assert.equal((await lookUp(server, order)).version, version);
});

test("a report's edits are bounded, and past that it can still be repeated and deleted", async (t) => {
  const { courier, order } = await scene(t, 'accepted');
  const { id } = await succeeding(courier.report(order));
  const edit = (comment, changeId) => courier.call('PATCH', `/reports/${id}`, { comment, changeId });
  await times(LIMITS.editsPerReport - 1, (index) => succeeding(edit(`edit ${index}`)));
  await succeeding(edit('last', 'last'));

  assertInvalid(await edit('one more', 'more'), 'id');
  await succeeding(edit('last', 'last'));
  assert.deepEqual(await commentsOn(courier, order), ['last']);
  await succeeding(courier.call('DELETE', `/reports/${id}`));
});

test('after delivery a queued report is still accepted, but none can be changed', async (t) => {
  const { courier, order } = await scene(t, 'delivered');
  const { id } = await succeeding(courier.report(order));
  const change = { changeId: randomUUID(), comment: 'Later' };

  for (const method of ['PATCH', 'PATCH', 'DELETE']) {
    const reply = await courier.call(method, `/reports/${id}`, change);
    assertRefused(reply, 409, 'report_closed');
    assert.equal(reply.body.order.reports[0].comment, 'Wet bag');
  }
});

test('a report is accepted on an offer or assignment that has since gone, and stays private', async (t) => {
  const { server, courier, order } = await scene(t);
  const reassigned = await server.createOrder({ courierId: courier.id });
  const rival = await onDuty(server);
  await rival.take(order);
  await assign(server, reassigned, rival);
  await courier.call('POST', '/presence/stop');

  for (const gone of [order, reassigned]) {
    const report = await succeeding(courier.report(gone));
    assert.equal(report.order, undefined);
    assert.deepEqual(await commentsOn(rival, gone), []);
    assert.deepEqual(ids((await lookUp(server, gone)).reports), [report.id]);
    assertRefused(await rival.report(gone, { id: report.id }), 409, 'duplicate');
  }
});

test('a courier who came on duty after an offer had gone cannot report on it', async (t) => {
  const { server, order } = await scene(t, 'accepted');
  server.clock.advance(MINUTE);
  assertRefused(await (await onDuty(server)).report(order), 404, 'not_found');
});

test('a comment holds 500 code points', async (t) => {
  const { courier, order } = await scene(t);
  const comment = '🚲'.repeat(500);
  assert.equal((await courier.report(order, { comment })).body.comment, comment);
  assertInvalid(await courier.report(order, { comment: `${comment}!` }), 'comment');
});

/** A report's calls with their times given in minutes from now. They all arrive ten minutes from now. */
function tappedOffline({ server, courier, order }) {
  const id = randomUUID();
  const start = server.clock.now();
  const at = (minutes) => iso(start + minutes * MINUTE);
  server.clock.advance(10 * MINUTE);
  return {
    at,
    create: (minutes) => succeeding(courier.report(order, { id, at: at(minutes) })),
    edit: (minutes, fields) =>
      courier.call('PATCH', `/reports/${id}`, { changeId: randomUUID(), at: at(minutes), ...fields }),
    remove: (minutes) => courier.call('DELETE', `/reports/${id}`, { at: at(minutes) }),
    deliver: (minutes) => succeeding(courier.step(order, 'delivered', { at: at(minutes) })),
  };
}

test('a report and its changes keep their tap times, and those before Delivered count whenever they arrive', async (t) => {
  const given = await scene(t, 'at_guest');
  const { at, create, edit, remove, deliver } = tappedOffline(given);
  await deliver(4);
  await create(1);

  const edited = (await edit(2, { comment: 'Torn' })).body;
  assert.deepEqual([edited.comment, edited.createdAt, edited.updatedAt], ['Torn', at(1), at(2)]);
  assertRefused(await edit(5, { comment: 'Too late' }), 409, 'report_closed');
  assertRefused(await remove(5), 409, 'report_closed');
  assert.deepEqual((await remove(3)).body.order.reports, []);
});

test("a change before Delivered counts even when the phone's clock runs ahead", async (t) => {
  const given = await scene(t, 'at_guest');
  const { create, edit, deliver } = tappedOffline(given);
  const { createdAt } = await create(60);
  await deliver(62);
  given.server.clock.advance(MINUTE);

  assert.ok(Date.parse(createdAt) < given.server.clock.now());
  assert.equal((await edit(61, { comment: 'Torn' })).body.comment, 'Torn');
  assertRefused(await edit(63, { comment: 'Too late' }), 409, 'report_closed');
});

test('a late change never undoes a newer one', async (t) => {
  const { at, create, edit, remove } = tappedOffline(await scene(t, 'accepted'));
  await create(1);
  await edit(4, { comment: 'Newer' });

  const { body } = await edit(2, { comment: 'Older', reason: 'venue_delay' });
  assert.deepEqual([body.comment, body.reason, body.updatedAt], ['Newer', 'other', at(4)]);
  assert.deepEqual((await remove(3)).body.order, body.order);
  await remove(6);
  assert.deepEqual((await edit(5, { comment: 'Revived' })).body.order.reports, []);
});

test("a reader who pages through dispatch's reports doesn't miss one that was made offline", async (t) => {
  const given = await scene(t, 'accepted');
  const { create } = tappedOffline(given);
  const seen = await succeeding(given.courier.report(given.order));
  given.server.clock.advance(MINUTE);
  const late = await create(1);
  assert.deepEqual(ids(await given.server.dispatch('GET', `/dispatch/reports?after=${seen.id}`)), [late.id]);
});
