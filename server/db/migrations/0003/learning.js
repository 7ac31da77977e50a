export async function up(db) {
  await db.schema.createIndex('ordersByOpening').on('orders').columns(['offerAt', 'id']).execute();
}
