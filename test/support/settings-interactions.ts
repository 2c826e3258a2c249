import type { Settings } from "@/models/settings";

import { pressButton, pressControl } from "./interactions";
import { renderApp } from "./render-app";
import { createTestDevice } from "./test-device";

/** Opens the screen behind the row `name` of the More tab. */
export async function openSettingsScreen(name: string) {
    await pressControl("tab", "More");
    await pressButton(name);
}

/** Starts the app on a fresh device with `settings`, and opens the screen behind the row `name` of the More tab. */
export async function renderSettingsScreen(name: string, settings?: Partial<Settings>) {
    const device = await createTestDevice(settings);
    await renderApp(device.services);
    await openSettingsScreen(name);
    return device;
}

/** Opens the sheet of the row `rowLabel`, whatever its value, and selects `optionLabel`. */
export async function selectOption(rowLabel: string, optionLabel: string) {
    await pressButton(new RegExp(`^${rowLabel}, `));
    await pressControl("radio", optionLabel);
}
