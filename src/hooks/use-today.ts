import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { useServices } from "@/context/runtime-context";
import { toDateKey } from "@/utils/date";

const POLL_INTERVAL_MS = 60_000;

function subscribeToDateChanges(listener: () => void): () => void {
    const subscription = AppState.addEventListener("change", listener);
    const intervalId = setInterval(listener, POLL_INTERVAL_MS);
    return () => {
        subscription.remove();
        clearInterval(intervalId);
    };
}

/** Returns the local calendar day as YYYY-MM-DD, and renders again when it changes. */
export function useToday(): string {
    const { clock } = useServices();
    return useSyncExternalStore(subscribeToDateChanges, () => toDateKey(clock.getNow()));
}
