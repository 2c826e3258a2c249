import type { Page } from "@playwright/test";

import { getCellCenter } from "@/domain/word-grid/geometry";
import type { Point } from "@/models/geometry";

import { SAMPLE_BOARD } from "../../test/support/sample-board";
import { getBoundingBox } from "./device-page";
import { configureFake } from "./fake-services";

const GRID_SIZE = SAMPLE_BOARD.rows.length;

/** Makes the next game use the sample board. */
export function seedSampleBoard(page: Page) {
    return configureFake(page, "random", { seed: SAMPLE_BOARD.seed });
}

/** Drags through `points` of the sample board, which are in cell units, without releasing the pointer. */
export async function dragThroughPoints(page: Page, [start, ...points]: Point[]) {
    const box = await getBoundingBox(page.getByTestId("board"));
    const cellWidth = box.width / GRID_SIZE;
    await page.mouse.move(box.x + start.x * cellWidth, box.y + start.y * cellWidth);
    await page.mouse.down();
    for (const { x, y } of points) {
        await page.mouse.move(box.x + x * cellWidth, box.y + y * cellWidth, { steps: 4 });
    }
}

/** Drags through the cell centers of `path` without releasing the pointer. */
export function dragThroughCells(page: Page, path: number[]) {
    const centers = path.map((cellIndex) => getCellCenter(cellIndex, GRID_SIZE));
    return dragThroughPoints(page, centers);
}

export async function dragWord(page: Page, path: number[]) {
    await dragThroughCells(page, path);
    await page.mouse.up();
}

export async function tapCells(page: Page, path: number[]) {
    for (const cellIndex of path) {
        await page.getByTestId("board").getByRole("button").nth(cellIndex).click();
    }
}

/** Types `guess` into the field of a game and presses Enter. */
export async function typeGuess(page: Page, guess: string) {
    await page.getByRole("textbox").fill(guess);
    await page.keyboard.press("Enter");
}
