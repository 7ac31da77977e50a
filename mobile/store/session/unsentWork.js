import { isStep } from '../state/outbox.js';
import { openRecords } from '../storage/records.js';
import { sendableSignOuts } from './unsentSignOuts.js';

async function countUnsent(records) {
  const counts = { steps: 0, reportChanges: 0 };
  await records.relist('entry/');
  for (const id of records.idsOf('entry')) {
    const entry = await records.get('entry', id);
    const isUndone = entry?.undoId && (await records.get('undone', entry.undoId));
    if (entry && !isUndone) counts[isStep(entry) ? 'steps' : 'reportChanges'] += 1;
  }
  return counts;
}

function whatItNeeds(courier, isSendable) {
  if (courier?.active === false) return 'dispatch';
  return isSendable ? 'network' : 'signIn';
}

/** For the sign-in screen: `{courierId, name, counts, needs}` for each courier whose outbox isn't empty. */
export const readUnsentWork = () => async (dispatch, _getState, runtime) => {
  const { storage } = runtime.services;
  const names = await openRecords(storage, 'courier').namesOnDisk('');
  const courierIds = new Set(names.map((name) => name.split('/')[0]));

  const work = [];
  for (const courierId of courierIds) {
    const records = openRecords(storage, `courier/${courierId}`);
    const counts = await countUnsent(records);
    if (counts.steps + counts.reportChanges === 0) continue;
    const profile = await records.get('profile', 'me');
    const isSendable = dispatch(sendableSignOuts()).some((signOut) => signOut.courierId === courierId);
    const needs = whatItNeeds(profile?.courier, isSendable);
    work.push({ courierId, name: profile?.courier.displayName, counts, needs });
  }
  return work;
};
