import { extendSchema, INTEGER, TEXT } from '../../schema.js';

const newColumns = {
  // When the duty phone's last report or tap was received.
  couriers: { heardAt: INTEGER },
  // See rules/doors.js.
  orders: { door: TEXT, doorAt: INTEGER, triedAt: INTEGER, firstTriedAt: INTEGER },
  // Set on a door's tap.
  statusEvents: { door: TEXT },
};

export async function up(db) {
  await extendSchema(db, { newTables: {}, newColumns, newIndexes: [] });
}
