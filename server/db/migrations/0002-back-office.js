const COLUMNS = {
  couriers: { positionAccuracy: 'double precision' },
  venues: { phone: 'text' },
  orders: {
    guestPhone: 'text',
    venuePhone: 'text',
    readyAt: 'bigint',
    replaces: 'text',
    replacedBy: 'text',
    // A reissue hands these two on to the successor, and both must stay unique.
    formerExternalId: 'text',
    formerTrackingToken: 'text',
    // Set once the order may differ from how it was first published.
    publishedHash: 'text',
    guestErasedAt: 'bigint',
    settledPay: 'bigint',
  },
  // These two sets are null on rows from format 1.
  statusEvents: { clamped: 'bigint', byDispatch: 'bigint', tappedAt: 'bigint' },
  // Times of taps. A report's createdAt is its time of receipt, by which dispatch pages.
  reports: { madeAt: 'bigint', reasonAt: 'bigint', commentAt: 'bigint' },
};

const required = (column) => column.notNull();
const key = (column) => column.primaryKey().notNull();

const tables = ({ schema }) => [
  schema.createTable('orderLog').addColumn('id', 'bigint', key).addColumn('eventJson', 'text', required),
  schema
    .createTable('webhook')
    .addColumn('id', 'text', key)
    .addColumn('sentUpTo', 'bigint', required)
    .addColumn('sender', 'text')
    .addColumn('beat', 'bigint', required),
  schema
    .createTable('openedOffers')
    .addColumn('courierId', 'text', required)
    .addColumn('orderId', 'text', required)
    .addColumn('at', 'bigint', required)
    .addPrimaryKeyConstraint('openedOffersKey', ['courierId', 'orderId']),
];

export async function up(db) {
  for (const [table, columns] of Object.entries(COLUMNS)) {
    for (const column of Object.entries(columns))
      await db.schema
        .alterTable(table)
        .addColumn(...column)
        .execute();
  }
  for (const table of tables(db)) await table.execute();
}
