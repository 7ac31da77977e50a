import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { crashReports } from './crashReports';

const TASK = 'replay-outbox';
const SHORTEST_INTERVAL_MINUTES = 15;

/** Call at module scope: the system may start the app for this task alone. `work` resolves to success. */
export function runInBackground(work) {
  defineTask(TASK, async () => {
    const succeeded = await work();
    return succeeded ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
  });
  registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MINUTES }).catch(crashReports.record);
}
