import { createHash, randomInt } from 'node:crypto';

/** No hyphen or underscore, which messengers drop from the end of a link. */
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
/** 196 random bits. */
const LENGTH = 33;

export const newToken = () =>
  Array.from({ length: LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
export const hashToken = (token) => createHash('sha256').update(token).digest('base64url');
