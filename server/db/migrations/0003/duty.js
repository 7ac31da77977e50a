import { sql } from 'kysely';
import { extendSchema, INTEGER, required, TEXT } from '../../schema.js';

const newColumns = {
  couriers: {
    // The duty phone's session, when it last claimed the duty, and the time of its newest tap or position.
    dutyTokenHash: TEXT,
    dutyClaimedAt: INTEGER,
    dutyHeardAt: INTEGER,
    // Set while the duty phone's sign-out waits for the last active order to end.
    dutySignedOutAt: INTEGER,
    // The next stop as the duty phone last reported it, and the course that the server keeps.
    nextOrderId: TEXT,
    nextOrderAt: INTEGER,
    courseJson: TEXT,
  },
  sessions: { endedBecause: TEXT },
};

const newTables = {
  formerDutyPhones: {
    courierId: required(TEXT),
    tokenHash: TEXT,
    heardAt: required(INTEGER),
    replacedAt: required(INTEGER),
  },
};

const IS_FINISHING = sql`"dutySignedOutAt" is not null or ("presenceId" is null and lat is not null)`;

const newIndexes = [
  ['formerDutyPhonesByCourier', 'formerDutyPhones', ['courierId', 'replacedAt']],
  ['finishingCouriers', 'couriers', ['id'], IS_FINISHING],
];

export async function up(db) {
  await extendSchema(db, { newTables, newColumns, newIndexes });
  // Format 1 kept neither when a session began nor which one set the push token.
  await sql`update sessions set "createdAt" = 0 where "createdAt" is null`.execute(db);
  await sql`update couriers set "pushTokenOwner" = (
      select "tokenHash" from sessions where "courierId" = couriers.id order by "expiresAt" desc limit 1
    ) where "pushToken" is not null and "pushTokenOwner" is null`.execute(db);
}
