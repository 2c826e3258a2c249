import { SAMPLE_BOARD } from "../../test/support/sample-board";
import { advanceSeconds, dragThroughCells, dragWord, seedSampleBoard, tapCells, typeGuess } from "../support/games";
import { captureLoadStates } from "../support/load-states";
import { defineScenario, type Scenario } from "../support/screenshot-scenario";

const KEYBOARD_HEIGHT = 290;

async function captureCircleQuiz(scenario: Scenario) {
    const { page, strings, captureScreenshot } = scenario;
    const { circle } = strings.games;
    const tile = page.getByRole("button", { name: circle.title });
    await tile.waitFor();
    await captureLoadStates(scenario, "circle-map", () => tile.click());
    const playButton = page.getByRole("button", { name: circle.playLevel.replace("{{levelNumber}}", "1") });
    await playButton.waitFor();
    await captureScreenshot("circle-map-new");

    await playButton.click();
    for (const word of ["milk", "house", "book", "water"]) {
        await typeGuess(page, word);
        await page.getByRole("button", { name: circle.nextLevel }).click();
    }
    await captureScreenshot("circle-run-start");
    await advanceSeconds(page, 9);
    await captureScreenshot("circle-run");

    // The preview has no keyboard, so a lower window stands in for the space above it.
    const viewport = page.viewportSize()!;
    await page.setViewportSize({ ...viewport, height: viewport.height - KEYBOARD_HEIGHT });
    await typeGuess(page, "maple");
    await captureScreenshot("circle-run-keyboard");
    await page.setViewportSize(viewport);

    await typeGuess(page, "apple");
    await page.getByRole("button", { name: /^apple,/ }).waitFor();
    await captureScreenshot("circle-result");
    await page.getByRole("button", { name: strings.common.actions.close }).click();
    await captureScreenshot("circle-map");
    await page.getByRole("button", { name: strings.common.actions.back, exact: true }).click();
    await tile.getByText("·").waitFor();
}

async function captureWordGrid(scenario: Scenario) {
    const { page, strings, captureScreenshot } = scenario;
    const { grid } = strings.games;
    const { paths } = SAMPLE_BOARD;
    const pressButton = (name: string) => page.getByRole("button", { name, exact: true }).click();
    await captureLoadStates(scenario, "grid-setup", () => page.getByRole("button", { name: grid.title }).click());
    await captureScreenshot("grid-setup-new");

    await seedSampleBoard(page);
    await captureLoadStates(scenario, "grid-run", () => pressButton(grid.play));
    await dragWord(page, paths.frn);
    await captureScreenshot("grid-run-unknown");
    await dragWord(page, paths.cat);
    await dragWord(page, paths.trees);
    await captureScreenshot("grid-run-accepted");
    await dragThroughCells(page, paths.tree);
    await captureScreenshot("grid-run-drag");
    await page.mouse.up();

    await pressButton(grid.finish);
    const showPathButton = page.getByRole("button", { name: grid.result.showOnBoard.replace("{{text}}", "cat") });
    await showPathButton.waitFor();
    await captureScreenshot("grid-result");
    await showPathButton.scrollIntoViewIfNeeded();
    await captureScreenshot("grid-result-words");
    await showPathButton.click();
    await captureScreenshot("grid-result-path");
    await page.keyboard.press("Escape");
    await pressButton(strings.common.actions.done);
    await captureScreenshot("grid-setup");

    await page.getByRole("radio", { name: "8×8" }).click();
    await pressButton(grid.play);
    await tapCells(page, [9, 10, 19, 27]);
    await captureScreenshot("grid-run-taps");
    await pressButton(grid.finish);
    await page.getByRole("button", { name: grid.result.showMore }).waitFor();
    await captureScreenshot("grid-result-unscored");
}

defineScenario("games", async (scenario) => {
    await scenario.openApp();
    await scenario.page.getByRole("tab", { name: scenario.strings.common.tabs.Learn }).click();
    await captureCircleQuiz(scenario);
    await captureWordGrid(scenario);
});
