// Runs Jest beside a real server. Arguments go to Jest.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { startTestServer } from '../../../server/test/support/testServer.js';

const server = await startTestServer({ streets: true });
const options = ['--config=test/native/jest.config.cjs', ...process.argv.slice(2)];
const jest = fork(createRequire(import.meta.url).resolve('jest/bin/jest'), options, {
  cwd: new URL('../..', import.meta.url),
  env: { ...process.env, TEST_API_URL: server.url, TEST_DISPATCH_KEY: server.dispatchKey },
});
const [status] = await once(jest, 'exit');
await server.close();
process.exit(status ?? 1);
