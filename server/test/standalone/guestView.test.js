import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE, nextView } from '../../tracking/page/view.js';

const PROMISE = 30;
const iso = (minutes) => (minutes === null ? null : new Date(minutes * MINUTE).toISOString());

/** A carried order that is expected at minute `eta`, in a narrow window. */
const expected = (eta, fields) => ({
  status: 'picked_up',
  situation: null,
  etaAt: iso(eta),
  etaFrom: iso(eta && eta - 1),
  etaTo: iso(eta && eta + 1),
  promisedAt: iso(PROMISE),
  late: eta > PROMISE,
  history: [],
  ...fields,
});

/** The views of a page that gets these trackings, one after another. */
function viewsOf(trackings, now = 10) {
  const views = [];
  for (const tracking of trackings) views.push(nextView(views.at(-1), tracking, now));
  return views;
}

const warningsOf = (...story) => viewsOf(...story).map(({ isLate }) => isLate);

test('an estimate that wobbles around the promise neither brings the warning nor ends it', () => {
  const wobble = [30.8, 29.2, 30.8, 29.2].map((eta) => expected(eta));
  assert.deepEqual(warningsOf(wobble), [false, false, false, false]);
  assert.deepEqual(warningsOf([expected(32), ...wobble, expected(28)]), [
    true,
    true,
    true,
    true,
    true,
    false,
  ]);
});

test('while the warning is held, the time shown is not before the promise', () => {
  assert.deepEqual(viewsOf([expected(32), expected(29.2)])[1].arrival, { from: PROMISE, to: PROMISE });
});

test('the warning comes at once when the promise passes, and stays while there is no time', () => {
  assert.deepEqual(warningsOf([expected(30.6)], 30.1), [true]);
  const stranded = expected(null, { status: 'available', situation: 'no_courier_yet' });
  assert.deepEqual(warningsOf([stranded, expected(35), stranded]), [false, true, true]);
  // The page's clock passes the promise before the server has said so.
  assert.deepEqual(warningsOf([expected(35), stranded], 30.1), [true, true]);
});

test('the warning ends with a new promise or none, a quicker kitchen, or the arrival', () => {
  const endings = [
    expected(32, { promisedAt: iso(32.5), late: false }),
    expected(null, { promisedAt: null }),
    expected(32, { status: 'available', situation: 'being_prepared', late: false }),
    expected(32, { status: 'at_guest', history: [{ status: 'at_guest' }] }),
  ];
  for (const ending of endings) assert.deepEqual(warningsOf([expected(32), ending]), [true, false]);
});

test('the promise is shown as the minute at which the first window ended', () => {
  for (const end of [30.2, 30.7]) {
    const [view] = viewsOf([expected(25, { etaFrom: iso(20), etaTo: iso(end), promisedAt: iso(end) })]);
    assert.equal(view.promise, view.arrival.to);
  }
});

test("a courier is coming back only if they have been to the guest's own door", () => {
  const returning = { status: 'at_guest', situation: 'coming_back' };
  const views = viewsOf([
    expected(20, returning),
    expected(20, { ...returning, history: [{ status: 'at_guest' }] }),
  ]);
  assert.deepEqual(
    views.map(({ state }) => state),
    ['picked_up', 'coming_back'],
  );
});
