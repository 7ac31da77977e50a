import assert from 'node:assert/strict';
import { test } from 'node:test';
import { connectSocket } from '../../services/socket.js';

function connect(t) {
  const sockets = [];
  globalThis.WebSocket = class {
    sent = [];
    constructor() {
      sockets.push(this);
    }
    send(text) {
      this.sent.push(JSON.parse(text));
    }
    close() {}
    say(message) {
      this.onmessage({ data: JSON.stringify(message) });
    }
  };
  t.mock.timers.enable({ apis: ['setTimeout', 'setInterval'] });
  const calls = { onReady: t.mock.fn(), onEvent: t.mock.fn(), onTime: t.mock.fn(), onDown: t.mock.fn() };
  let now = 0;
  const clock = { wall: () => now, monotonic: () => 0 };
  const link = connectSocket({ url: 'ws://127.0.0.1/ws', token: 'secret', clock, ...calls });
  sockets[0].onopen();
  sockets[0].say({ type: 'ready' });
  return { sockets, link, tick: (ms) => t.mock.timers.tick(ms), sleep: (ms) => (now += ms), ...calls };
}

test('the socket signs in, pings every 4 seconds, and stays up while it is answered', (t) => {
  const { sockets, tick, onDown, onEvent } = connect(t);
  for (let beat = 0; beat < 3; beat += 1) {
    tick(4000);
    sockets[0].say({ type: 'pong' });
  }
  assert.deepEqual(sockets[0].sent, [{ token: 'secret' }, ...Array(3).fill({ type: 'ping' })]);
  assert.deepEqual([onDown.mock.callCount(), onEvent.mock.callCount()], [0, 0]);
});

test('silence is noticed within 10 seconds, and a new socket follows', (t) => {
  const { sockets, tick, onDown } = connect(t);
  tick(4000);
  tick(5000);
  assert.equal(onDown.mock.callCount(), 1);
  tick(500);
  assert.equal(sockets.length, 2);
});

test('an ended session is told apart, and a closed link stays closed', (t) => {
  const { sockets, link, tick, onDown } = connect(t);
  sockets[0].onclose({ code: 4401 });
  assert.deepEqual(onDown.mock.calls[0].arguments, [{ sessionEnded: true }]);
  link.close();
  tick(60_000);
  assert.equal(sockets.length, 1);
});

test('with timers paused, hurrying pings, gives up a silent link and opens the next', (t) => {
  const { sockets, link, sleep, onDown } = connect(t);
  link.hurry();
  link.hurry();
  assert.deepEqual([sockets[0].sent.length, sockets.length], [2, 1]);
  sleep(15_000);
  link.hurry();
  assert.deepEqual([onDown.mock.callCount(), sockets.length], [1, 2]);
});

test('an answered link leaves no timer that would give it up on firing late', (t) => {
  const { sockets, link, onDown } = connect(t);
  link.hurry();
  sockets[0].say({ type: 'pong' });
  // Android fires each overdue timer once when a task wakes the app.
  t.mock.timers.runAll();
  assert.equal(onDown.mock.callCount(), 0);
});

test("each pong gives the server's time, with the round trip of its own ping", (t) => {
  const { sockets, tick, sleep, onTime } = connect(t);
  tick(4000);
  sleep(4000);
  tick(4000);
  sleep(100);
  sockets[0].say({ type: 'pong', serverTime: 1000 });
  sockets[0].say({ type: 'pong', serverTime: 2000 });
  assert.deepEqual(
    onTime.mock.calls.map((call) => call.arguments),
    [
      [1000, 4100],
      [2000, 100],
    ],
  );
});
