import { useEffect } from "react";

import { useServices } from "@/context/runtime-context";
import { useSyncTask } from "@/hooks/settings/use-sync-task";
import { useIsAppActive } from "@/hooks/use-is-app-active";
import { useSetting } from "@/hooks/use-settings";
import { runScheduledBackup } from "@/tasks/run-backup";

/**
 * Registers the background task, and checks the backup schedule at start, on resume and after it changes, because
 * Android runs that task only with a network connection and while the app is not in the foreground.
 */
export default function BackupSync(): null {
    const { backgroundTask } = useServices();
    const { provider, directoryUri, schedule, lastStatus } = useSetting("backup");
    // Picking the same directory again changes nothing but the status.
    const isPending = lastStatus === "";
    const inputKey = JSON.stringify([provider, directoryUri, schedule, isPending, useIsAppActive()]);

    useEffect(() => {
        backgroundTask.register().catch((error: unknown) => console.warn("backgroundTask.register failed", error));
    }, [backgroundTask]);

    useSyncTask(runScheduledBackup, inputKey, (error) => console.warn("runScheduledBackup failed", error));
    return null;
}
