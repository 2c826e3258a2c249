import { createCoreServices } from "@/services/create-core-services";

import type { FakeServices } from "../fakes/create-fake-services";
import { simulateFailure } from "../fakes/simulate-failure";

/** Backs the fake clock, random source, locale and key-value store with the browser's. Their controls still apply. */
export function connectBrowserCoreServices({ clock, random, locale, keyValueStore }: FakeServices): void {
    const browser = createCoreServices();

    let offsetMs = 0;
    clock.getNow = () => new Date(Date.now() + offsetMs);
    clock.setNow = (now) => {
        offsetMs = now.getTime() - Date.now();
    };
    clock.advanceTime = (durationMs) => {
        offsetMs += durationMs;
    };

    random.seed = browser.random.createSeed();
    locale.languageCodes = browser.locale.getLanguageCodes();

    keyValueStore.getItem = async (key) => {
        simulateFailure(keyValueStore.shouldFailReads, "keyValueStore.getItem");
        return browser.keyValueStore.getItem(key);
    };
    keyValueStore.setItem = async (key, value) => {
        simulateFailure(keyValueStore.shouldFailWrites, "keyValueStore.setItem");
        await browser.keyValueStore.setItem(key, value);
    };
}
