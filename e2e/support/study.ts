import type { Page } from "@playwright/test";
import { millisecondsInDay } from "date-fns/constants";

import type { FakeServices } from "../../dev/fakes/create-fake-services";
import type { Scenario } from "./screenshot-scenario";

declare const fakeServices: FakeServices;

/** Opens the app and waits for the word of the day, whose write would fail during the capture of an error state. */
export async function openIdleApp({ page, strings, openApp }: Scenario) {
    await openApp();
    await page.getByRole("heading", { name: strings.dictionary.wordOfDay }).waitFor();
}

/** Presses the flash card and moves the pointer by `distance` pixels to the right, without releasing it. */
export async function dragFlashCard(page: Page, distance: number) {
    const card = page.getByTestId("flash-card");
    await card.hover();
    const box = (await card.boundingBox())!;
    await page.mouse.down();
    await page.mouse.move(box.x + box.width / 2 + distance, box.y + box.height / 2, { steps: 12 });
}

/** Moves the clock forward, and brings the app to the foreground so that it notices the new day. */
export function advanceDays(page: Page, dayCount: number) {
    return page.evaluate((durationMs) => {
        fakeServices.clock.advanceTime(durationMs);
        document.dispatchEvent(new Event("visibilitychange"));
    }, dayCount * millisecondsInDay);
}

/** Lowers the question count of the test setup from its default of 10 to 5. */
export async function selectFiveQuestions(page: Page, decreaseLabel: string) {
    for (let questionCount = 10; questionCount > 5; questionCount--) {
        await page.getByRole("button", { name: decreaseLabel }).click();
    }
}
