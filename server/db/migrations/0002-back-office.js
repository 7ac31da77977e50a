import { sql } from 'kysely';
import { DOUBLE, extendSchema, INTEGER, key, required, TEXT } from '../schema.js';

/** Null on rows from format 1. */
const newColumns = {
  couriers: {
    positionAccuracy: DOUBLE,
    // The last position that wasn't coarse.
    fixLat: DOUBLE,
    fixLon: DOUBLE,
    fixAt: INTEGER,
    // When presence was last switched on while it was already on, and the session that set the push token.
    presenceRenewedAt: INTEGER,
    pushTokenOwner: TEXT,
  },
  presenceSessions: { renewedAt: INTEGER },
  sessions: { createdAt: INTEGER, endedAt: INTEGER },
  venues: { phone: TEXT },
  orders: {
    guestPhone: TEXT,
    venuePhone: TEXT,
    readyAt: INTEGER,
    replaces: TEXT,
    replacedBy: TEXT,
    // A reissue hands these two on to the successor, and both must stay unique.
    formerExternalId: TEXT,
    formerTrackingToken: TEXT,
    publishedHash: TEXT,
    guestErasedAt: INTEGER,
    settledPay: INTEGER,
  },
  statusEvents: { clamped: INTEGER, byDispatch: INTEGER, tappedAt: INTEGER },
  // Times of taps. A report's createdAt is its time of receipt, by which dispatch pages.
  reports: { madeAt: INTEGER, editedAt: INTEGER },
};

const newTables = {
  orderLog: { id: key(INTEGER), eventJson: required(TEXT) },
  webhook: { id: key(), sentUpTo: required(INTEGER), sender: TEXT, heldUntil: required(INTEGER) },
  openedOffers: { courierId: required(TEXT), orderId: required(TEXT), at: required(INTEGER) },
  healthProbes: { padding: TEXT },
  // One row for each recent delivery. A time is null where the taps don't tell it.
  deliveryTimes: {
    orderId: key(),
    courierId: required(TEXT),
    venueId: required(TEXT),
    endedAt: required(INTEGER),
    rideMeters: INTEGER,
    rideMs: INTEGER,
    waitMs: INTEGER,
    handoverMs: INTEGER,
  },
  // One row, which every process reads.
  learned: { learnedAt: required(INTEGER), figuresJson: required(TEXT) },
};

const newIndexes = [
  ['offersByOpener', 'openedOffers', ['courierId']],
  ['shiftsByStart', 'shifts', ['startAt']],
  ['deliveryTimesByAge', 'deliveryTimes', ['endedAt', 'orderId']],
  ['deliveredOrders', 'orders', ['endedAt', 'id'], sql`status = 'delivered'`],
];

export async function up(db) {
  await extendSchema(db, { newTables, newColumns, newIndexes });
  await sql`update couriers set "fixLat" = lat, "fixLon" = lon, "fixAt" = "positionAt"`.execute(db);
  await db.insertInto('learned').values({ learnedAt: 0, figuresJson: '{}' }).execute();
}
