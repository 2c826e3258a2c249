import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

import { useRuntime } from "@/context/runtime-context";
import type { SyncTask } from "@/tasks/create-sync-task";

/** Lets the first screen's queries run first, and merges a burst of changes into one run. */
const DEBOUNCE_MS = 1000;

/** Runs `task` shortly after mounting and after each change of `inputKey`, and at once when the user leaves the app. */
export function useSyncTask(task: SyncTask, inputKey: string, onError: (error: unknown) => void): void {
    const runtime = useRuntime();
    const runTask = useEffectEvent(() => task(runtime).catch(onError));

    useEffect(() => {
        const timeoutId = setTimeout(() => runTask(), DEBOUNCE_MS);
        // Android pauses timers in the background. This run also picks up the words that were saved meanwhile.
        const subscription = AppState.addEventListener("change", (state) => {
            if (state === "background") {
                void runTask();
            }
        });
        return () => {
            clearTimeout(timeoutId);
            subscription.remove();
        };
    }, [inputKey]);
}
