import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { Services } from './services/Services';
import { getReminderAlertStore } from './store/reminders/reminderAlertStore';

const TASK_NAME = 'schedule-reminders';
const MINIMUM_INTERVAL_MINUTES = 12 * 60;

/**
 * Extends the scheduled reminders while the app is closed. Call it at module scope of the entry point:
 * the system runs the task without mounting any component.
 */
export function defineReminderTask(services: Services): void {
  defineTask(TASK_NAME, async () => {
    const store = getReminderAlertStore(services);
    await store.getState().reschedule();
    return store.getState().hasSchedulingFailed ? BackgroundTaskResult.Failed : BackgroundTaskResult.Success;
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch(services.logError);
}
