// The operating system: what is in front, timers, the network, permissions and their dialogs, and tasks.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { AppState, Platform } from 'react-native';
import { WebSocket } from 'ws';

export const isAndroid = Platform.OS === 'android';

export function createEmitter() {
  const listeners = new Set();
  return {
    listen(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emit: (event) => [...listeners].forEach((listener) => listener(event)),
  };
}

const appStates = createEmitter();
AppState.addEventListener = (type, listener) =>
  type === 'change' ? appStates.listen(listener) : { remove() {} };

function setAppState(state) {
  AppState.currentState = state;
  appStates.emit(state);
}

/** Out of sight, a timer that falls due waits until a task runs or the app is back, as in JavaTimerManager.kt. */
const overdue = new Map();
const areTimersPaused = () => system.timersFrozen && system.runningTasks.size === 0;

function fireOverdueTimers() {
  for (const [timer, run] of overdue) {
    overdue.delete(timer);
    run();
  }
}

for (const kind of ['Timeout', 'Interval']) {
  const [set, clear] = [globalThis[`set${kind}`], globalThis[`clear${kind}`]];
  globalThis[`set${kind}`] = (work, ms, ...args) => {
    const run = () => work(...args);
    const timer = set(() => (areTimersPaused() ? overdue.set(timer, run) : run()), ms);
    // Caches expire minutes after a test has ended, and must not keep Jest waiting.
    return timer.unref();
  };
  globalThis[`clear${kind}`] = (timer) => {
    overdue.delete(timer);
    clear(timer);
  };
}

const sockets = new Set();
globalThis.WebSocket = class extends WebSocket {
  constructor(url) {
    super(url);
    sockets.add(this);
    this.on('error', () => {}).on('close', () => sockets.delete(this));
    if (!system.online) this.terminate();
  }
};

export const networkStates = createEmitter();

export const system = {
  reset() {
    AppState.currentState = 'active';
    Object.assign(system, {
      timersFrozen: false,
      online: true,
      /** How far both of the phone's clocks have been moved on. */
      skippedMs: 0,
      tasks: new Map(),
      runningTasks: new Set(),
      /** Each is granted, approximate, undetermined, denied or blocked. */
      permissions: { location: 'granted', notifications: 'granted' },
      /** What the courier answers to each dialog, and the dialogs that have been shown. */
      answers: { location: 'granted', notifications: 'granted', switchLocationOn: false },
      dialogs: [],
    });
  },
  isInFront: () => AppState.currentState !== 'background',
  leaveFront() {
    setAppState('background');
    system.timersFrozen = true;
  },
  comeToFront() {
    system.timersFrozen = false;
    setAppState('active');
    fireOverdueTimers();
  },
  /** No event tells the app. `silently` leaves its sockets open and deaf, as in a lift. */
  loseNetwork({ silently = false } = {}) {
    system.online = false;
    sockets.forEach((socket) => (silently ? socket.pause() : socket.terminate()));
  },
  async runTask(name, data) {
    const event = { data };
    system.runningTasks.add(event);
    if (isAndroid) fireOverdueTimers();
    try {
      return await system.tasks.get(name)(event);
    } finally {
      system.runningTasks.delete(event);
    }
  },

  /** On Android a dialog pauses the activity. Resolves to the courier's answer. */
  async showDialog(name) {
    system.dialogs.push(name);
    setAppState(isAndroid ? 'background' : 'inactive');
    await nextTurn();
    setAppState('active');
    return system.answers[name];
  },
  readPermission(name) {
    const state = system.permissions[name];
    const status = { approximate: 'granted', blocked: 'denied' }[state] ?? state;
    // iOS asks only once, and Android again after a first refusal.
    const canAskAgain = isAndroid ? state !== 'blocked' : status !== 'denied';
    return { status, granted: status === 'granted', canAskAgain };
  },
  async requestPermission(name) {
    const { granted, canAskAgain } = system.readPermission(name);
    if (!granted && canAskAgain) system.permissions[name] = await system.showDialog(name);
    return system.readPermission(name);
  },
};

system.reset();
