import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { serverFor, temporaryFolder } from '../support/setup.js';

test('the web app is served: its page uncached, and its hashed files compressed and cached', async (t) => {
  const webDir = temporaryFolder();
  const bundle = { name: `index-${'0a'.repeat(16)}.js`, code: 'console.log(1);'.repeat(1000) };
  writeFileSync(join(webDir, 'index.html'), '<title>Courier</title>');
  writeFileSync(join(webDir, bundle.name), bundle.code);
  const { app } = await serverFor(t, { settings: { webDir } });

  const page = await app.inject('/');
  assert.deepEqual([page.body, page.headers['cache-control']], ['<title>Courier</title>', 'no-cache']);
  assert.match(page.headers['content-security-policy'], /default-src 'self'/);
  assert.doesNotMatch(page.headers['content-security-policy'], /upgrade-insecure-requests/);

  const script = await app.inject().get(`/${bundle.name}`).headers({ 'accept-encoding': 'gzip' });
  assert.equal(gunzipSync(script.rawPayload).toString(), bundle.code);
  assert.match(script.headers['cache-control'], /immutable/);

  for (const url of ['/missing.js', '/..%2f..%2fetc/passwd', '/%00']) {
    assert.match((await app.inject(url)).json().code, /^(not_found|invalid)$/, url);
  }
});
