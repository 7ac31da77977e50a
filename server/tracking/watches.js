import { EventEmitter } from 'node:events';
import { finished } from 'node:stream';
import { ApiError, LIMITS, rateLimited } from '../common/index.js';
import { readTracked } from './tracking.js';

const idsAround = (order) => [order.id, order.courierId].filter(Boolean);

/**
 * Keeps the open event streams of one guest's link up to date, until the last has closed and `onIdle` is called.
 * `news` emits the id of each order and courier that has changed.
 */
function watchLink(service, { token, news, onIdle }) {
  /** Each open stream, with the last frame that it was sent. */
  const streams = new Map();
  let followedIds = [];
  let isStale = false;
  let isReading = false;
  const heartbeat = setInterval(repeatState, service.settings.guestRefreshMs);

  function follow(ids) {
    for (const id of followedIds) news.off(id, refresh);
    for (const id of ids) news.on(id, refresh);
    followedIds = ids;
  }

  /** Even an unchanged state is sent again: it keeps proxies open, and shows a page that its stream is alive. */
  function repeatState() {
    for (const stream of streams.keys()) streams.set(stream, null);
    refresh();
  }

  function broadcast(tracking) {
    const frame = `data: ${JSON.stringify(tracking)}\n\n`;
    const isNewToAll = ![...streams.values()].includes(frame);
    if (isNewToAll) heartbeat.refresh();
    // A stream has no headers after its first, so each event's id gives the server's time.
    const event = `id: ${service.clock.now()}\n${frame}`;
    for (const [stream, lastFrame] of streams) {
      if (stream.writableLength > LIMITS.unreadBytes) stream.destroy();
      else if (frame !== lastFrame && !stream.writableEnded) stream.write(event);
      streams.set(stream, frame);
    }
  }

  async function readAndBroadcast() {
    const { order, tracking } = await readTracked(service, token);
    if (streams.size === 0) return;
    const ids = idsAround(order);
    // News of a successor or of a new courier may have come before they were followed.
    if (ids.some((id) => !followedIds.includes(id))) isStale = true;
    follow(ids);
    broadcast(tracking);
  }

  /** One read at a time, so that an older state can't overtake a newer one. */
  async function refresh() {
    isStale = true;
    if (isReading) return;
    isReading = true;
    // One commit may bring several events, and one read serves them all.
    await Promise.resolve();
    try {
      while (isStale && streams.size > 0) {
        isStale = false;
        await readAndBroadcast();
      }
    } catch (error) {
      if (!(error instanceof ApiError)) service.log.warn({ err: error }, "a guest's order could not be read");
      // The link has expired or the database is away. The guest reconnects and is told which.
      end();
    }
    isReading = false;
  }

  function remove(stream) {
    streams.delete(stream);
    if (streams.size > 0) return;
    clearInterval(heartbeat);
    follow([]);
    onIdle();
  }

  function add(order, openStream) {
    if (streams.size >= LIMITS.guestsPerOrder) throw rateLimited(30);
    if (streams.size === 0) follow(idsAround(order));
    const stream = openStream();
    streams.set(stream, null);
    // Unlike a close listener, this also fires for a guest who has already left.
    finished(stream, () => remove(stream));
    refresh();
  }

  function end() {
    for (const stream of streams.keys()) stream.end();
  }

  return { add, refresh, end };
}

/** This process's listening guests. Nothing is worked out for an order that nobody watches. */
export function createWatches(service) {
  const watches = new Map();
  const news = new EventEmitter().setMaxListeners(0);

  // One order's step, or the courier's move, shifts the arrival of every order in their hands.
  function announce({ orderId, courierId }) {
    if (orderId) news.emit(orderId);
    if (courierId) news.emit(courierId);
  }
  service.committed.on('orderChanged', announce);
  service.committed.on('courierMoved', announce);
  service.committed.on('eventsMissed', () => watches.forEach((watch) => watch.refresh()));

  return {
    /** `openStream()` starts the reply. It isn't called if the link has too many listeners. */
    add(order, openStream) {
      const token = order.trackingToken;
      if (!watches.has(token)) {
        watches.set(token, watchLink(service, { token, news, onIdle: () => watches.delete(token) }));
      }
      watches.get(token).add(order, openStream);
    },
    endAll: () => watches.forEach((watch) => watch.end()),
  };
}
