import { expect, type Page } from "@playwright/test";

import { SAMPLE_BOARD } from "../../test/support/sample-board";
import { clickButton } from "../support/controls";
import { getBoundingBox } from "../support/device-page";
import { advanceSeconds } from "../support/fake-services";
import { test } from "../support/fixtures";
import { dragThroughCells, dragThroughPoints, dragWord, seedSampleBoard, tapCells, typeGuess } from "../support/games";
import { openActivity } from "../support/navigation";

const { paths } = SAMPLE_BOARD;

async function startSampleBoard(page: Page) {
    await openActivity(page, "Word grid");
    await seedSampleBoard(page);
    await clickButton(page, "Play");
}

async function startBoard(page: Page, sizeLabel: string) {
    await openActivity(page, "Word grid");
    await page.getByRole("radio", { name: sizeLabel }).click();
    await clickButton(page, "Play");
    return page.getByTestId("board").getByRole("button");
}

test("a circle quiz level is played to its end and unlocks the next", async ({ page }) => {
    await openActivity(page, "Circle quiz");
    await page.getByRole("button", { name: "Play level 1" }).click();
    await expect(page.getByRole("textbox", { name: "Missing word" })).toBeFocused();

    await test.step("an incorrect guess is named", async () => {
        await typeGuess(page, "silk");
        await expect(page.getByText("It isn’t “silk”.")).toBeVisible();
    });

    await test.step("the circle grows until it spans the diagonal of its container", async () => {
        const container = await getBoundingBox(page.getByRole("img", { name: "Hidden word" }));
        await advanceSeconds(page, 30);
        await expect
            .poll(async () => (await page.getByTestId("circle-mask").boundingBox())?.width)
            .toBeCloseTo(Math.hypot(container.width, container.height), 0);
    });

    await typeGuess(page, " MILK ");
    await expect(page.getByRole("heading", { name: "You got it" })).toBeVisible();
    await page.getByRole("button", { name: "Close" }).click();
    await expect(page.getByRole("button", { name: "Level 1, 1 of 3 stars" })).toBeVisible();
    await expect(page.getByRole("button", { name: "Play level 2" })).toBeVisible();
});

test("a word grid is played to its end with drags and taps", async ({ page }) => {
    await startSampleBoard(page);
    const selection = page.getByTestId("selection");

    await test.step("dragging back removes the last letter", async () => {
        await dragThroughCells(page, [...paths.cat, 9, 8]);
        await expect(selection).toHaveText("CAT");
        await page.mouse.up();
        await expect(selection).toContainText("+10 points");
    });

    await test.step("diagonals may cut the corners of other cells", async () => {
        const xCoordinates = [3.5, 2.8, 2.5, 1.8, 1.5, 1.5];
        const yCoordinates = [1.5, 1.85, 2.5, 2.15, 1.5, 0.5];
        await dragThroughPoints(
            page,
            xCoordinates.map((x, index) => ({ x, y: yCoordinates[index] })),
        );
        await page.mouse.up();
        await expect(selection).toContainText(/TREE.*\+20 points/);
    });

    await test.step("a word counts once", async () => {
        await dragWord(page, paths.cat);
        await expect(selection).toContainText("Already found");
    });

    await test.step("letters can be tapped instead", async () => {
        await tapCells(page, paths.trees);
        await page.getByRole("button", { name: "Submit word" }).click();
        await expect(page.getByLabel("Score: 60")).toBeVisible();
    });

    await advanceSeconds(page, 120);
    await page.getByLabel(/^Time: [23]:/).waitFor();
    await page.getByRole("button", { name: "Finish" }).click();
    await expect(page.getByRole("heading", { name: "60 points" })).toBeVisible();
    await expect(page.getByRole("heading", { name: /^Missed/ })).toBeVisible();

    await openActivity(page, "Word grid");
    await expect(page.getByLabel(/^Rank 1: score 60,/)).toBeVisible();
});

test("a word can be typed instead of selected", async ({ page }) => {
    await startSampleBoard(page);
    await page.getByRole("button", { name: "Type a word" }).click();
    await expect(page.getByRole("textbox", { name: "Your word" })).toBeFocused();
    await typeGuess(page, "Trees");

    await expect(page.getByTestId("selection")).toContainText(/TREES.*\+30 points/);
});

test("a tap selects its cell on an 8×8 board of 42×48 dp cells", async ({ page }) => {
    await page.setViewportSize({ width: 360, height: 640 });
    const cells = await startBoard(page, "8×8");

    for (const cellIndex of [0, 7, 48, 63]) {
        await tapCells(page, [cellIndex]);
        await expect(cells.nth(cellIndex)).toHaveAttribute("aria-selected", "true");
    }
    expect(await cells.first().boundingBox()).toMatchObject({ x: 12, width: 42, height: 48 });
});

test("a 7×7 board has 48 dp cells between the system bars of a small phone", async ({ page }) => {
    await page.setViewportSize({ width: 360, height: 568 });
    const cells = await startBoard(page, "7×7");
    await tapCells(page, [0]);

    expect(await cells.first().boundingBox()).toMatchObject({ width: 48, height: 48 });
    await expect(page.getByRole("button", { name: "Finish" })).toBeInViewport({ ratio: 1 });
});

test.describe("on a touch screen", () => {
    test.use({ hasTouch: true });

    test("a fast swipe with one event a cell selects the whole word", async ({ page, context }) => {
        await startSampleBoard(page);
        const session = await context.newCDPSession(page);

        for (const [index, cellIndex] of paths.tree.entries()) {
            const box = await getBoundingBox(page.getByTestId("board").getByRole("button").nth(cellIndex));
            await session.send("Input.dispatchTouchEvent", {
                type: index === 0 ? "touchStart" : "touchMove",
                touchPoints: [{ x: box.x + box.width / 2, y: box.y + box.height / 2 }],
            });
        }
        await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });

        await expect(page.getByTestId("selection")).toContainText(/TREE.*\+20 points/);
    });
});
