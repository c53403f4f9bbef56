import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK = "sync-journal";
// The least that either system allows, and only a lower bound. Left out, it is 12 to 24 hours.
const INTERVAL_MINUTES = 15;

/** Call this while the bundle loads: the system starts the task with no screen mounted. */
export async function runInBackground(task: () => Promise<void>): Promise<void> {
  defineTask(TASK, () =>
    task().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  await registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });
}
