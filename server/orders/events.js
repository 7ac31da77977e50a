/** Stores a step with its outcome, against the version of the order that it left, and returns the row. */
export async function recordEvent({ db, now, locate }, order, { position, pickupCheck, ...step }) {
  const place = position && locate(position);
  const event = {
    ...step,
    orderId: order.id,
    orderVersion: order.version,
    receivedAt: now,
    lat: place?.lat ?? null,
    lon: place?.lon ?? null,
    pickupCheckJson: step.status === 'picked_up' && pickupCheck ? JSON.stringify(pickupCheck) : null,
  };
  await db.insertInto('statusEvents').values(event).execute();
  return event;
}
