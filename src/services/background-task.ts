import { nativePackages } from "@/services/native-packages";

export type BackgroundTask = {
    /** Schedules the task given to `defineBackgroundTask`. Repeated calls keep the pending run. */
    register(): Promise<void>;
};

const TASK_NAME = "periodic-maintenance";
const MINIMUM_INTERVAL_MINUTES = 6 * 60;

/** Sets the work of the periodic task. Call it at the entry file's module scope, which headless starts also run. */
export function defineBackgroundTask(run: () => Promise<void>): void {
    const { BackgroundTaskResult } = nativePackages.loadBackgroundTask();
    nativePackages.loadTaskManager().defineTask(TASK_NAME, async () => {
        try {
            await run();
            return BackgroundTaskResult.Success;
        } catch (error) {
            console.error(`Background task "${TASK_NAME}" failed`, error);
            return BackgroundTaskResult.Failed;
        }
    });
}

/** Creates the service that schedules the periodic task with WorkManager. */
export function createBackgroundTask(): BackgroundTask {
    const { registerTaskAsync } = nativePackages.loadBackgroundTask();
    return { register: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }) };
}
