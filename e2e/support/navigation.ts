import type { Page } from "@playwright/test";

import { clickButton, clickTab } from "./controls";
import { openApp } from "./fixtures";

/** Opens the screen behind the row `name` of the More tab. */
export async function openSettingsScreen(page: Page, name: string) {
    await clickTab(page, "More");
    await clickButton(page, name);
}

/** Starts the app, and opens the activity whose tile on the Learn tab has `title`. */
export async function openActivity(page: Page, title: string) {
    await openApp(page);
    await clickTab(page, "Learn");
    await clickButton(page, new RegExp(`^${title},`));
}
