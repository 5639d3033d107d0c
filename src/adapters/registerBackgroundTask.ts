import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { ServicesLoader } from '@/services/createServicesLoader';

const TASK_NAME = 'tuckbox-maintenance';
const MIN_INTERVAL_MINUTES = 6 * 60;

/** Call it while the entry file loads: the system can start the task without any UI. */
export function registerBackgroundTask(loadServices: ServicesLoader): void {
  defineTask(TASK_NAME, async () => {
    const { reminders, backup } = await loadServices();
    await reminders.syncNotifications();
    await backup.runDueBackup();
    return BackgroundTaskResult.Success;
  });
  void registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
}
