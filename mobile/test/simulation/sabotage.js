// Module hooks that take one safeguard out of the code as Node loads it, to show that the simulation notices.
import { register } from 'node:module';
import { isMainThread } from 'node:worker_threads';

const SABOTAGES = {
  idCheck: ['/server/orders/steps.js', /const first = (?=rows)/, '$&false && '],
  writeBeforeAdvance: ['/store/outbox/taps.js', /await writeEntry\(/, 'dispatch(entriesQueued([entry])); $&'],
  undoMark: ['/store/outbox/undo.js', /await account\.records\.get\('undone'/, 'false && $&'],
  reportTimes: ['/store/outbox/entries.js', /(changeId: id.*), at \}/g, '$1 }'],
  oneSignIn: ['/store/session/signIn.js', /if \(runtime\.account\) return null;/, ''],
  closeFirst: ['/store/session/signIn.js', /await runtime\.closing;/, ''],
  entriesBeforeCopy: ['/store/storage/orderCopies.js', / of entries\)/, ' of [])'],
  wholeTap: ['/store/state/orderSelectors.js', /stepCount === latest\.length/, 'true'],
  removedElsewhere: ['/store/storage/orderCopies.js', /await wasRemovedElsewhere/, 'false && $&'],
  passOnSignOut: ['/store/session/unsentSignOuts.js', /signedOutAt: unsent.signOut.at, /, ''],
  queueOnceStored: ['/store/session/unsentSignOuts.js', /dispatch\(queueSignOut/, 'runtime.account && $&'],
  passOnFirst: ['/store/session/signIn.js', /await dispatch\(passOnSignOut\(credentials\)\)/, 'null'],
};

if (isMainThread) register(import.meta.url);

export async function load(url, context, nextLoad) {
  const [file, safeguard, replacement] = SABOTAGES[process.env.SABOTAGE];
  const loaded = await nextLoad(url, context);
  if (!url.endsWith(file)) return loaded;
  const source = String(loaded.source);
  if (source.search(safeguard) < 0) throw new Error(`${file} no longer contains ${safeguard}`);
  return { ...loaded, source: source.replace(safeguard, replacement) };
}
