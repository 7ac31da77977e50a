import { randomUUID } from 'node:crypto';
import { isActive } from '../../rules/index.js';
import { endAllSessions } from '../accounts/sessions.js';
import { conflict, toIso } from '../common/index.js';
import { findCourierByLogin, lockCourier, loginKey, toCourier } from '../couriers/couriers.js';
import { readOrdersInHandOf } from '../couriers/ordersInHand.js';
import { openPresenceOf, toPresenceSession } from '../couriers/presencePeriods.js';
import { orNotFound, readPage, updateRow } from '../db/rows.js';

/** The columns for whichever of a courier's fields are given. */
const toColumns = async ({ passwords }, { password, active, ...fields }) => ({
  ...fields,
  ...(fields.login && { loginKey: loginKey(fields.login) }),
  ...(password && { passwordHash: await passwords.hash(password) }),
  ...(active !== undefined && { active: Number(active) }),
});

/** Couriers as dispatch sees them: who is on duty, where, and with which assigned and active orders. */
async function describeCouriers({ db, clock }, couriers) {
  const ordersByCourier = await readOrdersInHandOf(db, couriers);
  const now = clock.now();
  return couriers.map((courier) => {
    const held = ordersByCourier.get(courier.id) ?? [];
    const presence = openPresenceOf(courier, now);
    const { lat, lon, positionAt } = courier;
    const onDuty = presence || held.some(({ status }) => isActive(status));
    return {
      ...toCourier(courier),
      presence: presence && toPresenceSession(presence, now),
      position: onDuty && lat !== null ? { lat, lon, at: toIso(positionAt) } : null,
      heldOrderIds: held.map(({ id }) => id),
    };
  });
}

async function checkLoginIsFree(db, login, ownId) {
  const owner = await findCourierByLogin(db, login);
  if (owner && owner.id !== ownId) throw conflict('duplicate', { message: 'login: is already in use' });
}

export async function createCourier(service, fields) {
  const { db, clock } = service;
  await checkLoginIsFree(db, fields.login);
  const columns = await toColumns(service, { ...fields, active: fields.active ?? true });
  const courier = { ...columns, id: randomUUID(), pushToken: null, positionAt: 0, createdAt: clock.now() };
  await db.insertInto('couriers').values(courier).execute();
  return toCourier(courier);
}

/** The reply lists the orders that the courier still holds, which dispatch must deal with after a deactivation. */
export async function updateCourier(service, id, fields) {
  const columns = await toColumns(service, fields);
  return service.transactFor(id, async (tx) => {
    const before = orNotFound(await lockCourier(tx, id), 'courier');
    if (fields.login) await checkLoginIsFree(tx.db, fields.login, id);
    if (fields.password) await endAllSessions(tx, before, 'password_changed');
    else if (fields.active === false) await endAllSessions(tx, before);
    const courier = await updateRow(tx.db, 'couriers', id, { active: before.active, ...columns });
    const [described] = await describeCouriers(tx, [courier]);
    return described;
  });
}

export const signOutEverywhere = (service, id) =>
  service.transactFor(id, async (tx) => endAllSessions(tx, orNotFound(await lockCourier(tx, id), 'courier')));

export const listCouriers = async (service, page) =>
  describeCouriers(service, await readPage(service.db, 'couriers', page));
