import { DAY, MINUTE, SECOND } from './time.js';

/** The limits that only the server needs. docs/api.md lists them; rules/ has those that the app shares. */
export const LIMITS = {
  bodyBytes: 256 * 1024,
  nameLength: 200,
  addressLength: 300,
  noteLength: 1000,
  phoneLength: 100,
  pushTokenLength: 4096,
  itemLines: 200,
  itemQuantity: 999,
  itemKilograms: 1000,
  stepsPerOrder: 200,
  reportsPerOrder: 50,
  editsPerReport: 50,
  openedOffers: 30,
  openedOffersMs: 10 * MINUTE,
  earningsDays: 366,
  shiftMs: DAY,
  pageSize: 500,
  guestsPerOrder: 100,
  socketMessageBytes: 1024,
  socketMessagesPerSecond: 100,
  unreadBytes: 1024 * 1024,
  offersPublishing: 4,
  offersComposing: 2,
  offersWaiting: 50,
  ordersPerCheck: 200,
  ordersChecking: 4,
  listsPerCourier: 4,
  listsComposing: 8,
  listsWaiting: 10_000,
  mapCallsPerMinute: 300,
  streetPoints: 40_000,
};

/** A courier who is silent for this long is always reported, to dispatch and to guests. */
export const LONG_SILENCE_MS = 10 * MINUTE;

export const TIMINGS = {
  housekeepingMs: SECOND,
  offerCheckMs: 200,
  guestRefreshMs: 20 * SECOND,
  socketGreetingMs: 5 * SECOND,
  socketSilenceMs: MINUTE,
  floodResyncMs: 3 * SECOND,
  listCallsPerMinute: 120,
  databaseSilenceMs: 15 * SECOND,
  drainMs: 5 * SECOND,
};
