import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { STAGES } from '../../../rules/index.js';
import { onDuty } from '../support/courier.js';
import { launch } from '../support/program.js';
import { receiverFor } from '../support/receiver.js';
import { reissue, serverFor, statuses } from '../support/setup.js';
import { eventually } from '../support/waiting.js';

const page = readFileSync(new URL('../../../docs/dispatch.md', import.meta.url), 'utf8');

test('the commands in docs/dispatch.md take an empty server to a delivered order', async (t) => {
  const server = await serverFor(t);
  const commands = [...page.matchAll(/^```bash\n(.*?)^```/gms)].map(([, block]) => block).join('\n');
  const env = { PATH: process.env.PATH, API: server.url, DISPATCH_KEY: server.dispatchKey };

  const { stdout } = await promisify(execFile)('bash', ['-euo', 'pipefail', '-c', commands], { env });

  const [order] = await server.dispatch('GET', '/dispatch/orders');
  assert.deepEqual([statuses(order.events), order.refusedEvents], [STAGES, []]);
  assert.ok(stdout.includes(`${server.url}/t/${order.trackingToken}`));
  assert.match(stdout, /^shop-1001$/m);
  assert.match(stdout, /^EXTRA_ALLOWANCE_MINUTES=0$/m);
  assert.match(stdout, /"venueName":"Luna Trattoria"/);
  assert.match(stdout, /\[ 'picked_up', 'at_guest', 'delivered' \]/);
});

test('the receiver in docs/dispatch.md hears each stage, and refuses a request that is not signed', async (t) => {
  const { env, settings } = await receiverFor(t, { down: true });
  const [, source] = /^```js\n(.*?)^```/ms.exec(page);
  const { child, output } = launch(['--input-type=module', '-e', source], env, [process.execPath]);
  t.after(() => child.kill());
  const server = await serverFor(t, { settings });
  const order = await reissue(server, await server.createOrder({ externalId: 'shop-1' }));
  await (await onDuty(server)).bringTo(order, 'delivered');

  const heard = ['available', 'reissued', 'available', ...STAGES].map((stage) => `shop-1 is ${stage}\n`);
  await eventually(() => assert.equal(output.stdout, heard.join('')));
  assert.equal((await fetch(env.WEBHOOK_URL, { method: 'POST', body: '{}' })).status, 400);
});
