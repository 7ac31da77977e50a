import assert from 'node:assert/strict';
import { test } from 'node:test';
import { I18n } from 'i18n-js';
import { en } from '../../locales/en.js';
import { es } from '../../locales/es.js';
import { dayAt, daysOfShift, mondayOf } from '../../utils/days.js';
import { createFormats } from '../../utils/formats.js';

/** Each key with the placeholders of its text. */
const shapeOf = (texts) =>
  typeof texts === 'string'
    ? (texts.match(/%\{\w+\}/g) ?? []).sort()
    : Object.fromEntries(Object.entries(texts).map(([key, value]) => [key, shapeOf(value)]));

test('English and Spanish have the same keys and placeholders', () => {
  assert.deepEqual(shapeOf(es), shapeOf(en));
});

test('money follows the language and the currency', () => {
  const money = (tag, ...args) =>
    createFormats({ tag })
      .money(...args)
      .replace(/\s/g, ' ');
  assert.deepEqual(
    [money('en', '6.50', 'EUR'), money('es', '6.50', 'EUR'), money('en', '650', 'JPY')],
    ['€6.50', '6,50 €', '¥650'],
  );
});

test('a span of an hour or more reads in hours', () => {
  const i18n = new I18n({ en });
  const { duration } = createFormats({ tag: 'en', t: (scope, values) => i18n.t(scope, values) });
  assert.deepEqual([59, 60, 65, 1500].map(duration), ['59 min', '1 h', '1 h 5 min', '25 h']);
});

test("days and shifts follow the service's zone", () => {
  const instant = '2027-03-27T22:30:00Z';
  assert.equal(dayAt(instant, 'Europe/Helsinki'), '2027-03-28');
  assert.equal(dayAt(instant, 'America/Bogota'), '2027-03-27');
  assert.equal(createFormats({ tag: 'es', timeZone: 'Europe/Helsinki' }).shiftTime(instant), '0:30');
  assert.equal(mondayOf('2027-03-28'), '2027-03-22');
});

test('a night shift marks both its days, and one that ends at midnight marks one', () => {
  const startAt = '2027-01-06T20:00:00Z';
  assert.deepEqual(daysOfShift({ startAt, endAt: '2027-01-07T02:00:00Z' }, 'UTC'), [
    '2027-01-06',
    '2027-01-07',
  ]);
  assert.deepEqual(daysOfShift({ startAt, endAt: '2027-01-07T00:00:00Z' }, 'UTC'), ['2027-01-06']);
});

test("other times follow the phone's zone and its 12 or 24 hours", () => {
  const afterMidnight = new Date(2027, 0, 6, 0, 5);
  const time = (tag, hour12) =>
    createFormats({ tag, timeZone: 'Pacific/Chatham', hour12 }).time(afterMidnight).replace(/\s/g, ' ');
  assert.deepEqual([time('en-US', false), time('en-GB', true)], ['00:05', '12:05 am']);
});
