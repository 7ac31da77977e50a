import { setImmediate } from 'node:timers/promises';
import pLimit from 'p-limit';
import { workerData } from 'piscina';
import { SetupError } from '../common/errors.js';
import { LIMITS } from '../common/limits.js';
import { buildGraph } from './buildGraph.js';
import { createDrawing } from './drawing.js';
import { loadGraph } from './keptGraph.js';
import { createPlanner } from './manyRides.js';
import { createRouter } from './router.js';

async function openMap({ elements, ...where }) {
  let warning;
  const graph = elements
    ? buildGraph((type, visit) => elements[`${type}s`].forEach(visit))
    : await loadGraph(where, (text) => (warning = text));
  const router = createRouter(graph);
  return { warning, router, plan: createPlanner(router), drawing: createDrawing(graph) };
}

const map = await openMap(workerData).catch((error) => {
  if (!(error instanceof SetupError)) throw error;
  return { problem: error.message };
});

/** A queue that does one piece of work in each turn of the event loop, so that new tasks are heard between two. */
function createQueue() {
  const limit = pLimit(1);
  return (work) => limit(() => setImmediate().then(work));
}

// The two queues alternate, so neither a burst of new offers nor a crowd of callers can hold up the other.
const [inTurn, urgently] = [createQueue(), createQueue()];
/** A task that has begun holds memory, and a whole fleet asks at once after a restart. */
const whenThereIsRoom = pLimit(32);

export const status = () => ({ problem: map.problem, warning: map.warning });
export const findRoute = ({ from, to }) => inTurn(() => map.router.findRoute(from, to));
export const streetsIn = (box) => inTurn(() => map.drawing(box, LIMITS.streetPoints));

/** A task goes to the back of the queue after each search, so a large one can't hold up a small one. */
export async function measure({ urgent, ...rides }) {
  if (urgent) {
    return urgently(() => {
      const { costs, searches } = map.plan(rides);
      for (const search of searches) search();
      return costs;
    });
  }
  return whenThereIsRoom(async () => {
    const { costs, searches } = map.plan(rides);
    for (const search of searches) await inTurn(search);
    return costs;
  });
}
