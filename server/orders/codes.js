import { randomInt } from 'node:crypto';
import { findWhere } from '../db/rows.js';

/** No 0/O, 1/I/L, 5/S or 8/B to misread, and no vowels to spell a word with. */
const ALPHABET = 'CDFGHJKMNPQRTVWXZ234679';
const LENGTH = 4;
const TRIES = 10;

const randomCode = () => Array.from({ length: LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

const isInUse = (db, code) => findWhere(db, 'orders', { code, endedAt: null });

/** A code that no unfinished order has. It only matches bags, so a rare twin beats refusing the order. */
export async function newOrderCode(db) {
  let code = randomCode();
  for (let tries = 1; tries < TRIES && (await isInUse(db, code)); tries++) code = randomCode();
  return code;
}
