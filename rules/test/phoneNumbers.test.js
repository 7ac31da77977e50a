import assert from 'node:assert/strict';
import { test } from 'node:test';
import { diallingLink } from '../index.js';

test('one plain number is dialled, without its extension or a trunk zero after a country code', () => {
  const dialled = {
    '+34 (91) 123-4567': '+34911234567',
    '555-0123 x9': '5550123',
    '(202) 555-0143, Ext. 12': '2025550143',
    '91 123 45 67 (extensión 4)': '911234567',
    '+44 (0)20 7946 0018': '+442079460018',
    '0049 (0) 30 5550123': '0049305550123',
    '(+49) (0)30/555 01 23': '+49305550123',
    '(0)30 5550123': '0305550123',
    '030/555.01.23': '0305550123',
    '＋８１ ３ ５５５０ １２３４': '+81355501234',
    112: '112',
  };
  for (const [text, number] of Object.entries(dialled))
    assert.equal(diallingLink(text), `tel:${number}`, text);
});

test('no other text is dialled', () => {
  const texts = [
    '040 555 0123 / 050 555 0199',
    '040 555 0123 / 24',
    '555 0123 555 0199',
    '+358 40 555 0123 +358 50 555 0199',
    '555-0123, 555-0199',
    '555-0123 (ask for Ana)',
    '1-800-FLOWERS',
    '*21*5550123#',
    'x9',
    '-',
    '',
  ];
  for (const text of texts) assert.equal(diallingLink(text), null, text);
});
