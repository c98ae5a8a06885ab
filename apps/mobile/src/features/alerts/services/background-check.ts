import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { restoreSavedState } from '@/lib/restore';
import { showMissedPushes } from './pushes';
import type { BackgroundCheck } from './notifier-types';

const TASK_NAME = 'rigdeck.check-pushes';
/** The shortest that a phone accepts. */
const INTERVAL_MINUTES = 15;

// At the top level, because the phone runs it without drawing the app.
defineTask(TASK_NAME, () =>
  restoreSavedState()
    .then(showMissedPushes)
    .then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
);

export const backgroundCheck: BackgroundCheck = {
  isPossible: async () =>
    (await BackgroundTask.getStatusAsync()) === BackgroundTask.BackgroundTaskStatus.Available,
  setRunning: (running) =>
    running
      ? BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES })
      : BackgroundTask.unregisterTaskAsync(TASK_NAME),
};
