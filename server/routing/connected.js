const neighbours = (node, from, to) =>
  [...node.links].filter((link) => link[from] === node.id).map((link) => link[to]);

/** Node ids in the order that a depth-first search finishes them. A loop, since a city would overflow the stack. */
function finishingOrder(graph) {
  const seen = new Set();
  const finished = [];
  const enter = (id) => {
    seen.add(id);
    return { id, ahead: neighbours(graph.getNode(id), 'fromId', 'toId') };
  };
  graph.forEachNode((root) => {
    const trail = seen.has(root.id) ? [] : [enter(root.id)];
    while (trail.length > 0) {
      const next = trail.at(-1).ahead.pop();
      if (next === undefined) finished.push(trail.pop().id);
      else if (!seen.has(next)) trail.push(enter(next));
    }
  });
  return finished;
}

/** The largest set of nodes that can all reach each other, one-way streets respected (Kosaraju's algorithm). */
export function largestStronglyConnectedPart(graph) {
  const placed = new Set();
  let largest = [];
  for (const root of finishingOrder(graph).reverse()) {
    if (placed.has(root)) continue;
    placed.add(root);
    const part = [root];
    for (const id of part) {
      for (const behind of neighbours(graph.getNode(id), 'toId', 'fromId')) {
        if (!placed.has(behind)) part.push(behind);
        placed.add(behind);
      }
    }
    if (part.length > largest.length) largest = part;
  }
  return largest.map((id) => graph.getNode(id));
}
