import { setImmediate } from 'node:timers/promises';
import pLimit from 'p-limit';
import { workerData } from 'piscina';
import { LIMITS, SetupError } from '../common/index.js';
import { buildGraph } from './buildGraph.js';
import { createDrawing } from './drawing.js';
import { loadGraph } from './keptGraph.js';
import { createPlanner } from './manyRides.js';
import { createRouter } from './router.js';

/** `{router, plan, draw, warning}`, or the `{problem}` that keeps the map from opening. */
async function openMap({ elements, ...stored }) {
  let warning;
  try {
    const graph = elements
      ? buildGraph((type, visit) => elements[`${type}s`].forEach(visit))
      : await loadGraph(stored, (text) => (warning = text));
    const router = createRouter(graph);
    return { router, plan: createPlanner(router), draw: createDrawing(graph), warning };
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    return { problem: error.message };
  }
}

const opened = await openMap(workerData);

function map() {
  if (opened.problem) throw new Error(opened.problem);
  return opened;
}

/** Does one piece of work in each turn of the event loop, so that new tasks are heard between two. */
function createQueue() {
  const limit = pLimit(1);
  return (work) => limit(() => setImmediate().then(work));
}

// With a queue each, neither a burst of new offers nor a crowd of callers can hold up the other.
const ordinaryQueue = createQueue();
const urgentQueue = createQueue();
/** A task that has begun holds memory, and a whole fleet asks at once after a restart. */
const whenThereIsRoom = pLimit(32);

export const status = () => ({ problem: opened.problem, warning: opened.warning });

export const findRoute = ({ from, to }) => ordinaryQueue(() => map().router.findRoute(from, to));

export const streetsIn = (box) => ordinaryQueue(() => map().draw(box, LIMITS.streetPoints));

export const measure = (ends) =>
  whenThereIsRoom(async () => {
    const { costs, searches } = map().plan(ends);
    // A task goes to the back of the queue after each search, so a large one can't hold up a small one.
    for (const search of searches) await ordinaryQueue(search);
    return costs;
  });

export const measureUrgently = (ends) =>
  urgentQueue(() => {
    const { costs, searches } = map().plan(ends);
    for (const search of searches) search();
    return costs;
  });
