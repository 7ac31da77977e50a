import { sql } from 'kysely';

// Columns keep to text, integers and doubles, so that one set of queries serves both databases.
// Times are epoch milliseconds, money is minor units, and a flag is 0 or 1.
const TEXT = 'text';
const INTEGER = 'bigint';
const DOUBLE = 'double precision';

const key = [TEXT, (column) => column.primaryKey().notNull()];
const required = (type) => [type, (column) => column.notNull()];
const optional = (type) => [type];
const unique = [TEXT, (column) => column.notNull().unique()];
const idIn = (table) => [TEXT, (column) => column.notNull().references(`${table}.id`)];

const TABLES = {
  couriers: {
    id: key,
    login: required(TEXT),
    loginKey: unique,
    passwordHash: required(TEXT),
    displayName: required(TEXT),
    zoneId: required(TEXT),
    active: required(INTEGER),
    pushToken: optional(TEXT),
    lat: optional(DOUBLE),
    lon: optional(DOUBLE),
    positionAt: required(INTEGER),
    // The open presence session lives here, so there can be only one. Closing moves it to its own table.
    presenceId: optional(TEXT),
    presenceStartedAt: optional(INTEGER),
    createdAt: required(INTEGER),
  },
  sessions: { tokenHash: key, courierId: idIn('couriers'), expiresAt: required(INTEGER) },
  presenceSessions: {
    id: key,
    courierId: idIn('couriers'),
    startedAt: required(INTEGER),
    endedAt: required(INTEGER),
  },
  venues: {
    id: key,
    type: required(TEXT),
    name: required(TEXT),
    address: required(TEXT),
    lat: required(DOUBLE),
    lon: required(DOUBLE),
    createdAt: required(INTEGER),
  },
  orders: {
    id: key,
    code: required(TEXT),
    externalId: [TEXT, (column) => column.unique()],
    trackingToken: unique,
    version: required(INTEGER),
    status: required(TEXT),
    courierId: [TEXT, (column) => column.references('couriers.id')],
    wasOffered: required(INTEGER),
    // The venue and the items never change, so the order carries them and is read with no joins.
    venueId: idIn('venues'),
    venueType: required(TEXT),
    venueName: required(TEXT),
    venueAddress: required(TEXT),
    venueLat: required(DOUBLE),
    venueLon: required(DOUBLE),
    itemsJson: required(TEXT),
    guestLabel: required(TEXT),
    guestAddress: required(TEXT),
    guestLat: required(DOUBLE),
    guestLon: required(DOUBLE),
    guestNote: optional(TEXT),
    payout: required(INTEGER),
    currency: required(TEXT),
    allowanceMinutes: required(INTEGER),
    createdAt: required(INTEGER),
    statusChangedAt: required(INTEGER),
    acceptedAt: optional(INTEGER),
    endedAt: optional(INTEGER),
  },
  formerAssignees: { orderId: idIn('orders'), courierId: idIn('couriers') },
  statusEvents: {
    id: key,
    orderId: idIn('orders'),
    courierId: idIn('couriers'),
    status: required(TEXT),
    outcome: required(TEXT),
    orderVersion: required(INTEGER),
    at: required(INTEGER),
    receivedAt: required(INTEGER),
    lat: optional(DOUBLE),
    lon: optional(DOUBLE),
    pickupCheckJson: optional(TEXT),
  },
  reports: {
    id: key,
    orderId: idIn('orders'),
    courierId: idIn('couriers'),
    reason: required(TEXT),
    comment: required(TEXT),
    orderVersion: required(INTEGER),
    createdAt: required(INTEGER),
    updatedAt: required(INTEGER),
    deletedAt: optional(INTEGER),
  },
  reportChanges: { reportId: idIn('reports'), changeId: required(TEXT) },
  shifts: {
    id: key,
    courierId: idIn('couriers'),
    startAt: required(INTEGER),
    endAt: required(INTEGER),
    zoneId: required(TEXT),
  },
};

/** `[name, table, columns, condition?]`. The partial ones keep hot queries clear of history. */
const INDEXES = [
  ['couriersByAge', 'couriers', ['createdAt', 'id']],
  [
    'presentCouriers',
    'couriers',
    ['lat', 'lon', 'presenceStartedAt', 'id'],
    sql`"presenceStartedAt" is not null`,
  ],
  ['openPresence', 'couriers', ['presenceStartedAt'], sql`"presenceStartedAt" is not null`],
  ['sessionsByCourier', 'sessions', ['courierId']],
  ['sessionsByExpiry', 'sessions', ['expiresAt']],
  ['presenceByCourier', 'presenceSessions', ['courierId', 'startedAt']],
  ['venuesByAge', 'venues', ['createdAt', 'id']],
  ['ordersByAge', 'orders', ['createdAt', 'id']],
  ['ordersByCourier', 'orders', ['courierId', 'endedAt']],
  ['offers', 'orders', ['venueLat', 'venueLon', 'createdAt', 'id'], sql`status = 'available'`],
  ['unfinishedOrders', 'orders', ['createdAt', 'id'], sql`"endedAt" is null`],
  ['unfinishedCodes', 'orders', ['code'], sql`"endedAt" is null`],
  ['formerAssigneesByOrder', 'formerAssignees', ['orderId', 'courierId']],
  ['eventsByOrder', 'statusEvents', ['orderId', 'orderVersion']],
  ['reportsByOrder', 'reports', ['orderId', 'courierId']],
  ['reportsByAge', 'reports', ['createdAt', 'id']],
  ['changesByReport', 'reportChanges', ['reportId', 'changeId']],
  ['shiftsByCourier', 'shifts', ['courierId', 'startAt']],
];

export async function up(db) {
  for (const [name, columns] of Object.entries(TABLES)) {
    await Object.entries(columns)
      .reduce(
        (table, [column, definition]) => table.addColumn(column, ...definition),
        db.schema.createTable(name),
      )
      .execute();
  }
  for (const [name, table, columns, condition] of INDEXES) {
    const index = db.schema.createIndex(name).on(table).columns(columns);
    await (condition ? index.where(condition) : index).execute();
  }
}
