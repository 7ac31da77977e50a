import { useEffect, useState } from 'react';
import { assessOnce, useTripForOffers } from './useAssessment';

/** So few offers are judged while the list is drawn. A hundred would hold up a tap or a scroll. */
const MOST_AT_ONCE = 10;
const SLICE_MS = 8;

/** Judges the offers a slice of time at a go, and then calls `onDone`. Returns the function that stops it. */
function judgeInSlices(offers, trip, onDone) {
  const waiting = [...offers];
  let timer = setTimeout(judgeSlice);

  function judgeSlice() {
    const endAt = performance.now() + SLICE_MS;
    while (waiting.length > 0 && performance.now() < endAt) assessOnce(waiting.pop(), trip);
    if (waiting.length > 0) timer = setTimeout(judgeSlice);
    else onDone();
  }
  return () => clearTimeout(timer);
}

/** The newest pair that needs little judging. It is `judged` itself if there is none. */
function newestCheapPair(offers, trip, judged) {
  // With nothing to show meanwhile, the list would say that it is empty.
  if (judged.offers.length === 0 || offers.length <= MOST_AT_ONCE) return { offers, trip };
  if (offers === judged.offers) return judged;
  // A few arrivals don't wait for the whole list to catch up with the trip, or they would all be drawn at once.
  const arrivals = offers.filter((offer) => !judged.offers.includes(offer));
  return arrivals.length <= MOST_AT_ONCE ? { offers, trip: judged.trip } : judged;
}

/**
 * `{offers, trip}`: the newest pair that is ready to be sorted. Every fix changes the trip, and a long list then
 * follows a moment later. A covered list keeps its trip, so that taps on other screens judge nothing.
 */
export function useJudgedOffers(offers, { covered }) {
  const latestTrip = useTripForOffers();
  const [judged, setJudged] = useState({ offers, trip: latestTrip });
  const trip = covered ? judged.trip : latestTrip;
  const isBehind = judged.offers !== offers || judged.trip !== trip;
  const pair = isBehind ? newestCheapPair(offers, trip, judged) : judged;
  if (pair !== judged) setJudged(pair);

  useEffect(() => {
    if (!isBehind) return undefined;
    return judgeInSlices(offers, trip, () => setJudged({ offers, trip }));
  }, [isBehind, offers, trip]);

  return judged;
}
