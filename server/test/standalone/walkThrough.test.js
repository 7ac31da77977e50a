import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { STAGES } from '../../../rules/index.js';
import { serverFor, statuses } from '../support/setup.js';

test('the commands in docs/dispatch.md take an empty server to a delivered order', async (t) => {
  const server = await serverFor(t);
  const page = readFileSync(new URL('../../../docs/dispatch.md', import.meta.url), 'utf8');
  const commands = [...page.matchAll(/^```bash\n(.*?)^```/gms)].map(([, block]) => block).join('\n');
  const env = { PATH: process.env.PATH, API: server.url, DISPATCH_KEY: server.dispatchKey };

  const { stdout } = await promisify(execFile)('bash', ['-euo', 'pipefail', '-c', commands], { env });

  const [order] = await server.dispatch('GET', '/dispatch/orders');
  assert.deepEqual([statuses(order.events), order.refusedEvents], [STAGES, []]);
  assert.ok(stdout.includes(`${server.url}/t/${order.trackingToken}`));
  assert.match(stdout, /"venueName":"Luna Trattoria"/);
});
