import type { FakeServices } from "../../dev/fakes/create-fake-services";
import { getButton } from "./controls";
import { setDatabaseMode } from "./database-failures";
import type { Scenario } from "./screenshot-scenario";

declare const fakeServices: FakeServices;

/** Opens the app and waits for the word of the day, whose write would fail during the capture of an error state. */
export async function openIdleApp({ page, strings, openApp }: Scenario) {
    await openApp();
    await page.getByRole("heading", { name: strings.dictionary.wordOfDay }).waitFor();
}

/** Calls `openScreen`, captures NAME-loading and NAME-error, and then loads the screen with its retry button. */
export async function captureLoadStates(
    { page, strings, captureScreenshot }: Scenario,
    name: string,
    openScreen: () => Promise<void>,
) {
    const retryButton = getButton(page, strings.common.actions.retry);
    // The wallpaper sync reads the database shortly after start-up, and logs a warning if that fails.
    await page.waitForFunction(() => fakeServices.wallpaper.content !== null);
    await setDatabaseMode(page, "pending");
    await openScreen();
    await captureScreenshot(`${name}-loading`);
    await setDatabaseMode(page, "failing");
    await retryButton.waitFor();
    await captureScreenshot(`${name}-error`);
    await setDatabaseMode(page, "normal");
    await retryButton.click();
}
