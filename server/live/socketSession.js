import { findSession } from '../accounts/sessions.js';
import { hashToken, LIMITS, SECOND } from '../common/index.js';
import { CLOSE_CODES, send } from './connections.js';

const sendTime = ({ clock }, socket, type) => send(socket, JSON.stringify({ type, serverTime: clock.now() }));

function parse(data) {
  try {
    return JSON.parse(data);
  } catch {
    return null;
  }
}

async function admit(service, connections, socket, token) {
  const tokenHash = hashToken(token);
  const session = await findSession(service, tokenHash);
  if (socket.readyState !== socket.OPEN) return;
  const connection = { socket, session, ready: false };
  if (session) connections.add(connection);
  // A sign-out between the first look and joining the list would otherwise go unheard.
  if (!session || !(await findSession(service, tokenHash))) return socket.close(CLOSE_CODES.sessionEnded);
  connection.ready = true;
  sendTime(service, socket, 'ready');
}

/** Closes a socket whose peer has vanished. Every WebSocket client answers a protocol ping by itself. */
function dropWhenSilent(socket, silenceMs) {
  let asked = false;
  const timer = setTimeout(() => {
    if (asked) return socket.terminate();
    asked = true;
    socket.ping();
    timer.refresh();
  }, silenceMs / 2);
  function heard() {
    asked = false;
    timer.refresh();
  }
  socket.on('message', heard).on('pong', heard);
  socket.once('close', () => clearTimeout(timer));
}

function dropWhenFlooding(socket) {
  let windowEnd = 0;
  let count = 0;
  function counted() {
    if (performance.now() > windowEnd) {
      windowEnd = performance.now() + SECOND;
      count = 0;
    }
    count += 1;
    if (count > LIMITS.socketMessagesPerSecond) socket.terminate();
  }
  socket.on('message', counted).on('ping', counted).on('pong', counted);
}

/** A socket's life: `{token}` is answered with `ready`, and from then on each `ping` with `pong`. */
export function serveSocket(service, connections, socket) {
  const { socketGreetingMs, socketSilenceMs } = service.settings;
  dropWhenSilent(socket, socketSilenceMs);
  dropWhenFlooding(socket);

  const greetingDue = setTimeout(() => socket.close(CLOSE_CODES.noToken), socketGreetingMs);
  socket.once('close', () => clearTimeout(greetingDue));
  socket.once('message', (greeting) => {
    clearTimeout(greetingDue);
    const token = parse(greeting)?.token;
    if (typeof token !== 'string') return socket.close(CLOSE_CODES.noToken);
    admit(service, connections, socket, token).catch(() => socket.close(CLOSE_CODES.tryLater));
    socket.on('message', (data) => {
      if (parse(data)?.type === 'ping') sendTime(service, socket, 'pong');
    });
  });
}
