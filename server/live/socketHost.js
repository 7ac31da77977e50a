// A program of its own, which holds couriers' sockets for connections.js. Writing one offer to a district's
// sockets takes longer than everything else that the order needs, so it gets another core.
import { WebSocketServer } from 'ws';
import { LIMITS } from '../common/limits.js';
import { CLOSE_CODES } from './closeCodes.js';

/** A fleet pings a thousand times a second, so the server hears of it in batches. */
const GATHER_MS = 15;
const NO_BYTES = Buffer.alloc(0);

const upgrades = new WebSocketServer({
  noServer: true,
  maxPayload: LIMITS.socketMessageBytes,
  closeTimeout: 2000,
});
const sockets = new Map();
let news;

function gather() {
  setTimeout(() => {
    // A server that has gone is dealt with below.
    process.send(news, () => {});
    news = null;
  }, GATHER_MS);
  return { greeted: [], pinged: [], closed: [] };
}
const report = (kind, entry) => (news ??= gather())[kind].push(entry);

function parse(data) {
  try {
    return JSON.parse(data);
  } catch {
    return null;
  }
}

function hold(socket, { id, socketGreetingMs, socketSilenceMs }) {
  const greetingDue = setTimeout(() => socket.close(CLOSE_CODES.noToken), socketGreetingMs);
  // Every WebSocket client answers a protocol ping by itself, so one that stays silent has vanished.
  const ask = setTimeout(() => socket.ping(), socketSilenceMs / 2);
  const giveUp = setTimeout(() => socket.terminate(), socketSilenceMs);
  let [windowEnd, count] = [0, 0];

  function heard() {
    [ask, giveUp].forEach((timer) => timer.refresh());
    if (performance.now() > windowEnd) [windowEnd, count] = [performance.now() + 1000, 0];
    if (++count > LIMITS.socketMessagesPerSecond) socket.terminate();
  }

  sockets.set(id, socket.on('message', heard).on('ping', heard).on('pong', heard));
  // A broken frame or a lost peer is the client's trouble, and not worth a log line.
  socket.on('error', () => socket.terminate());
  socket.once('close', () => {
    [greetingDue, ask, giveUp].forEach(clearTimeout);
    sockets.delete(id);
    report('closed', id);
  });
  socket.once('message', (greeting) => {
    clearTimeout(greetingDue);
    const token = parse(greeting)?.token;
    if (typeof token !== 'string') return socket.close(CLOSE_CODES.noToken);
    report('greeted', { id, token });
    socket.on('message', (data) => parse(data)?.type === 'ping' && report('pinged', id));
  });
}

/** A reader that falls far behind is dropped. It reconnects and refetches, and the server's memory is safe. */
function send(socket, data) {
  if (socket?.bufferedAmount > LIMITS.unreadBytes) socket.terminate();
  else socket?.send(data, { binary: false });
}

const COMMANDS = {
  // The link is missing if it broke on the way here.
  open: (command, link) =>
    link && upgrades.handleUpgrade(command.request, link, NO_BYTES, (socket) => hold(socket, command)),
  close: ({ ids, code }) => ids.forEach((id) => sockets.get(id)?.close(code)),
  tell({ ids, text, additions }) {
    // An addition's fields go inside the message's order, which is its last field.
    const shared = additions ? text.slice(0, -2) : Buffer.from(text);
    const own = (at) => `${shared},${JSON.stringify(additions[at]).slice(1)}}`;
    ids.forEach((id, at) => send(sockets.get(id), additions ? own(at) : shared));
  },
};
process.on('message', (command, link) => COMMANDS[command.name](command, link));

// This ends with the server, however that ends, and not at a signal that was meant for both.
process.on('disconnect', () => sockets.forEach((socket) => socket.close(CLOSE_CODES.goingAway)));
for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => {});
if (!process.connected) process.exit();
