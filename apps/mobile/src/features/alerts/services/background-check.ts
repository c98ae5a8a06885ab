import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { restoreSavedState } from '@/lib/restore';
import { writeDeviceNote } from './device-notes';
import { showMissedPushes } from './pushes';

const TASK_NAME = 'rigdeck.check-pushes';
/** The shortest that a phone accepts. */
const INTERVAL_MINUTES = 15;

// At the top level, because the phone runs it without drawing the app.
defineTask(TASK_NAME, () =>
  restoreSavedState()
    .then(showMissedPushes)
    // The library's status is "available" on every real phone, so only a run shows that it can run.
    .then(() => writeDeviceNote('lastCheckAt', new Date().toISOString()))
    .then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
);

export const setBackgroundCheck = (running: boolean): Promise<void> =>
  running
    ? BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES })
    : BackgroundTask.unregisterTaskAsync(TASK_NAME);
