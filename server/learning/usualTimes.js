import { setImmediate as letOthersRun } from 'node:timers/promises';
import { mean, rollups } from 'd3-array';
import { DEFAULT_PACE, rideSeconds } from '../../rules/index.js';
import { SECOND } from '../common/index.js';

// Times vary by multiples, so an "error" here is the logarithm of a time's ratio to its forecast.

/** How many samples it takes to move a figure halfway from the one above it: a default, or the fleet's. */
export const HALFWAY = { fleet: 10, courier: 8, venue: 3 };
const EXPONENTS = { least: 0.2, most: 1.2 };
/** A stop of no length has no logarithm. */
const SHORTEST_STOP_SECONDS = 10;

/** How far `count` samples are believed, from 0 to 1. */
export const trust = (count, halfway) => count / (count + halfway);
export const rounded = (number) => Number(number.toPrecision(4));

export const ridesIn = (deliveries) => deliveries.filter(({ rideMeters }) => rideMeters > 0);
export const waitsIn = (deliveries) => deliveries.filter(({ waitMs }) => waitMs !== null);

export const rideError = (ride, pace) => Math.log(ride.rideMs / SECOND / rideSeconds(ride.rideMeters, pace));
export const stopError = (ms, seconds) => Math.log(Math.max(ms / SECOND, SHORTEST_STOP_SECONDS) / seconds);

/** The mean of the middle half: as safe from wild taps as a median, and steadier on few samples. */
function middle(values) {
  const cut = Math.floor((values.length + 1) / 4);
  const sorted = Float64Array.from(values).sort();
  return mean(sorted.subarray(cut, values.length - cut)) ?? 0;
}

/** What to multiply a forecast by, given its errors. With few of them it stays near 1. */
const correction = (errors, halfway) => Math.exp(middle(errors) * trust(errors.length, halfway));

const logKm = ({ rideMeters }) => Math.log(rideMeters / 1000);

/** From the line through the shortest and the longest third of the rides. Rides of one length give 1. */
function fitExponent(rides) {
  const byLength = rides.toSorted((a, b) => a.rideMeters - b.rideMeters);
  const third = Math.floor(rides.length / 3);
  const shortest = byLength.slice(0, third);
  const longest = byLength.slice(rides.length - third);
  const riseIn = (valueOf) => middle(longest.map(valueOf)) - middle(shortest.map(valueOf));

  const riseInLength = riseIn(logKm);
  if (riseInLength === 0) return 1;
  const slope = riseIn((ride) => rideError(ride, DEFAULT_PACE)) / riseInLength;
  const exponent = 1 + slope * trust(rides.length * riseInLength ** 2, HALFWAY.fleet);
  return Math.min(Math.max(exponent, EXPONENTS.least), EXPONENTS.most);
}

function fitRideCurve(rides) {
  const exponent = fitExponent(rides);
  // The curve of this shape that gives the typical ride its default time.
  const kmSeconds = DEFAULT_PACE.kmSeconds * Math.exp((1 - exponent) * middle(rides.map(logKm)));
  const errors = rides.map((ride) => rideError(ride, { kmSeconds, exponent }));
  return { kmSeconds: rounded(kmSeconds * correction(errors, HALFWAY.fleet)), exponent: rounded(exponent) };
}

function fitStopSeconds(deliveries, column, defaultSeconds) {
  const times = deliveries.map((delivery) => delivery[column]).filter((ms) => ms !== null);
  const errors = times.map((ms) => stopError(ms, defaultSeconds));
  return Math.round(defaultSeconds * correction(errors, HALFWAY.fleet));
}

/** Each courier's rides as a multiple of the fleet's, by id. */
export function fitCouriers(deliveries, fleet) {
  const errorOf = (ride) => rideError(ride, fleet);
  const factorOf = (rides) => rounded(correction(rides.map(errorOf), HALFWAY.courier));
  return Object.fromEntries(rollups(ridesIn(deliveries), factorOf, (ride) => ride.courierId));
}

/** Each venue's wait as a multiple of the fleet's, by id. */
function fitVenues(deliveries, fleet) {
  const errorOf = ({ waitMs }) => stopError(waitMs, fleet.waitSeconds);
  const factorOf = (waits) => rounded(correction(waits.map(errorOf), HALFWAY.venue));
  return Object.fromEntries(rollups(waitsIn(deliveries), factorOf, (wait) => wait.venueId));
}

/** Gives `{fleet, couriers, venues}`. It pauses between its parts, since a large fleet's would hold requests up. */
export async function fitUsualTimes(deliveries) {
  const curve = fitRideCurve(ridesIn(deliveries));
  await letOthersRun();
  const fleet = {
    ...curve,
    waitSeconds: fitStopSeconds(deliveries, 'waitMs', DEFAULT_PACE.waitSeconds),
    handoverSeconds: fitStopSeconds(deliveries, 'handoverMs', DEFAULT_PACE.handoverSeconds),
  };
  await letOthersRun();
  const couriers = fitCouriers(deliveries, fleet);
  await letOthersRun();
  const venues = fitVenues(deliveries, fleet);
  await letOthersRun();
  return { fleet, couriers, venues };
}
