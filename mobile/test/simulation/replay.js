// Usage: node replay.js <name of a story in regressions.json>
import { readFileSync } from 'node:fs';
import { startTestServer } from '../../../server/test/support/testServer.js';
import { playStory } from './story.js';

const stories = JSON.parse(readFileSync(new URL('regressions.json', import.meta.url)));
const server = await startTestServer();
try {
  await playStory(server, await server.createCourier(), stories[process.argv[2]]);
  console.log('The story held.');
} catch (error) {
  console.log(`The story failed: ${error.stack}`);
  process.exitCode = 1;
}
await server.close();
