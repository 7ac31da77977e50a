import assert from 'node:assert/strict';
import { test } from 'node:test';
import { I18n } from 'i18n-js';
import { en } from '../../locales/en.js';
import { createFormats } from '../../utils/formats.js';

const i18n = new I18n({ en });
const format = createFormats({ tag: 'en-GB', t: (scope, values) => i18n.t(scope, values) });

test('pay per hour is in whole units', () => {
  assert.deepEqual([format.perHour(38.77, 'EUR'), format.perHour(1299.5, 'GBP')], ['€39/h', '£1,300/h']);
});

test('a moment has its day, unless that is today', () => {
  const now = new Date(2027, 0, 6, 23, 0);
  assert.equal(format.moment(new Date(2027, 0, 6, 23, 30), now), '23:30');
  assert.match(format.moment(new Date(2027, 0, 7, 11, 30), now), /^Thu,? 7 Jan, 11:30$/);
});
