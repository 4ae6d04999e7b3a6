import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { BACKGROUND_UPLOAD_INTERVAL_MINUTES } from '../../constants/timing';
import type { ErrorReporter } from '../../types/dependencies';

const TASK_NAME = 'gateline-upload-scans';

/**
 * Call this while the entry file loads: the system starts the task with no React tree, and
 * unregisters a task that is not defined by then. `uploadScans` resolves to true on success.
 */
export function registerBackgroundUpload(
  uploadScans: () => Promise<boolean>,
  { reportError }: ErrorReporter,
): void {
  defineTask(TASK_NAME, async () => {
    try {
      return (await uploadScans()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
    } catch (error) {
      reportError(error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, { minimumInterval: BACKGROUND_UPLOAD_INTERVAL_MINUTES }).catch(
    reportError,
  );
}
