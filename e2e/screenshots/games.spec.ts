import { readFileSync } from "node:fs";

import { SAMPLE_BOARD } from "../../test/support/sample-board";
import { clickButton, clickTab } from "../support/controls";
import { advanceSeconds } from "../support/fake-services";
import { dragThroughCells, dragWord, seedSampleBoard, tapCells, typeGuess } from "../support/games";
import { captureLoadStates, openIdleApp } from "../support/load-states";
import { restoreRows } from "../support/restore-rows";
import { defineScenario, type Scenario } from "../support/screenshot-scenario";

const KEYBOARD_HEIGHT = 290;

async function openLearnTab(scenario: Scenario) {
    await openIdleApp(scenario);
    await clickTab(scenario.page, scenario.strings.common.tabs.Learn);
}

/** The preview has no keyboard, so a lower window stands in for the space above it. */
async function captureAboveKeyboard({ page, captureScreenshot }: Scenario, name: string) {
    const viewport = page.viewportSize()!;
    await page.setViewportSize({ ...viewport, height: viewport.height - KEYBOARD_HEIGHT });
    await captureScreenshot(name);
    await page.setViewportSize(viewport);
}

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

    await typeGuess(page, "maple");
    await captureAboveKeyboard(scenario, "circle-run-keyboard");

    await typeGuess(page, "apple");
    await page.getByRole("button", { name: /^apple,/ }).waitFor();
    await captureScreenshot("circle-result");
    await page.getByRole("button", { name: strings.common.actions.close }).click();
    await captureScreenshot("circle-map");
    await clickButton(page, strings.common.actions.back);
    await tile.getByText("·").waitFor();
}

async function captureWordGrid(scenario: Scenario) {
    const { page, strings, captureScreenshot } = scenario;
    const { grid } = strings.games;
    const { paths } = SAMPLE_BOARD;
    await captureLoadStates(scenario, "grid-setup", () => page.getByRole("button", { name: grid.title }).click());
    await captureScreenshot("grid-setup-new");

    await seedSampleBoard(page);
    await captureLoadStates(scenario, "grid-run", () => clickButton(page, grid.play));
    await dragWord(page, paths.frn);
    await captureScreenshot("grid-run-unknown");
    await dragWord(page, paths.cat);
    await dragWord(page, paths.trees);
    await captureScreenshot("grid-run-accepted");
    await dragThroughCells(page, paths.tree);
    await captureScreenshot("grid-run-drag");
    await page.mouse.up();
    await clickButton(page, grid.typeWord);
    await page.getByRole("textbox").fill("STREET");
    await captureScreenshot("grid-run-typed");
    await typeGuess(page, "HOUSE");
    await captureScreenshot("grid-run-not-on-board");

    await clickButton(page, grid.finish);
    const showPathButton = page.getByRole("button", { name: grid.result.showOnBoard.replace("{{text}}", "cat") });
    await showPathButton.waitFor();
    await captureScreenshot("grid-result");
    await showPathButton.scrollIntoViewIfNeeded();
    await captureScreenshot("grid-result-words");
    await showPathButton.click();
    await captureScreenshot("grid-result-path");
    await page.keyboard.press("Escape");
    await clickButton(page, strings.common.actions.done);
    await captureScreenshot("grid-setup");

    await page.getByRole("radio", { name: "7×7" }).click();
    await clickButton(page, grid.play);
    await tapCells(page, [8, 9, 17, 24]);
    await captureScreenshot("grid-run-taps");
    await captureLoadStates(scenario, "grid-result", () => clickButton(page, grid.finish));
    await page.getByRole("button", { name: grid.result.showMore }).waitFor();
    await captureScreenshot("grid-result-unscored");
    await clickButton(page, strings.common.actions.done);
    await clickButton(page, strings.common.actions.back);
    await page.getByText(strings.learn.direction.label).scrollIntoViewIfNeeded();
    await captureScreenshot("learn-game-progress");
}

defineScenario("games", async (scenario) => {
    await openLearnTab(scenario);
    await captureCircleQuiz(scenario);
    await captureWordGrid(scenario);
});

defineScenario("largest word grid", async (scenario) => {
    const { page, strings, captureScreenshot } = scenario;
    await openLearnTab(scenario);
    await page.getByRole("button", { name: strings.games.grid.title }).click();
    await page.getByRole("radio", { name: "8×8" }).click();
    await clickButton(page, strings.games.grid.play);
    await page.getByTestId("board").waitFor();
    // Eight cells of 48 dp exceed a 360 dp window. The button that types a word is their alternative.
    await captureScreenshot("grid-run-largest", { minTargetWidth: 42 });
});

defineScenario("last circle quiz level", async (scenario) => {
    const { page, strings, captureScreenshot } = scenario;
    const { circle } = strings.games;
    const words = readFileSync("data/games/circle-levels.txt", "utf8").match(/^\w+/gm)!;
    const quizProgress = words.slice(0, -1).map((_word, index) => ({ level: index + 1, bestStars: 3 }));
    await scenario.openApp();
    await restoreRows(scenario, { quizProgress });
    await clickTab(page, strings.common.tabs.Learn);
    await page.getByRole("button", { name: circle.title }).click();
    await clickButton(page, circle.playLevel.replace("{{levelNumber}}", String(words.length)));
    await page.getByRole("textbox").waitFor();
    await advanceSeconds(page, 30);
    await captureAboveKeyboard(scenario, "circle-run-revealed");
    await typeGuess(page, words.at(-1)!);
    await page.getByRole("button", { name: circle.levelMap }).click();
    await captureScreenshot("circle-map-completed");
});
