import { fireEventAsync, screen, within } from "@testing-library/react-native";

import { pressButton, pressControl } from "./interactions";
import { createTestDevice, renderApp } from "./render-app";
import { SAMPLE_BOARD } from "./sample-board";

/** Starts the app on a fresh device, and opens the game `title` from the Learn tab. */
export async function renderGame(title: string) {
    const device = await createTestDevice();
    await renderApp(device.services);
    await pressControl("tab", "Learn");
    await pressButton(new RegExp(`^${title}, `));
    return device;
}

/** Starts the app on a fresh device, and a word grid game on the sample board. */
export async function startSampleBoard() {
    const device = await renderGame("Word grid");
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
        await fireEventAsync(cells[cellIndex], "accessibilityAction", { nativeEvent: { actionName: "activate" } });
    }
    await pressButton("Submit word");
}
