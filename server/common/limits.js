import { DAY, MINUTE, SECOND } from './time.js';

/** The limits that only the server needs. docs/api.md lists them; rules/ has those that the app shares. */
export const LIMITS = {
  bodyBytes: 256 * 1024,
  nameLength: 200,
  addressLength: 300,
  noteLength: 1000,
  pushTokenLength: 4096,
  itemLines: 200,
  itemQuantity: 999,
  itemKilograms: 1000,
  stepsPerOrder: 200,
  reportsPerOrder: 50,
  openedOffers: 30,
  openedOffersMs: 10 * MINUTE,
  earningsDays: 366,
  shiftMs: DAY,
  pageSize: 500,
  guestsPerOrder: 100,
  socketMessageBytes: 1024,
  socketMessagesPerSecond: 100,
  unreadBytes: 1024 * 1024,
  mapCallsPerMinute: 300,
  streetPoints: 40_000,
};

export const TIMINGS = {
  housekeepingMs: SECOND,
  guestRefreshMs: 20 * SECOND,
  socketGreetingMs: 5 * SECOND,
  socketSilenceMs: MINUTE,
  listCallsPerMinute: 120,
  drainMs: 5 * SECOND,
};
