import { useIsFocused } from "@react-navigation/native";
import { useCallback, useRef, useSyncExternalStore } from "react";

import { useServices } from "@/context/runtime-context";
import { useIsAppActive } from "@/hooks/use-is-app-active";

const TICK_INTERVAL_MS = 100;

/** Returns the whole seconds for which `isEnabled` held with the screen focused and the app in the foreground. */
export function useStopwatch(isEnabled: boolean): number {
    const { clock, instantWindow } = useServices();
    const isFocused = useIsFocused();
    const isAppActive = useIsAppActive();
    const isRunning = isEnabled && isFocused && isAppActive;
    const elapsedMsRef = useRef(0);

    const subscribeToTicks = useCallback(
        (listener: () => void) => {
            if (!isRunning) {
                return () => undefined;
            }
            let lastTickMs = clock.getNow().getTime();
            const handleTick = (): void => {
                const nowMs = clock.getNow().getTime();
                // The Instant Window makes the whole app active although the game stays in the background.
                if (!instantWindow.isInFront()) {
                    // The device clock can be set back during a game.
                    elapsedMsRef.current += Math.max(0, nowMs - lastTickMs);
                }
                lastTickMs = nowMs;
                listener();
            };
            const intervalId = setInterval(handleTick, TICK_INTERVAL_MS);
            return () => {
                clearInterval(intervalId);
                handleTick();
            };
        },
        [clock, instantWindow, isRunning],
    );

    return useSyncExternalStore(subscribeToTicks, () => Math.floor(elapsedMsRef.current / 1000));
}
