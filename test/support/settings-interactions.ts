import { act, screen, within } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

import type { Settings } from "@/models/settings";

import { pressButton, pressControl } from "./interactions";
import { createTestDevice, renderApp } from "./render-app";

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

/** Returns the labels of Home's tabs in display order. */
export function getHomeTabLabels() {
    return within(screen.getByTestId("home-tabs"))
        .getAllByRole("tab")
        .map((tab) => tab.props.accessibilityLabel);
}

/** Replaces the `AppState` mock for one test file. The returned function sends the app to `state`. */
export function mockAppState() {
    const listeners = new Set<(state: AppStateStatus) => void>();
    beforeEach(() => {
        AppState.currentState = "active";
        jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
            listeners.add(listener);
            return { remove: () => listeners.delete(listener) };
        });
    });
    return (state: AppStateStatus) =>
        act(async () => {
            AppState.currentState = state;
            [...listeners].forEach((listener) => listener(state));
        });
}
