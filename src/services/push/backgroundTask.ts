import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'quorate.catch-up';
/** The shortest that either system allows. Both wait longer when they see fit. */
const INTERVAL_MINUTES = 15;

/**
 * Has the phone run `work` now and then while the app is closed. Call it as the entry point loads:
 * the system starts the script for a task without mounting any screen.
 */
export function runInBackground(work: () => Promise<void>): Promise<void> {
  defineTask(TASK, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed
    )
  );
  return registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });
}
