import { dueAt, handoverStop, pickupStop, readyAt, shareDoor, takenAt } from './stops.js';

// A task is one order's pickup or hand-over. A site is a counter or a door, with the tasks to be done there.
// A task's times are parsed once here, since the search reads them thousands of times for a list of offers.

/** Splits `items` into lists of those that `belongTogether`, keeping their order. */
function groupBy(items, belongTogether) {
  const groups = [];
  for (const item of items) {
    const group = groups.find(([first]) => belongTogether(first, item));
    if (group) group.push(item);
    else groups.push([item]);
  }
  return groups;
}

/** The sites of a trip. At a counter, the bags come in the order in which they are ready. */
export function sitesFor({ toCollect, toHandOver }, { now, pace }) {
  const pickups = toCollect.map((order) => ({
    order,
    stop: pickupStop(order),
    takenAt: takenAt(order, now),
    readyAt: readyAt(order),
    dueAt: Infinity,
    after: undefined,
  }));
  pickups.sort((a, b) => Math.max(a.readyAt, now) - Math.max(b.readyAt, now));
  const handovers = toHandOver.map((order) => ({
    order,
    stop: handoverStop(order),
    takenAt: takenAt(order, now),
    readyAt: -Infinity,
    dueAt: dueAt(order, now),
    after: pickups.find((pickup) => pickup.order === order),
  }));

  const toSite = (tasks, usualSeconds) => ({
    tasks,
    point: tasks[0].stop.point,
    usualMs: Math.round(usualSeconds * 1000),
    ridesFrom: new Map(),
  });
  const counters = groupBy(pickups, (a, b) => a.order.venue.id === b.order.venue.id);
  const doors = groupBy(handovers, (a, b) => shareDoor(a.order, b.order));
  return [
    ...counters.map((tasks) => toSite(tasks, tasks[0].order.venueWaitSeconds ?? pace.waitSeconds)),
    ...doors.map((tasks) => toSite(tasks, pace.handoverSeconds)),
  ];
}
