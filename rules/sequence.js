import { timeVisit } from './visits.js';

/**
 * Tries every sequence of visits to the `sites`, and returns the one with the least lateness in all, then the
 * earliest finish. If there are `firstOrders`, it must start with one of them.
 */
export function bestSequence(sites, firstOrders, trip) {
  // A visit links to the one before it, so the last stands for its whole sequence.
  let best = null;
  const mayStart = (tasks) =>
    firstOrders.length === 0 || tasks.some(({ order }) => firstOrders.includes(order));

  function tryAfter(previous, tasksLeft) {
    // Lateness and time only grow, so a sequence that is already no better can be dropped.
    if (best && !isBetter(previous, best)) return;
    if (tasksLeft.length === 0) {
      best = previous;
      return;
    }
    for (const site of sites) {
      const tasks = site.tasks.filter((task) => tasksLeft.includes(task) && !tasksLeft.includes(task.after));
      const mayVisit = previous ? site !== previous.site : mayStart(tasks);
      if (tasks.length === 0 || !mayVisit) continue;
      for (const visit of possibleVisits(site, tasks, previous, trip)) {
        const rest = tasksLeft.filter((task) => !visit.tasks.includes(task));
        tryAfter(visit, rest);
      }
    }
  }

  const allTasks = sites.flatMap((site) => site.tasks);
  tryAfter(null, allTasks);

  const sequence = [];
  for (let visit = best; visit; visit = visit.previous) sequence.unshift(visit);
  return sequence;
}

function isBetter(visit, other) {
  if (visit.lateMsSoFar !== other.lateMsSoFar) return visit.lateMsSoFar < other.lateMsSoFar;
  return visit.doneAt < other.doneAt;
}

/** A visit does all that it can, or leaves before a bag that isn't ready and comes back after another site. */
function possibleVisits(site, tasks, previous, trip) {
  const whole = timeVisit(site, tasks, previous, trip);
  const visits = [whole];
  for (let count = tasks.length - 1; count > 0; count--) {
    const wouldWait = tasks[count].readyAt > whole.doneAts[count - 1];
    if (wouldWait) visits.push(timeVisit(site, tasks.slice(0, count), previous, trip));
  }
  return visits;
}
