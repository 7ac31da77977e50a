import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runWhile } from '../../store/live/jobs.js';
import { deviceChanged } from '../../store/state/device.js';
import { createStandInPhone } from '../support/standInPhone.js';

test('a job restarts only when its key has another value, and outlives a throw', () => {
  const phone = createStandInPhone({});
  const app = phone.start();
  const started = [];
  runWhile(
    app,
    ({ device }) => ({ language: device.language }),
    ({ language }) => {
      if (language === 'es') throw new Error('broken');
      started.push(language);
    },
  );
  for (const change of [{ offline: true }, { language: 'es' }, { language: 'en' }]) {
    app.dispatch(deviceChanged(change));
  }
  assert.deepEqual([started, phone.reportedErrors.length], [['system', 'en'], 1]);
});
