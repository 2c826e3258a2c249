import type { Haptics } from "@/services/haptics";

export type FakeHaptics = Haptics & { playedEffects: ("selection" | "success" | "error")[] };

/** Creates haptics that record each effect. */
export function createFakeHaptics(): FakeHaptics {
    const fake: FakeHaptics = {
        playedEffects: [],
        playSelection: () => void fake.playedEffects.push("selection"),
        playSuccess: () => void fake.playedEffects.push("success"),
        playError: () => void fake.playedEffects.push("error"),
    };
    return fake;
}
