import { finished } from 'node:stream';
import { rateLimited } from '../common/errors.js';
import { LIMITS } from '../common/limits.js';
import { describeTracking, findTrackedOrder } from './tracking.js';

/**
 * Keeps this process's listening guests up to date. A watch is one order with its open event streams, and
 * nothing is worked out for an order that nobody watches.
 */
export function createWatches(service) {
  const byOrder = new Map();
  const byCourier = new Map();

  function follow(watch, courierId) {
    if (watch.courierId === courierId) return;
    const former = byCourier.get(watch.courierId);
    former?.delete(watch);
    if (former?.size === 0) byCourier.delete(watch.courierId);
    watch.courierId = courierId;
    if (courierId) byCourier.set(courierId, (byCourier.get(courierId) ?? new Set()).add(watch));
  }

  function forget(watch) {
    clearInterval(watch.timer);
    follow(watch, null);
    byOrder.delete(watch.orderId);
  }

  function broadcast({ streams }, tracking) {
    const frame = `data: ${JSON.stringify(tracking)}\n\n`;
    for (const [stream, lastFrame] of streams) {
      if (stream.writableLength > LIMITS.unreadBytes) stream.destroy();
      else if (frame !== lastFrame && !stream.writableEnded) stream.write(frame);
      streams.set(stream, frame);
    }
  }

  const endStreams = ({ streams }) => streams.forEach((lastFrame, stream) => stream.end());

  /** One read at a time for each order, so that an older state can't overtake a newer one. */
  async function refresh(watch) {
    watch.stale = true;
    if (watch.reading) return;
    watch.reading = true;
    try {
      while (watch.stale && watch.streams.size > 0) {
        watch.stale = false;
        const order = await findTrackedOrder(service, watch.token);
        if (watch.streams.size > 0) follow(watch, order.courierId);
        broadcast(watch, await describeTracking(service, order));
      }
    } catch {
      // The link has expired or the database is away. The guest reconnects and is told which.
      endStreams(watch);
    }
    watch.reading = false;
  }

  function startWatch({ id, trackingToken }) {
    const watch = { orderId: id, token: trackingToken, courierId: null, streams: new Map() };
    watch.timer = setInterval(() => {
      // The comment keeps proxies from closing a stream that has nothing new to say.
      watch.streams.forEach((lastFrame, stream) => stream.writableEnded || stream.write(':\n\n'));
      refresh(watch);
    }, service.settings.guestRefreshMs);
    byOrder.set(id, watch);
    return watch;
  }

  // One order's step, or the courier's move, shifts the arrival of every order in their hands.
  function refreshAround({ orderId, courierId }) {
    new Set([byOrder.get(orderId), ...(byCourier.get(courierId) ?? [])]).forEach(
      (watch) => watch && refresh(watch),
    );
  }
  service.committed.on('orderChanged', refreshAround).on('courierMoved', refreshAround);
  service.committed.on('eventsMissed', () => byOrder.forEach(refresh));

  return {
    /** `openStream()` starts the reply. It isn't called if the order has too many listeners. */
    add(order, openStream) {
      const watch = byOrder.get(order.id) ?? startWatch(order);
      if (watch.streams.size >= LIMITS.guestsPerOrder) throw rateLimited(30);
      const stream = openStream();
      watch.streams.set(stream, null);
      // Unlike a close listener, this also fires for a guest who has already left.
      finished(stream, () => {
        watch.streams.delete(stream);
        if (watch.streams.size === 0) forget(watch);
      });
      refresh(watch);
    },
    endAll: () => byOrder.forEach(endStreams),
  };
}
