import { bisector, range, sum } from 'd3-array';
import { HOUR, MINUTE } from '../common/index.js';
import { HALFWAY, trust } from './usualTimes.js';

// An outcome is one way that an offer may go:
//
//   reachMs     from its opening until a courier is at the counter
//   waitFactor  the wait there once it is ready, as a multiple of the venue's usual one
//   rideFactor  the ride to the guest, as a multiple of the usual one
//   detourMs    time spent on other orders on the way

const OUTCOME_COUNT = 100;
const NEIGHBOURS_SHARE = 0.05;
const HALF_LIFE_MS = 30 * MINUTE;
/** What an old offer still counts for beside a new one, so that a morning starts from the days before. */
const LEAST_WEIGHT = 0.01;
/** An order that took longer than this was more likely forgotten than slow. */
const MOST = { reachMs: HOUR, waitFactor: 10, detourMs: HOUR };

/** Before anything is learned, these count for as much as this many new offers. */
const DEFAULTS_WEIGHT = 5;
const DEFAULTS = [
  { reachMinutes: 2, waitFactor: 0.5, rideFactor: 0.8 },
  { reachMinutes: 5, waitFactor: 0.8, rideFactor: 0.9 },
  { reachMinutes: 7, waitFactor: 1, rideFactor: 1 },
  { reachMinutes: 10, waitFactor: 1.3, rideFactor: 1.1 },
  { reachMinutes: 15, waitFactor: 1.8, rideFactor: 1.25 },
];

/**
 * A hundred equally likely outcomes for an offer made now, the soonest reached first.
 *
 * Each of the recent `offers` is `{ageMs, isReached, reachMs, delivery}`. If it isn't reached, `reachMs` is how
 * long it has gone without. `delivery` has an outcome's other fields, and is null short of the guest's door.
 */
export function likelyOutcomes(offers) {
  const samples = [...offers.map(toSample), ...defaultSamples(offers)];
  samples.sort((a, b) => a.reachMs - b.reachMs);
  const finished = samples.filter(({ delivery }) => delivery !== null);
  const curve = reachCurve(samples);

  return range(OUTCOME_COUNT).map((index) => {
    const share = (index + 0.5) / OUTCOME_COUNT;
    const reachMs = timeToReach(share, curve, samples.at(-1).reachMs);
    // A courier who comes late waits and stacks differently, so the rest is from a similar offer.
    const similar = reachedAsSoon(finished, reachMs);
    return { reachMs, ...similar[index % similar.length].delivery };
  });
}

/** The time within which that share of offers is reached. */
function timeToReach(share, curve, longestSeenMs) {
  const point = curve.find(({ shareReached }) => shareReached >= share);
  if (point) return point.reachMs;

  // Offers have waited longer than any that was reached. They are given up to as long again.
  const { shareReached } = curve.at(-1);
  const beyond = (share - shareReached) / (1 - shareReached);
  return Math.min(longestSeenMs * (1 + beyond), MOST.reachMs);
}

const byReach = bisector((sample) => sample.reachMs);

/** The samples whose time is nearest to `reachMs`, with their neighbours on both sides. */
function reachedAsSoon(sortedSamples, reachMs) {
  const nearestMs = sortedSamples[byReach.center(sortedSamples, reachMs)].reachMs;
  const neighbours = Math.floor(sortedSamples.length * NEIGHBOURS_SHARE);
  const first = byReach.left(sortedSamples, nearestMs) - neighbours;
  const end = byReach.right(sortedSamples, nearestMs) + neighbours;
  return sortedSamples.slice(Math.max(0, first), end);
}

function toSample({ ageMs, isReached, reachMs, delivery }) {
  return {
    weight: Math.max(0.5 ** (ageMs / HALF_LIFE_MS), LEAST_WEIGHT),
    isReached,
    reachMs: Math.min(reachMs, MOST.reachMs),
    delivery: delivery && {
      waitFactor: Math.min(delivery.waitFactor, MOST.waitFactor),
      rideFactor: delivery.rideFactor,
      detourMs: Math.min(delivery.detourMs, MOST.detourMs),
    },
  };
}

function defaultSamples(offers) {
  const reachedCount = offers.filter(({ isReached }) => isReached).length;
  const weightOfAll = DEFAULTS_WEIGHT * (1 - trust(reachedCount, HALFWAY.fleet)) ** 2;
  return DEFAULTS.map(({ reachMinutes, waitFactor, rideFactor }) => ({
    weight: weightOfAll / DEFAULTS.length,
    isReached: true,
    reachMs: reachMinutes * MINUTE,
    delivery: { waitFactor, rideFactor, detourMs: 0 },
  }));
}

/**
 * The share of offers that are reached within each time, by Kaplan and Meier's method. It counts offers that are
 * still waiting, which are the first sign of a shortage of couriers.
 */
function reachCurve(sortedSamples) {
  const curve = [];
  let weightWaiting = sum(sortedSamples, (sample) => sample.weight);
  let shareUnreached = 1;
  for (const { weight, isReached, reachMs } of sortedSamples) {
    if (isReached) {
      shareUnreached *= 1 - weight / weightWaiting;
      curve.push({ reachMs, shareReached: 1 - shareUnreached });
    }
    weightWaiting -= weight;
  }
  return curve;
}
