import type { AndroidHaptics } from "expo-haptics";

import { nativePackages } from "@/services/native-packages";

export type Haptics = { playSelection(): void; playSuccess(): void; playError(): void };

/** Creates haptics that follow the system's touch feedback setting. */
export function createHaptics(): Haptics {
    const haptics = nativePackages.loadHaptics();

    function playEffect(effect: AndroidHaptics): void {
        // Older Android versions reject effects that they lack, and no action depends on the feedback.
        haptics.performAndroidHapticsAsync(effect).catch(() => undefined);
    }

    return {
        playSelection: () => playEffect(haptics.AndroidHaptics.Clock_Tick),
        playSuccess: () => playEffect(haptics.AndroidHaptics.Confirm),
        playError: () => playEffect(haptics.AndroidHaptics.Reject),
    };
}
