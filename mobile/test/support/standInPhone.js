import { randomUUID } from 'node:crypto';
import { createApi } from '../../services/api.js';
import { createStore } from '../../store/createStore.js';
import { createStandInDevice } from './standInDevice.js';

const never = () => new Promise(() => {});

/**
 * A phone's disk, keychain and clocks, on which the app's real store can be started and killed.
 * `adapter` is axios's way to the server, and `sleep` stands in for the app's waits.
 */
export function createStandInPhone({ adapter, sleep }) {
  const phone = {
    disk: new Map(),
    credentials: null,
    signOuts: [],
    storageFull: false,
    /** The app dies instead of making the write that takes this below zero. */
    writesUntilKill: Infinity,
    wallSkewMs: 0,
    elapsedMs: 0,
    reportedErrors: [],
    start,
  };

  function start(overrides) {
    const app = { alive: true, kill: () => (app.alive = false) };
    // A killed app neither acts nor hears back.
    const whileAlive =
      (work) =>
      async (...args) => {
        if (!app.alive) return never();
        const result = await work(...args);
        return app.alive ? result : never();
      };
    const write = (change) =>
      whileAlive((...args) => (--phone.writesUntilKill < 0 ? app.kill() : change(...args)));

    const services = {
      api: whileAlive(createApi({ adapter })),
      storage: {
        getAllKeys: whileAlive(() => [...phone.disk.keys()].sort()),
        getItem: whileAlive((key) => phone.disk.get(key) ?? null),
        removeItem: write((key) => phone.disk.delete(key)),
        setItem: write((key, text) => {
          if (phone.storageFull) throw new Error('database or disk is full');
          phone.disk.set(key, text);
        }),
      },
      keychain: {
        read: whileAlive(() => phone.credentials),
        write: write((credentials) => (phone.credentials = credentials)),
        clear: write(() => (phone.credentials = null)),
        readSignOuts: whileAlive(() => phone.signOuts),
        writeSignOuts: write((signOuts) => (phone.signOuts = signOuts)),
      },
      clock: {
        wall: () => Date.now() + phone.elapsedMs + phone.wallSkewMs,
        monotonic: () => performance.now() + phone.elapsedMs,
        sleep: whileAlive(sleep),
      },
      newId: randomUUID,
      crashReports: { record: (error) => void phone.reportedErrors.push(error) },
      ...createStandInDevice(),
      ...overrides,
    };
    return Object.assign(app, createStore(services));
  }

  return phone;
}

export const storedKeys = (phone, kind) => [...phone.disk.keys()].filter((key) => key.split('/')[2] === kind);
