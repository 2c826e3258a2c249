import { expect, type Page } from "@playwright/test";

import { clickButton, clickTab } from "../support/controls";
import { advanceDays } from "../support/fake-services";
import { openApp, test } from "../support/fixtures";
import { openActivity } from "../support/navigation";
import { dragFlashCard, selectFiveQuestions } from "../support/study";

function expectHeading(page: Page, name: string) {
    return expect(page.getByRole("heading", { name, exact: true })).toBeVisible();
}

async function swipeFlashCard(page: Page, distance: number, expectedHeading: string) {
    await dragFlashCard(page, distance);
    await page.mouse.up();
    await expectHeading(page, expectedHeading);
}

test("swiped flash cards are rated, and the unknown ones are due the next day", async ({ page }) => {
    await openActivity(page, "Flash cards");
    await page.getByRole("radio", { name: "5", exact: true }).click();
    await clickButton(page, "Start round");
    await swipeFlashCard(page, -160, "2 of 5");
    await clickButton(page, "Undo the last rating");
    await expectHeading(page, "1 of 5");

    await swipeFlashCard(page, 160, "2 of 5");
    await swipeFlashCard(page, -160, "3 of 5");
    await swipeFlashCard(page, -24, "3 of 5");
    await swipeFlashCard(page, 160, "4 of 5");
    await swipeFlashCard(page, 160, "5 of 5");
    await page.getByTestId("flash-card").click();
    await clickButton(page, "Still learning");
    await expect(page.getByText("You knew 3 of 5")).toBeVisible();
    await clickButton(page, "Done");
    await expect(page.getByText("3 known")).toBeVisible();

    await advanceDays(page, 1);
    await expect(page.getByText("2 words to review")).toBeVisible();
    await clickButton(page, "Start review");
    await swipeFlashCard(page, 160, "2 of 2");
    await swipeFlashCard(page, -160, "Result");
    await clickButton(page, "Practice these again");
    await expectHeading(page, "1 of 1");
    await swipeFlashCard(page, 160, "Result");
    await clickButton(page, "Done");
    await expect(page.getByText("All done for today")).toBeVisible();
    await expect(page.getByText("2-day streak")).toBeVisible();
});

test("a finished test shows its score in the result and, after a restart, in Stats", async ({ page }) => {
    await openActivity(page, "Test");
    await selectFiveQuestions(page, "Decrease: Number of questions");
    await clickButton(page, "Start test");
    let correctCount = 0;
    for (const buttonName of ["Next", "Next", "Next", "Next", "See result"]) {
        await page.getByTestId("answer-option").first().click();
        await expect(page.getByRole("button", { name: /, right answer$/ })).toHaveCount(1);
        correctCount += 1 - (await page.getByRole("button", { name: /, wrong answer$/ }).count());
        await clickButton(page, buttonName);
    }
    await expect(page.getByLabel(`Score: ${correctCount * 20} out of 100`)).toBeVisible();
    await expect(page.getByRole("link")).toHaveCount(5 - correctCount);

    await openApp(page);
    await clickTab(page, "Stats");
    await expect(page.getByLabel(`Test average: ${correctCount * 20}%`)).toBeVisible();
});
