import { createHash, randomBytes } from 'node:crypto';

/** 192 random bits, safe in an address. */
export const newToken = () => randomBytes(24).toString('base64url');
export const hashToken = (token) => createHash('sha256').update(token).digest('base64url');
