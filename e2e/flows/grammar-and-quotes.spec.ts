import { expect } from "@playwright/test";

import { clickButton, clickTab, getButton } from "../support/controls";
import { advanceDays } from "../support/fake-services";
import { openApp, test } from "../support/fixtures";
import { openActivity } from "../support/navigation";

test("a finished lesson leads to the next one, and its score and streak survive a restart", async ({ page }) => {
    await openActivity(page, "Grammar");
    await clickButton(page, "Open lesson");
    await page.getByRole("radio", { name: "Read in Slovak" }).click();
    await clickButton(page, "Start quiz");

    let correctCount = 0;
    for (const buttonName of [...Array(5).fill("Next"), "See result"]) {
        await page.getByTestId("answer-option").first().click();
        await expect(page.getByRole("heading", { name: "Why" })).toBeVisible();
        correctCount += 1 - (await getButton(page, /, wrong answer$/).count());
        await clickButton(page, buttonName);
    }
    await expect(page.getByText(`${correctCount} of 6 correct`)).toBeVisible();
    await clickButton(page, "Next lesson");
    await expect(page.getByRole("heading", { name: "Členy" })).toBeVisible();

    await openApp(page);
    await clickTab(page, "Learn");
    await expect(page.getByText("1-day streak")).toBeVisible();
    await clickButton(page, "Grammar, 1 of 30 lessons");
    await expect(getButton(page, `The verb be, best score ${Math.round((correctCount * 100) / 6)}`)).toBeVisible();
});

test("a quote is added, edited after a restart, and deleted", async ({ page }) => {
    const textField = page.getByRole("textbox", { name: "Quote" });
    await openApp(page);
    await clickButton(page, /^Quote of the day:/);
    await clickButton(page, "Add a quote");
    await textField.fill("Keep going.");
    await page.getByRole("textbox", { name: "Author" }).fill("Grandma");
    await clickButton(page, "Save");
    await expect(page.getByTestId("quote-card")).toHaveText([/Keep going\.Grandma/]);

    await openApp(page);
    await clickButton(page, /^Quote of the day:/);
    await page.getByRole("radio", { name: "Mine" }).click();
    await clickButton(page, "Edit quote");
    await textField.fill("Keep learning.");
    await clickButton(page, "Save");
    await expect(page.getByTestId("quote-card")).toHaveText([/Keep learning\.Grandma/]);

    await clickButton(page, "Edit quote");
    await clickButton(page, "Delete quote");
    await clickButton(page, "Delete");
    await expect(page.getByText("No quotes of your own yet")).toBeVisible();
});

test("Home shows another quote the next day", async ({ page }) => {
    await openApp(page);
    const card = getButton(page, /^Quote of the day:/);
    const previousLabel = (await card.getAttribute("aria-label"))!;
    await advanceDays(page, 1);

    await expect(card).not.toHaveAttribute("aria-label", previousLabel);
});
