import { once } from 'node:events';
import { get } from 'node:http';
import { createInterface } from 'node:readline';
import WebSocket from 'ws';
import { createInbox } from './waiting.js';

export const socketUrl = (url) => `${url.replace('http', 'ws')}/ws`;

/** An open socket that has said nothing yet. `closed` resolves to its close code. */
export async function openSocket({ url }, options) {
  const socket = new WebSocket(socketUrl(url), options);
  const inbox = createInbox();
  socket.on('message', (data) => inbox.received.push(JSON.parse(data)));
  // A reset is followed by a close, which is what tests look at.
  socket.on('error', () => {});
  const closed = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  return {
    socket,
    closed,
    received: inbox.received,
    next: (type) => inbox.next((message) => message.type === type),
    say: (message) => socket.send(JSON.stringify(message)),
  };
}

/** On PostgreSQL a call may be answered before its event is heard. Events come in commit order. */
async function hearEarlierEvents({ committed, transact }) {
  await Promise.all([once(committed, 'marker'), transact((tx) => tx.emit({ type: 'marker' }))]);
}

export async function connect(server, { token }, options) {
  if (server.service) await hearEarlierEvents(server.service);
  const connection = await openSocket(server, options);
  connection.say({ token });
  await connection.next('ready');
  return connection;
}

/** Opens a guest's event stream, and calls `onTracking` with each event. Resolves to the HTTP reply. */
export async function streamTracking(url, trackingToken, onTracking, signal) {
  const request = get(`${url}/track/${trackingToken}/events`, { agent: false, signal });
  const [reply] = await once(request, 'response');
  createInterface({ input: reply })
    .on('line', (line) => line.startsWith('data: ') && onTracking(JSON.parse(line.slice(6))))
    // A cut stream also closes, which is what callers look at.
    .on('error', () => {});
  return reply;
}

export async function watch({ url }, { trackingToken }) {
  const inbox = createInbox();
  const reply = await streamTracking(url, trackingToken, (tracking) => inbox.received.push(tracking));
  return { ...inbox, reply, closed: new Promise((resolve) => reply.on('close', resolve)) };
}
