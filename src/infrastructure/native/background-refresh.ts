import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";

const TASK_NAME = "hotwell.refresh-status";
// The shortest interval that both systems allow; they may wait much longer.
const MINIMUM_INTERVAL_MINUTES = 15;

export function defineBackgroundRefresh(refresh: () => Promise<void>): void {
  TaskManager.defineTask(TASK_NAME, () =>
    refresh().then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
}

export function scheduleBackgroundRefresh(): Promise<void> {
  return BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
