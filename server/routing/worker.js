import { setImmediate } from 'node:timers/promises';
import pLimit from 'p-limit';
import { workerData } from 'piscina';
import { LIMITS, SetupError } from '../common/index.js';
import { buildGraph } from './buildGraph.js';
import { createDrawing } from './drawing.js';
import { loadGraph } from './keptGraph.js';
import { createPlanner } from './manyRides.js';
import { createRouter } from './router.js';

const notes = {};
let router, plan, drawing;
try {
  const { elements, ...where } = workerData;
  const graph = elements
    ? buildGraph((type, visit) => elements[`${type}s`].forEach(visit))
    : await loadGraph(where, (warning) => (notes.warning = warning));
  router = createRouter(graph);
  [plan, drawing] = [createPlanner(router), createDrawing(graph)];
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  notes.problem = error.message;
}

// Each queue does one piece of work in a turn of the event loop, so new tasks are heard between two, and neither a
// burst of new offers nor a crowd of callers can hold up the other.
const [inTurn, urgently] = [pLimit(1), pLimit(1)].map(
  (limit) => (work) => limit(() => setImmediate().then(work)),
);
/** A task that has begun holds memory, and a whole fleet asks at once after a restart. */
const whenThereIsRoom = pLimit(32);

async function findCosts(ends, schedule) {
  const { costs, searches } = plan(ends);
  for (const search of searches) await schedule(search);
  return costs;
}

export const status = () => notes;
export const findRoute = ({ from, to }) => inTurn(() => router.findRoute(from, to));
export const streetsIn = (box) => inTurn(() => drawing(box, LIMITS.streetPoints));
/** A task goes to the back of the queue after each search, so a large one can't hold up a small one. */
export const measure = (ends) => whenThereIsRoom(() => findCosts(ends, inTurn));
export const measureUrgently = (ends) => urgently(() => findCosts(ends, (search) => search()));
