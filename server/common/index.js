export * from './errors.js';
export * from './geo.js';
export * from './keyedQueue.js';
export * from './limits.js';
export * from './money.js';
export * from './repeat.js';
export * from './time.js';
export * from './tokens.js';
