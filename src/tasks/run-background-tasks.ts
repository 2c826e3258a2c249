import { loadRuntime } from "@/context/runtime";
import type { Services } from "@/services/services";
import { runScheduledBackup } from "@/tasks/run-backup";
import { syncNotifications } from "@/tasks/sync-notifications";
import { syncWallpaper } from "@/tasks/sync-wallpaper";

const TASKS = [runScheduledBackup, syncNotifications, syncWallpaper];

/** Runs every periodic task to its end, and then rejects with the first failure, if there was one. */
export async function runBackgroundTasks(services: Services): Promise<void> {
    const runtime = await loadRuntime(services);
    const results = await Promise.allSettled(TASKS.map((runTask) => runTask(runtime)));
    const failure = results.find((result) => result.status === "rejected");
    if (failure) {
        throw failure.reason;
    }
}
