import { EventEmitter } from 'node:events';
import { finished } from 'node:stream';
import { LIMITS, rateLimited } from '../common/index.js';
import { describeTracking, findTrackedOrder } from './tracking.js';

/**
 * Keeps this process's listening guests up to date. A watch is one link with its open event streams, and
 * nothing is worked out for an order that nobody watches.
 */
export function createWatches(service) {
  const byToken = new Map();
  /** Each watch listens under the ids of its order and its courier. */
  const news = new EventEmitter().setMaxListeners(0);

  function follow(watch, subjects) {
    watch.subjects.forEach((id) => news.off(id, watch.refresh));
    subjects.forEach((id) => news.on(id, watch.refresh));
    watch.subjects = subjects;
  }

  function forget(watch) {
    clearInterval(watch.timer);
    follow(watch, []);
    byToken.delete(watch.token);
  }

  function broadcast({ streams, timer }, tracking) {
    const frame = `data: ${JSON.stringify(tracking)}\n\n`;
    // The timer is for silences, and a frame that goes to every stream ends one.
    if (streams.size > 0 && ![...streams.values()].includes(frame)) timer.refresh();
    for (const [stream, lastFrame] of streams) {
      if (stream.writableLength > LIMITS.unreadBytes) stream.destroy();
      else if (frame !== lastFrame && !stream.writableEnded) stream.write(frame);
      streams.set(stream, frame);
    }
  }

  const endStreams = ({ streams }) => streams.forEach((lastFrame, stream) => stream.end());

  /** One read at a time for each link, so that an older state can't overtake a newer one. */
  async function refresh(watch) {
    watch.stale = true;
    if (watch.reading) return;
    watch.reading = true;
    try {
      // One commit may bring several events.
      await null;
      while (watch.stale && watch.streams.size > 0) {
        watch.stale = false;
        const order = await findTrackedOrder(service, watch.token);
        // After a reissue, news of the successor may have come before it was followed.
        watch.stale ||= !watch.subjects.includes(order.id);
        if (watch.streams.size > 0) follow(watch, [order.id, order.courierId].filter(Boolean));
        broadcast(watch, await describeTracking(service, order));
      }
    } catch {
      // The link has expired or the database is away. The guest reconnects and is told which.
      endStreams(watch);
    }
    watch.reading = false;
  }

  function startWatch({ id, trackingToken: token }) {
    const watch = { token, subjects: [], streams: new Map(), refresh: () => refresh(watch) };
    watch.timer = setInterval(() => {
      // Even an unchanged state is sent again: it keeps proxies open, and shows a page that its stream is alive.
      watch.streams.forEach((lastFrame, stream) => watch.streams.set(stream, null));
      refresh(watch);
    }, service.settings.guestRefreshMs);
    byToken.set(token, watch);
    follow(watch, [id]);
    return watch;
  }

  // One order's step, or the courier's move, shifts the arrival of every order in their hands.
  const refreshAround = ({ orderId, courierId }) => [orderId, courierId].forEach((id) => news.emit(id));
  service.committed.on('orderChanged', refreshAround).on('courierMoved', refreshAround);
  service.committed.on('eventsMissed', () => byToken.forEach(refresh));

  return {
    /** `openStream()` starts the reply. It isn't called if the link has too many listeners. */
    add(order, openStream) {
      const watch = byToken.get(order.trackingToken) ?? startWatch(order);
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
    endAll: () => byToken.forEach(endStreams),
  };
}
