import * as alarms from './0004/alarms.js';
import * as doors from './0004/doors.js';
import * as duty from './0004/duty.js';

export async function up(db) {
  await doors.up(db);
  await duty.up(db);
  await alarms.up(db);
}
