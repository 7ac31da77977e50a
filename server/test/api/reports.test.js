import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MINUTE } from '../../common/time.js';
import { succeeding } from '../support/client.js';
import { onDuty } from '../support/courier.js';
import { assertInvalid, assertRefused, assign, ids, lookUp, scene, times } from '../support/setup.js';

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
