import { expect, type Page } from "@playwright/test";

import { openApp, test } from "../support/fixtures";
import { advanceDays } from "../support/study";

function getButton(page: Page, name: string | RegExp) {
    return page.getByRole("button", { name, exact: true });
}

test("a finished lesson leads to the next one, and its score and streak survive a restart", async ({ page }) => {
    await openApp(page);
    await page.getByRole("tab", { name: "Learn" }).click();
    await getButton(page, /^Grammar,/).click();
    await getButton(page, "Open lesson").click();
    await page.getByRole("radio", { name: "Read in Slovak" }).click();
    await getButton(page, "Start quiz").click();

    let correctCount = 0;
    for (const buttonName of [...Array(5).fill("Next"), "See result"]) {
        await page.getByTestId("answer-option").first().click();
        await expect(page.getByRole("heading", { name: "Why" })).toBeVisible();
        correctCount += 1 - (await getButton(page, /, wrong answer$/).count());
        await getButton(page, buttonName).click();
    }
    await expect(page.getByText(`${correctCount} of 6 correct`)).toBeVisible();
    await getButton(page, "Next lesson").click();
    await expect(page.getByRole("heading", { name: "Členy" })).toBeVisible();

    await openApp(page);
    await page.getByRole("tab", { name: "Learn" }).click();
    await expect(page.getByText("1-day streak")).toBeVisible();
    await getButton(page, "Grammar, 1 of 30 lessons").click();
    await expect(getButton(page, `The verb be, best score ${Math.round((correctCount * 100) / 6)}`)).toBeVisible();
});

test("a quote is added, edited after a restart, and deleted", async ({ page }) => {
    const textField = page.getByRole("textbox", { name: "Quote" });
    await openApp(page);
    await getButton(page, /^Quote of the day:/).click();
    await getButton(page, "Add a quote").click();
    await textField.fill("Keep going.");
    await page.getByRole("textbox", { name: "Author" }).fill("Grandma");
    await getButton(page, "Save").click();
    await expect(page.getByTestId("quote-card")).toHaveText([/Keep going\.Grandma/]);

    await openApp(page);
    await getButton(page, /^Quote of the day:/).click();
    await page.getByRole("radio", { name: "Mine" }).click();
    await getButton(page, "Edit quote").click();
    await textField.fill("Keep learning.");
    await getButton(page, "Save").click();
    await expect(page.getByTestId("quote-card")).toHaveText([/Keep learning\.Grandma/]);

    await getButton(page, "Edit quote").click();
    await getButton(page, "Delete quote").click();
    await getButton(page, "Delete").click();
    await expect(page.getByText("No quotes of your own yet")).toBeVisible();
});

test("Home shows another quote the next day", async ({ page }) => {
    await openApp(page);
    const card = getButton(page, /^Quote of the day:/);
    const previousLabel = (await card.getAttribute("aria-label"))!;
    await advanceDays(page, 1);

    await expect(card).not.toHaveAttribute("aria-label", previousLabel);
});
