import { sql } from 'kysely';

export async function up(db) {
  // The last position that wasn't coarse.
  for (const column of Object.entries({
    fixLat: 'double precision',
    fixLon: 'double precision',
    fixAt: 'bigint',
  }))
    await db.schema
      .alterTable('couriers')
      .addColumn(...column)
      .execute();
  await sql`update couriers set "fixLat" = lat, "fixLon" = lon, "fixAt" = "positionAt"`.execute(db);

  // One row for each recent delivery. A time is null where the taps don't tell it.
  await db.schema
    .createTable('deliveryTimes')
    .addColumn('orderId', 'text', (column) => column.primaryKey().notNull())
    .addColumn('courierId', 'text', (column) => column.notNull())
    .addColumn('venueId', 'text', (column) => column.notNull())
    .addColumn('endedAt', 'bigint', (column) => column.notNull())
    .addColumn('rideMeters', 'bigint')
    .addColumn('rideMs', 'bigint')
    .addColumn('waitMs', 'bigint')
    .addColumn('handoverMs', 'bigint')
    .execute();
  await db.schema
    .createIndex('deliveryTimesByAge')
    .on('deliveryTimes')
    .columns(['endedAt', 'orderId'])
    .execute();
  await db.schema
    .createIndex('deliveredOrders')
    .on('orders')
    .columns(['endedAt', 'id'])
    .where(sql`status = 'delivered'`)
    .execute();

  // One row, which every process reads.
  await db.schema
    .createTable('learned')
    .addColumn('learnedAt', 'bigint', (column) => column.notNull())
    .addColumn('figuresJson', 'text', (column) => column.notNull())
    .execute();
  await db.insertInto('learned').values({ learnedAt: 0, figuresJson: '{}' }).execute();
}
