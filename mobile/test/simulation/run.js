// Usage: node run.js [stories] [first seed]
import * as fc from 'fast-check';
import { startTestServer } from '../../../server/test/support/testServer.js';
import { anyStory } from './actions.js';
import { playStory } from './story.js';

const [stories = 10_000, firstSeed = 1] = process.argv.slice(2).map(Number);
const STORIES_PER_SERVER = 100;
const totals = { taps: 0, undos: 0, departures: 0 };

for (let done = 0; done < stories; done += STORIES_PER_SERVER) {
  const server = await startTestServer({ settings: { listCallsPerMinute: 1e9 } });
  const otherCourier = await server.createCourier();
  const property = fc.asyncProperty(anyStory, async (story) => {
    const { taps, undos, hasLeft } = await playStory(server, otherCourier, story);
    totals.taps += taps;
    totals.undos += undos;
    if (hasLeft) totals.departures += 1;
  });
  const endSeed = firstSeed + Math.min(stories, done + STORIES_PER_SERVER);
  for (let seed = firstSeed + done; seed < endSeed; seed += 1) {
    await fc.assert(property, { seed, numRuns: 1, unbiased: true, endOnFailure: !process.env.SHRINK });
  }
  await server.close();
}
const { taps, undos, departures } = totals;
console.log(
  `${stories} stories held, with ${taps} taps, ${undos} undos and ${departures} shifts ended by a sign-out.`,
);
