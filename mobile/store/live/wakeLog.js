/** Times are the phone's own. `doneAt` has the last time of each piece of work that is rationed. */
const EMPTY = { wokeAt: null, longestGapMs: 0, doneAt: {} };

/**
 * When the app has been awake since it left the front. It is kept on disk: after a kill, Android starts JavaScript
 * afresh for each fix, and a gap must still be known at the next launch.
 */
export const openWakeLog =
  () =>
  async (_dispatch, _getState, { deviceRecords, services }) => {
    const { clock, crashReports } = services;
    const stored = await deviceRecords.get('wakeLog', 'duty').catch(crashReports.record);
    let log = { ...EMPTY, ...stored };

    function save(changes) {
      log = { ...log, ...changes };
      deviceRecords.put('wakeLog', 'duty', log).catch(crashReports.record);
    }

    function longestGapMs() {
      return log.wokeAt === null ? 0 : Math.max(log.longestGapMs, clock.wall() - log.wokeAt);
    }

    return {
      longestGapMs,

      /** A clock that has been set back makes the work due too. */
      isDue: (work, intervalMs) => Math.abs(clock.wall() - (log.doneAt[work] ?? 0)) >= intervalMs,

      noteAwake(workDone = []) {
        const now = clock.wall();
        const doneAt = { ...log.doneAt };
        for (const work of workDone) doneAt[work] = now;
        save({ wokeAt: now, longestGapMs: longestGapMs(), doneAt });
      },

      clear() {
        if (log.wokeAt !== null) save(EMPTY);
      },
    };
  };
