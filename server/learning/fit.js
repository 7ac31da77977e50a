import { setImmediate as letOthersRun } from 'node:timers/promises';
import { mean, quantile, rollups } from 'd3-array';
import { DEFAULT_PACE, rideSeconds } from '../../rules/index.js';
import { SECOND } from '../common/index.js';

// Times vary by multiples, so everything here is worked out on the logarithms of their ratios to a forecast.

/** How many samples it takes to move a figure halfway from the one above it: a default, or the fleet's. */
const HALFWAY = { fleet: 10, courier: 8, venue: 3 };
const EXPONENTS = { least: 0.2, most: 1.2 };
/** A stop of no length has no logarithm. */
const SHORTEST_STOP_SECONDS = 10;
/** The newest share of the deliveries, on which forecasts from the rest are tried to find how far out they are. */
const TRIAL_SHARE = 0.25;

const trust = (count, halfway) => count / (count + halfway);
const rounded = (number) => Number(number.toPrecision(4));

/** The mean of the middle half: as safe from wild taps as a median, and steadier on few samples. */
function middle(values) {
  const cut = Math.floor((values.length + 1) / 4);
  const sorted = Float64Array.from(values).sort();
  return mean(sorted.subarray(cut, values.length - cut)) ?? 0;
}

const pulled = (errors, halfway) => Math.exp(middle(errors) * trust(errors.length, halfway));

function factorsBy(samples, key, errorOf, halfway) {
  const factorOf = (own) => rounded(pulled(own.map(errorOf), halfway));
  return Object.fromEntries(rollups(samples, factorOf, (sample) => sample[key]));
}

const logKm = ({ rideMeters }) => Math.log(rideMeters / 1000);
const rideError = (ride, pace) => Math.log(ride.rideMs / SECOND / rideSeconds(ride.rideMeters, pace));
const stopError = (ms, seconds) => Math.log(Math.max(ms / SECOND, SHORTEST_STOP_SECONDS) / seconds);

/** The line through the shortest and the longest third of the rides. Rides of one length leave the slope alone. */
function fitCurve(rides) {
  const byLength = rides.toSorted((a, b) => a.rideMeters - b.rideMeters);
  const third = Math.floor(rides.length / 3);
  const gapIn = (value) =>
    middle(byLength.slice(rides.length - third).map(value)) - middle(byLength.slice(0, third).map(value));
  const span = gapIn(logKm);
  const slope =
    span && (gapIn((ride) => rideError(ride)) / span) * trust(rides.length * span ** 2, HALFWAY.fleet);
  const exponent = Math.min(Math.max(1 + slope, EXPONENTS.least), EXPONENTS.most);

  // The default turned about the typical ride, which is what the level is then pulled towards.
  const kmSeconds = DEFAULT_PACE.kmSeconds * Math.exp((1 - exponent) * middle(rides.map(logKm)));
  const errors = rides.map((ride) => rideError(ride, { kmSeconds, exponent }));
  return { kmSeconds: rounded(kmSeconds * pulled(errors, HALFWAY.fleet)), exponent: rounded(exponent) };
}

const ridesIn = (deliveries) => deliveries.filter(({ rideMeters }) => rideMeters > 0);
const having = (deliveries, time) => deliveries.filter((delivery) => delivery[time] !== null);

function usualSeconds(deliveries, time, byDefault) {
  const errors = having(deliveries, time).map((delivery) => stopError(delivery[time], byDefault));
  return Math.round(byDefault * pulled(errors, HALFWAY.fleet));
}

/** It pauses between its parts, since a large fleet's would hold requests up. */
async function fitUsualTimes(deliveries) {
  const rides = ridesIn(deliveries);
  const curve = fitCurve(rides);
  await letOthersRun();
  const couriers = factorsBy(rides, 'courierId', (ride) => rideError(ride, curve), HALFWAY.courier);
  await letOthersRun();
  const waitSeconds = usualSeconds(deliveries, 'waitMs', DEFAULT_PACE.waitSeconds);
  const handoverSeconds = usualSeconds(deliveries, 'handoverMs', DEFAULT_PACE.handoverSeconds);
  await letOthersRun();
  const waitError = ({ waitMs }) => stopError(waitMs, waitSeconds);
  const venues = factorsBy(having(deliveries, 'waitMs'), 'venueId', waitError, HALFWAY.venue);
  await letOthersRun();
  return { fleet: { ...curve, waitSeconds, handoverSeconds }, couriers, venues };
}

/** A courier's own `pace`, for the estimator. */
export const paceIn = ({ fleet, couriers }, courierId) =>
  fleet ? { ...fleet, kmSeconds: rounded(fleet.kmSeconds * (couriers[courierId] ?? 1)) } : {};

export const waitIn = ({ fleet = DEFAULT_PACE, venues }, venueId) =>
  Math.round(fleet.waitSeconds * (venues?.[venueId] ?? 1));

/** The multiples of a forecast that hold four outcomes in five. They always hold the forecast itself. */
function spreadIn(errors, byDefault) {
  const weight = trust(errors.length, HALFWAY.fleet);
  const [low, high] = [0.1, 0.9].map((share, end) =>
    rounded(Math.exp(weight * (quantile(errors, share) ?? 0)) * byDefault[end] ** (1 - weight)),
  );
  return [Math.min(low, 0.95), Math.max(high, 1.05)];
}

/** Learns `{fleet, couriers, venues}` from deliveries' times, oldest first. With none to learn from it is `{}`. */
export async function fitFigures(deliveries) {
  const usable = deliveries.filter(
    ({ rideMs, waitMs, handoverMs }) => (rideMs ?? waitMs ?? handoverMs) !== null,
  );
  if (usable.length === 0) return {};
  const split = Math.ceil(usable.length * (1 - TRIAL_SHARE));
  const [earlier, trial] = [await fitUsualTimes(usable.slice(0, split)), usable.slice(split)];
  const rideErrors = ridesIn(trial).map((ride) => rideError(ride, paceIn(earlier, ride.courierId)));
  const waitErrors = having(trial, 'waitMs').map(({ waitMs, venueId }) =>
    stopError(waitMs, waitIn(earlier, venueId)),
  );

  const figures = await fitUsualTimes(usable);
  Object.assign(figures.fleet, {
    rideSpread: spreadIn(rideErrors, DEFAULT_PACE.rideSpread),
    waitSpread: spreadIn(waitErrors, DEFAULT_PACE.waitSpread),
    learnedShare: rounded(trust(rideErrors.length, HALFWAY.fleet)),
  });
  return figures;
}
