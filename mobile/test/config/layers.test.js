import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { ESLint } from 'eslint';
import { LAYERS } from '../../../eslint.config.js';

const ROOT = join(import.meta.dirname, '../../..');
const NOT_LAYERS = ['test', 'node_modules', 'plugins', 'android', 'ios', '.expo'];
const eslint = new ESLint({ cwd: ROOT });

async function isRefused(filePath, source) {
  const [{ messages }] = await eslint.lintText(`import '${source}';\n`, { filePath });
  return messages.some(({ ruleId }) => ruleId.includes('no-restricted'));
}

test('lint refuses an import that runs upward or sideways, and allows one that runs down', async () => {
  for (const [file, source, refused] of [
    ['server/orders/planted.js', '../dispatch/publish.js', true],
    ['server/http/planted.js', '../accounts/sessions.js', true],
    ['server/presence/planted.js', '../shifts/shifts.js', true],
    ['server/dispatch/planted.js', '../orders/views.js', false],
    ['mobile/store/storage/planted.js', '../state/orders.js', true],
    ['mobile/store/state/planted.js', '../outbox/replay.js', true],
    ['mobile/store/live/planted.js', '../../services', true],
    ['mobile/store/live/planted.js', 'react-native', true],
    ['mobile/hooks/common/planted.js', '../../services', true],
    ['mobile/hooks/common/planted.js', '../../navigation', true],
    ['mobile/store/outbox/planted.js', '../state/outbox.js', false],
    ['rules/planted.js', '../server/common/time.js', true],
  ]) {
    assert.equal(await isRefused(file, source), refused, `${file} importing ${source}`);
  }
});

test('every folder has a layer', () => {
  for (const [tree, rows] of Object.entries(LAYERS)) {
    const folders = readdirSync(join(ROOT, tree), { withFileTypes: true })
      .filter((entry) => entry.isDirectory() && !NOT_LAYERS.includes(entry.name))
      .map(({ name }) => name);
    assert.deepEqual(folders.sort(), rows.flat().sort());
  }
});
