import * as duty from './0003/duty.js';
import * as learning from './0003/learning.js';
import * as orders from './0003/orders.js';

export async function up(db) {
  await orders.up(db);
  await duty.up(db);
  await learning.up(db);
}
