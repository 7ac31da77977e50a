import { randomUUID } from 'node:crypto';
import { endSessions } from '../accounts/sessions.js';
import { conflict } from '../common/errors.js';
import { findCourierByLogin, lockCourier, loginKey, toCourier } from '../couriers/couriers.js';
import { orNotFound, readPage, updateRow } from '../db/rows.js';
import { selectOrdersInHand } from '../orders/queries.js';
import { closePresence } from '../presence/presence.js';

/** The columns for whichever of a courier's fields are given. */
const toColumns = async ({ passwords }, { password, active, ...fields }) => ({
  ...fields,
  ...(fields.login && { loginKey: loginKey(fields.login) }),
  ...(password && { passwordHash: await passwords.hash(password) }),
  ...(active !== undefined && { active: Number(active) }),
});

async function checkLoginIsFree(db, login, ownId) {
  const owner = await findCourierByLogin(db, login);
  if (owner && owner.id !== ownId) throw conflict('duplicate', { message: 'login: is already in use' });
}

export async function createCourier(service, fields) {
  const { db, clock } = service;
  await checkLoginIsFree(db, fields.login);
  const columns = await toColumns(service, { active: true, ...fields });
  const courier = { ...columns, id: randomUUID(), pushToken: null, positionAt: 0, createdAt: clock.now() };
  await db.insertInto('couriers').values(courier).execute();
  return toCourier(courier);
}

/** The reply lists the orders that the courier still holds, which dispatch must deal with after a deactivation. */
export async function updateCourier(service, id, fields) {
  const columns = await toColumns(service, fields);
  return service.transact(async (tx) => {
    const before = orNotFound(await lockCourier(tx, id), 'courier');
    if (fields.login) await checkLoginIsFree(tx.db, fields.login, id);
    if (fields.active === false || fields.password) await endSessions(tx, before);
    // Even an order in hand doesn't keep a deactivated courier's presence on.
    if (fields.active === false) await closePresence(tx, await lockCourier(tx, id));
    const courier = await updateRow(tx.db, 'couriers', id, { active: before.active, ...columns });
    const held = await selectOrdersInHand(tx.db, id).execute();
    return { ...toCourier(courier), heldOrderIds: held.map((order) => order.id) };
  });
}

export const signOutEverywhere = (service, id) =>
  service.transact(async (tx) => endSessions(tx, orNotFound(await lockCourier(tx, id), 'courier')));

export const listCouriers = async ({ db }, page) => (await readPage(db, 'couriers', page)).map(toCourier);
