// What the page shows for each tracking. An estimate wobbles with every position, so the page changes its mind
// only when the estimate has clearly moved. Times here are minutes since the epoch.

export const MINUTE = 60_000;
/** NaN for a time that is null. */
export const minutesOf = (time) => Date.parse(time) / MINUTE;

const hasVisitedDoor = ({ history }) => history.some(({ status }) => status === 'at_guest');
const slackOf = ({ etaFrom, etaTo }) => 1 + (minutesOf(etaTo) - minutesOf(etaFrom)) / 20;

/** The key of the page's words. A courier who has only been to a wrong door is simply on the way. */
function stateOf(tracking) {
  if (tracking.situation === 'coming_back' && !hasVisitedDoor(tracking)) return 'picked_up';
  if (tracking.situation === 'no_news' && tracking.courierLeft) return 'no_news_since_leaving';
  return tracking.situation ?? tracking.status;
}

function isAwaited(tracking) {
  if (tracking.status === 'at_guest')
    return tracking.situation === 'coming_back' || !hasVisitedDoor(tracking);
  return tracking.status !== 'delivered' && tracking.status !== 'cancelled';
}

/** With no news there is nothing to rest a time on. */
const hasTime = (tracking) =>
  isAwaited(tracking) && tracking.etaAt !== null && tracking.situation !== 'no_news';

/** The warning comes once the estimate is clearly past the promise, and goes once it is clearly before it. */
function steadyLate(shown, tracking, now) {
  if (!isAwaited(tracking)) return false;
  // An arrival and a kitchen's time don't wobble.
  if (hasVisitedDoor(tracking) || tracking.situation === 'being_prepared') return tracking.late;

  const promise = minutesOf(tracking.promisedAt);
  const wasLate = Boolean(shown?.isLate) && shown.promisedAt === tracking.promisedAt;
  if (!hasTime(tracking) || now > promise) return wasLate || tracking.late;
  const minutesPast = minutesOf(tracking.etaAt) - promise;
  return wasLate ? minutesPast > -slackOf(tracking) : tracking.late && minutesPast > slackOf(tracking);
}

/** A time stays until the estimate has clearly left it, and a range until it is clearly narrow. */
function steadyArrival(shown, tracking, now) {
  const from = minutesOf(tracking.etaFrom);
  const to = minutesOf(tracking.etaTo);
  function steady(minute, shownMinute) {
    const isClose = Math.abs(minute - shownMinute) <= slackOf(tracking);
    return Math.max(isClose ? shownMinute : Math.round(minute), Math.floor(now));
  }

  const wasRange = shown?.from < shown?.to;
  const isWide = to - from > (wasRange ? 3 : 4);
  if (isWide) return { from: steady(from, shown?.from), to: steady(to, shown?.to) };
  const minute = steady(minutesOf(tracking.etaAt), wasRange ? undefined : shown?.to);
  return { from: minute, to: minute };
}

/** A page that says "Running late" shows no time that ends before the promise. */
function notBefore(minute, { from, to }) {
  const end = Math.max(to, minute);
  return { from: from === to ? end : from, to: end };
}

/**
 * The view that follows the one `shown`, if any. Its `arrival` is null or `{from, to}` in whole minutes, which are
 * equal once the window is narrow. `promise` is rounded as they are.
 */
export function nextView(shown, tracking, now) {
  const { promisedAt } = tracking;
  const promise = Math.round(minutesOf(promisedAt));
  const isLate = steadyLate(shown, tracking, now);
  const arrival = hasTime(tracking) ? steadyArrival(shown?.arrival, tracking, now) : null;
  return {
    state: stateOf(tracking),
    isLate,
    promisedAt,
    promise,
    arrival: arrival && isLate ? notBefore(promise, arrival) : arrival,
  };
}
