import type { Page } from "@playwright/test";
import { millisecondsInDay } from "date-fns/constants";

import type { FakeServices } from "../../dev/fakes/create-fake-services";

declare const fakeServices: FakeServices;

/** Assigns `controls` to the fake service `name`. */
export function configureFake<Name extends keyof FakeServices>(
    page: Page,
    name: Name,
    controls: Partial<FakeServices[Name]>,
) {
    const patch: { name: keyof FakeServices; controls: object } = { name, controls };
    return page.evaluate((value) => void Object.assign(fakeServices[value.name], value.controls), patch);
}

export function advanceSeconds(page: Page, durationSec: number) {
    return page.evaluate((durationMs) => fakeServices.clock.advanceTime(durationMs), durationSec * 1000);
}

/** Moves the clock forward, and brings the app to the foreground so that it notices the new day. */
export function advanceDays(page: Page, dayCount: number) {
    return page.evaluate((durationMs) => {
        fakeServices.clock.advanceTime(durationMs);
        document.dispatchEvent(new Event("visibilitychange"));
    }, dayCount * millisecondsInDay);
}
