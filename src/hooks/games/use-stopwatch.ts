import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";

import { useServices } from "@/context/runtime-context";
import { useIsAppActive } from "@/hooks/use-is-app-active";

const TICK_INTERVAL_MS = 100;

/** Returns the whole seconds for which `isEnabled` held with the screen focused and the app in the foreground. */
export function useStopwatch(isEnabled: boolean): number {
    const { clock } = useServices();
    const isFocused = useIsFocused();
    const isAppActive = useIsAppActive();
    const isRunning = isEnabled && isFocused && isAppActive;
    const accumulatedMsRef = useRef(0);
    const [elapsedSec, setElapsedSec] = useState(0);

    useEffect(() => {
        if (!isRunning) {
            return undefined;
        }
        let lastTickMs = clock.getNow().getTime();
        const accumulateTime = (): void => {
            const nowMs = clock.getNow().getTime();
            // The device clock can be set back during a game.
            accumulatedMsRef.current += Math.max(0, nowMs - lastTickMs);
            lastTickMs = nowMs;
        };
        const intervalId = setInterval(() => {
            accumulateTime();
            setElapsedSec(Math.floor(accumulatedMsRef.current / 1000));
        }, TICK_INTERVAL_MS);

        return () => {
            clearInterval(intervalId);
            accumulateTime();
        };
    }, [clock, isRunning]);

    return elapsedSec;
}
