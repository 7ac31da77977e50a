// Usage: node run.js [stories] [first seed]
import * as fc from 'fast-check';
import { startTestServer } from '../../../server/test/support/testServer.js';
import { anyStory } from './actions.js';
import { playStory } from './story.js';

const [stories = 10_000, firstSeed = 1] = process.argv.slice(2).map(Number);
const STORIES_PER_SERVER = 100;
const totals = { taps: 0, undos: 0 };

for (let done = 0; done < stories; done += STORIES_PER_SERVER) {
  const server = await startTestServer({ settings: { listCallsPerMinute: 1e9 } });
  const otherCourier = await server.createCourier();
  const property = fc.asyncProperty(anyStory, async (story) => {
    const { taps, undos } = await playStory(server, otherCourier, story);
    totals.taps += taps;
    totals.undos += undos;
  });
  for (
    let seed = firstSeed + done;
    seed < firstSeed + Math.min(stories, done + STORIES_PER_SERVER);
    seed += 1
  ) {
    await fc.assert(property, { seed, numRuns: 1, unbiased: true, endOnFailure: !process.env.SHRINK });
  }
  await server.close();
}
console.log(`${stories} stories held, with ${totals.taps} taps and ${totals.undos} undos.`);
