import type { Services } from "@/services/services";

import { simulateFailure } from "./simulate-failure";

export type FakeCoreServices = {
    /** Stands still until it is set or advanced. */
    clock: Services["clock"] & { setNow(now: Date): void; advanceTime(durationMs: number): void };
    /** `seed` is the next value of `createSeed`, and increases with each call. */
    random: Services["random"] & { seed: number };
    locale: Services["locale"] & { languageCodes: string[] };
    splashScreen: Services["splashScreen"] & { isHidden: boolean };
    keyValueStore: Services["keyValueStore"] & {
        values: Map<string, string>;
        shouldFailReads: boolean;
        shouldFailWrites: boolean;
    };
};

/** Creates a deterministic clock, random source, locale, splash screen and key-value store. */
export function createFakeCoreServices(): FakeCoreServices {
    let timestamp = new Date(2026, 2, 18, 10).getTime();
    const fakes: FakeCoreServices = {
        clock: {
            getNow: () => new Date(timestamp),
            setNow(now) {
                timestamp = now.getTime();
            },
            advanceTime(durationMs) {
                timestamp += durationMs;
            },
        },
        random: {
            seed: 1,
            createSeed: () => fakes.random.seed++,
            createUuid: () => `00000000-0000-4000-8000-${fakes.random.createSeed().toString(16).padStart(12, "0")}`,
        },
        locale: { languageCodes: ["en"], getLanguageCodes: () => fakes.locale.languageCodes },
        splashScreen: {
            isHidden: false,
            hide() {
                fakes.splashScreen.isHidden = true;
            },
        },
        keyValueStore: {
            values: new Map(),
            shouldFailReads: false,
            shouldFailWrites: false,
            async getItem(key) {
                simulateFailure(fakes.keyValueStore.shouldFailReads, "keyValueStore.getItem");
                return fakes.keyValueStore.values.get(key) ?? null;
            },
            async setItem(key, value) {
                simulateFailure(fakes.keyValueStore.shouldFailWrites, "keyValueStore.setItem");
                fakes.keyValueStore.values.set(key, value);
            },
        },
    };
    return fakes;
}
