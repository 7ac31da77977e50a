const COLUMNS = {
  couriers: { positionAccuracy: 'double precision' },
  venues: { phone: 'text' },
  orders: {
    guestPhone: 'text',
    venuePhone: 'text',
    readyAt: 'bigint',
    replaces: 'text',
    replacedBy: 'text',
    settledPay: 'bigint',
  },
  // Both are null on steps from format 1.
  statusEvents: { clamped: 'bigint', byDispatch: 'bigint' },
};

export async function up(db) {
  for (const [table, columns] of Object.entries(COLUMNS)) {
    for (const column of Object.entries(columns))
      await db.schema
        .alterTable(table)
        .addColumn(...column)
        .execute();
  }
}
