import { WAITS } from '../constants/waits.js';
import { backoffMs } from '../utils/backoff.js';
import { startStopwatch } from '../utils/stopwatch.js';

const OPENING_MS = 9000;
const SESSION_ENDED = 4401;

/**
 * A WebSocket that signs in, notices silence and reconnects, until `close()`. Only an unanswered question
 * counts as silence, so timers that fire late, after a pause, don't give up a sound link.
 */
export function connectSocket({ url, token, clock, onReady, onEvent, onTime, onDown }) {
  let socket = null;
  let failures = 0;
  // A stopwatch for each question that the server has yet to answer.
  let questions = [];
  let awaited = null;
  let pingTimer;
  let retryTimer;

  function expectWord(withinMs) {
    awaited ??= { withinMs, elapsed: startStopwatch(clock), timer: setTimeout(lose, withinMs) };
  }

  function stopExpecting() {
    clearTimeout(awaited?.timer);
    awaited = null;
  }

  function close() {
    clearInterval(pingTimer);
    clearTimeout(retryTimer);
    stopExpecting();
    questions = [];
    if (!socket) return;
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
    socket = null;
  }

  function lose(event) {
    close();
    retryTimer = setTimeout(open, backoffMs(failures));
    failures += 1;
    onDown({ sessionEnded: event?.code === SESSION_ENDED });
  }

  function ask(message) {
    questions.push(startStopwatch(clock));
    expectWord(WAITS.pongMs);
    socket.send(JSON.stringify(message));
  }

  const ping = () => ask({ type: 'ping' });

  function hear({ data }) {
    stopExpecting();
    const message = JSON.parse(data);
    if (message.type !== 'ready' && message.type !== 'pong') return onEvent(message);

    const roundTrip = questions.shift();
    if (message.serverTime && roundTrip) onTime(message.serverTime, roundTrip());
    if (message.type === 'pong') return;
    failures = 0;
    pingTimer = setInterval(ping, WAITS.pingMs);
    onReady();
  }

  function open() {
    close();
    socket = new WebSocket(url);
    socket.onopen = () => ask({ token });
    socket.onmessage = hear;
    socket.onclose = lose;
    // A close follows every error.
    socket.onerror = () => {};
    expectWord(OPENING_MS);
  }

  open();
  return {
    close,
    /** Does at once what the timers would do next: gives up a silent link, reconnects, or pings. */
    hurry() {
      if (awaited && awaited.elapsed() >= awaited.withinMs) lose();
      if (!socket) open();
      else if (!awaited) ping();
    },
  };
}
