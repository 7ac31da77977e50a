import { groups, mean, median, quantile, union } from 'd3-array';
import { DEFAULT_PACE } from '../../rules/index.js';
import {
  fitCouriers,
  fitUsualTimes,
  HALFWAY,
  rideError,
  ridesIn,
  rounded,
  stopError,
  trust,
  waitsIn,
} from './usualTimes.js';

/** The newest share of the deliveries, on which forecasts from the rest are tried to find how far out they are. */
const TRIAL_SHARE = 0.25;
/** With fewer, nothing says whose taps are the unusual ones. */
const FEWEST_COURIERS_TO_COMPARE = 3;
/** However steady the others are, forecasts that are a fifth out are nothing unusual. */
const LEAST_USUAL_MISS = 0.2;

/**
 * Learns `{fleet, couriers, venues, erraticCouriers}` from deliveries' times, oldest first. With none to learn
 * from it is `{}`.
 */
export async function fitFigures(deliveries) {
  const timed = deliveries.filter(hasAnyTime);
  if (timed.length === 0) return {};

  const { steady, erraticCouriers } = await leaveOutErraticTimes(timed);
  const { fleet, venues } = await fitUsualTimes(steady);
  const spreads = await fitSpreads(steady);
  // An erratic courier's own guests are still best served by that courier's own rides.
  const couriers = fitCouriers(timed, fleet);
  return { fleet: { ...fleet, ...spreads }, couriers, venues, erraticCouriers };
}

/** A courier's own `pace` for the estimator, or with no id the fleet's. */
export function paceIn({ fleet, couriers }, courierId) {
  if (!fleet) return {};
  return { ...fleet, kmSeconds: rounded(fleet.kmSeconds * (couriers[courierId] ?? 1)) };
}

/** A venue's usual wait, in seconds. */
export function waitIn({ fleet = DEFAULT_PACE, venues = {} }, venueId) {
  return Math.round(fleet.waitSeconds * (venues[venueId] ?? 1));
}

function hasAnyTime({ rideMs, waitMs, handoverMs }) {
  return rideMs !== null || waitMs !== null || handoverMs !== null;
}

const rideErrorBy = (figures) => (ride) => rideError(ride, paceIn(figures, ride.courierId));
const waitErrorBy = (figures) => (wait) => stopError(wait.waitMs, waitIn(figures, wait.venueId));

/** Some habits show in no position, such as tapping "Picked up" on arrival. They show beside other couriers. */
async function leaveOutErraticTimes(deliveries) {
  const figures = await fitUsualTimes(deliveries);
  const byWaits = findErraticCouriers(waitsIn(deliveries), waitErrorBy(figures));
  const byRides = findErraticCouriers(ridesIn(deliveries), (ride) => rideError(ride, figures.fleet));

  // A wait that was tapped away is hidden in the ride, so both go. An odd ride says nothing of the wait.
  const steady = deliveries
    .filter(({ courierId }) => !byWaits.has(courierId))
    .map((each) => (byRides.has(each.courierId) ? { ...each, rideMeters: null, rideMs: null } : each));
  return { steady, erraticCouriers: [...union(byWaits, byRides)] };
}

/** The ids of those whose times miss their forecasts by far more than the median courier's do. */
function findErraticCouriers(samples, errorOf) {
  const couriers = groups(samples, (sample) => sample.courierId).map(([id, own]) => ({
    id,
    miss: mean(own, (sample) => Math.abs(errorOf(sample))),
    // A few samples can be far out by luck alone.
    allowedMultiple: 1.5 + 2 / Math.sqrt(own.length),
  }));
  if (couriers.length < FEWEST_COURIERS_TO_COMPARE) return new Set();

  const medianMiss = median(couriers, ({ miss }) => miss);
  const usualMiss = Math.max(medianMiss, LEAST_USUAL_MISS);
  const erratic = couriers.filter(({ miss, allowedMultiple }) => miss > usualMiss * allowedMultiple);
  return new Set(erratic.map(({ id }) => id));
}

async function fitSpreads(deliveries) {
  const split = Math.ceil(deliveries.length * (1 - TRIAL_SHARE));
  const earlierFigures = await fitUsualTimes(deliveries.slice(0, split));
  const trial = deliveries.slice(split);
  const rideErrors = ridesIn(trial).map(rideErrorBy(earlierFigures));
  const waitErrors = waitsIn(trial).map(waitErrorBy(earlierFigures));
  return {
    rideSpread: spreadIn(rideErrors, DEFAULT_PACE.rideSpread),
    waitSpread: spreadIn(waitErrors, DEFAULT_PACE.waitSpread),
    learnedShare: rounded(trust(rideErrors.length, HALFWAY.fleet)),
  };
}

/** The multiples of a forecast that hold four outcomes in five. They always hold the forecast itself. */
function spreadIn(errors, [defaultLow, defaultHigh]) {
  const weight = trust(errors.length, HALFWAY.fleet);
  function multipleAt(share, byDefault) {
    const found = Math.exp(quantile(errors, share) ?? 0);
    return rounded(found ** weight * byDefault ** (1 - weight));
  }
  return [Math.min(multipleAt(0.1, defaultLow), 0.95), Math.max(multipleAt(0.9, defaultHigh), 1.05)];
}
