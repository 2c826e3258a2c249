import { screen, within } from "@testing-library/react-native";

import type { Services } from "@/services/services";

import { enterText, performAccessibilityAction, pressButton, pressControl } from "./interactions";
import { renderApp } from "./render-app";
import { SAMPLE_BOARD } from "./sample-board";
import { addEnglishFavorites } from "./study-words";
import { createTestDevice } from "./test-device";

/** Starts the app and opens the Learn tab. */
export async function renderLearnTab(services: Services) {
    await renderApp(services);
    await pressControl("tab", "Learn");
}

/** Starts the app on a device that has only the English `favorites`, and opens the Learn tab. */
export async function renderWithFavorites(favorites: string[]) {
    const device = await createTestDevice();
    await addEnglishFavorites(device.databases, favorites);
    await renderLearnTab(device.services);
    return device;
}

/** Calls `renderWithFavorites`, and opens the activity whose tile has `title`. */
export async function renderActivity(title: string, favorites: string[] = []) {
    const device = await renderWithFavorites(favorites);
    await pressButton(new RegExp(`^${title}, `));
    return device;
}

/** Submits `guess` in the first level of the circle quiz. */
export async function submitGuess(guess: string) {
    await enterText("Missing word · 4 letters", guess);
    await pressButton("Check");
}

/** Starts the app on a fresh device, and a word grid game on the sample board. */
export async function startSampleBoard() {
    const device = await renderActivity("Word grid");
    await pressControl("radio", "5×5");
    device.services.random.seed = SAMPLE_BOARD.seed;
    await pressButton("Play");
    await screen.findByTestId("board");
    return device;
}

/** Selects the letters of `text` on the sample board as a screen reader does, and submits them. */
export async function submitGridWord(text: keyof typeof SAMPLE_BOARD.paths) {
    const cells = within(screen.getByTestId("board")).getAllByRole("button");
    for (const cellIndex of SAMPLE_BOARD.paths[text]) {
        await performAccessibilityAction(cells[cellIndex], "activate");
    }
    await pressButton("Submit word");
}
