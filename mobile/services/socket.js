import { backoffMs } from '../utils/backoff.js';

const PING_MS = 4000;
/** Added to the ping interval, this finds a dead link within 9 seconds. */
const ANSWER_MS = 5000;
const SESSION_ENDED = 4401;

/** A WebSocket that signs in, notices silence and reconnects, until `close()`. */
export function connectSocket({ url, token, onReady, onEvent, onDown }) {
  let socket = null;
  let failures = 0;
  let pingTimer;
  let silenceTimer;
  let retryTimer;

  function close() {
    clearInterval(pingTimer);
    clearTimeout(silenceTimer);
    clearTimeout(retryTimer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function lose(event) {
    close();
    retryTimer = setTimeout(open, backoffMs(failures++));
    onDown({ sessionEnded: event?.code === SESSION_ENDED });
  }

  function expectWord() {
    clearTimeout(silenceTimer);
    silenceTimer = setTimeout(lose, PING_MS + ANSWER_MS);
  }

  function hear({ data }) {
    expectWord();
    const message = JSON.parse(data);
    if (message.type === 'ready') {
      failures = 0;
      pingTimer = setInterval(() => socket.send(JSON.stringify({ type: 'ping' })), PING_MS);
      onReady();
    } else if (message.type !== 'pong') {
      onEvent(message);
    }
  }

  function open() {
    close();
    socket = new WebSocket(url);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = hear;
    socket.onclose = lose;
    // A close follows every error.
    socket.onerror = () => {};
    expectWord();
  }

  open();
  return {
    close,
    /** Skips the rest of the wait before the next attempt. */
    hurry() {
      if (!socket) open();
    },
  };
}
