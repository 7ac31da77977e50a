import { sql } from 'kysely';
import { extendSchema, INTEGER, TEXT } from '../../schema.js';

const LIMIT_MS = sql.lit(960 * 60_000);

const newColumns = {
  // A session whose sign-in named no phone is a phone of its own, known by its tokenHash.
  sessions: { phoneId: TEXT, pushToken: TEXT },
  // What ended it, its last duty phone, and the time of its last tap.
  presenceSessions: { endedBy: TEXT, dutyPhoneId: TEXT, dutyClaimedAt: INTEGER },
};

const newIndexes = [['presenceByStart', 'presenceSessions', ['startedAt', 'id']]];

const droppedColumns = {
  couriers: ['dutyHeardAt', 'dutySignedOutAt', 'presenceRenewedAt', 'pushTokenOwner'],
  presenceSessions: ['renewedAt'],
};

/** Where no live session has the duty, the newest one since gets it, as its next position would have done. */
async function nameDutyPhones(db) {
  await sql`update sessions set "phoneId" = "tokenHash", "pushToken" = (
      select "pushToken" from couriers where id = sessions."courierId" and "pushTokenOwner" = sessions."tokenHash"
    )`.execute(db);
  await sql`update couriers set "dutyPhoneId" = coalesce((
      select "phoneId" from sessions
      where "courierId" = couriers.id and "endedAt" is null and "createdAt" >= coalesce("dutyHeardAt", 0)
      order by "expiresAt" desc limit 1
    ), "dutyPhoneId")
    where not exists (select 1 from sessions where "tokenHash" = "dutyPhoneId" and "endedAt" is null)`.execute(
    db,
  );
  await sql`update couriers set
    "dutyClaimedAt" = coalesce("dutyClaimedAt", "presenceRenewedAt", "presenceStartedAt"),
    "pushToken" = (select "pushToken" from sessions where "tokenHash" = "dutyPhoneId")`.execute(db);
}

/** A sign-out used to wait for the last active order. */
async function endWaitingSignOuts(db) {
  const isWaiting = sql`"dutySignedOutAt" < "presenceStartedAt" + ${LIMIT_MS}`;
  await sql`insert into "presenceSessions" (id, "courierId", "startedAt", "endedAt", "endedBy")
    select "presenceId", id, "presenceStartedAt", "dutySignedOutAt", 'sign_out' from couriers
    where ${isWaiting}`.execute(db);
  await sql`update couriers set "presenceId" = null, "presenceStartedAt" = null where ${isWaiting}`.execute(
    db,
  );
}

/** The first two formats kept a position off duty. */
const forgetPositionsOffDuty = (db) =>
  sql`update couriers set lat = null, lon = null, "positionAt" = 0, "fixLat" = null, "fixLon" = null, "fixAt" = null
    where "presenceId" is null and not exists (
      select 1 from orders where "courierId" = couriers.id and "endedAt" is null and "acceptedAt" is not null
    )`.execute(db);

async function dropUnused({ schema }) {
  await schema.dropTable('formerDutyPhones').execute();
  await schema.dropIndex('finishingCouriers').execute();
  for (const [table, columns] of Object.entries(droppedColumns)) {
    for (const column of columns) await schema.alterTable(table).dropColumn(column).execute();
  }
}

export async function up(db) {
  await extendSchema(db, { newTables: {}, newColumns, newIndexes });
  await db.schema.alterTable('couriers').renameColumn('dutyTokenHash', 'dutyPhoneId').execute();
  await sql`update "presenceSessions" set "endedBy" = 'limit' where "endedAt" - "startedAt" >= ${LIMIT_MS}`.execute(
    db,
  );
  await nameDutyPhones(db);
  await endWaitingSignOuts(db);
  await forgetPositionsOffDuty(db);
  await dropUnused(db);
}
