import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isolate, isolateValues, joinParts } from '../../utils/userText.js';

const fenced = (text) => `\u200e\u2068${text}\u2069`;

test('right-to-left text is fenced off line by line, and anything else is left as it is', () => {
  assert.equal(isolate('הרצל 4B'), fenced('הרצל 4B'));
  assert.equal(isolate('شارع 4B\nباب 2'), `${fenced('شارع 4B')}\n${fenced('باب 2')}`);
  assert.deepEqual(isolateValues({ street: 'Mäkitie 4B', count: 2, venue: 'פיצה' }), {
    street: 'Mäkitie 4B',
    count: 2,
    venue: fenced('פיצה'),
  });
  assert.equal(joinParts(['K7Q2', null, 'פיצה']), `K7Q2 · ${fenced('פיצה')}`);
});
