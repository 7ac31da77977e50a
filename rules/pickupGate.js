/** What still stands between a pickup check and "Picked up". A report opens the gate by itself. */
export function pickupGate({ items, check, hasReport }) {
  const ticked = new Set(check?.checkedItemIds);
  const unticked = items.filter((item) => !ticked.has(item.id)).length;
  const intact = check?.packageIntact === true;
  const complete = unticked === 0 && intact;
  return { unticked, intact, complete, open: complete || Boolean(hasReport) };
}
