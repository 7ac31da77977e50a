const COLUMNS = {
  // When presence was last switched on while it was already on, and the session that set the push token.
  couriers: { presenceRenewedAt: 'bigint', pushTokenOwner: 'text' },
  presenceSessions: { renewedAt: 'bigint' },
  sessions: { createdAt: 'bigint', endedAt: 'bigint' },
};

export async function up(db) {
  for (const [table, columns] of Object.entries(COLUMNS)) {
    for (const column of Object.entries(columns))
      await db.schema
        .alterTable(table)
        .addColumn(...column)
        .execute();
  }
  await db.schema.createTable('healthProbes').addColumn('padding', 'text').execute();
  await db.schema.createIndex('shiftsByStart').on('shifts').column('startAt').execute();
}
