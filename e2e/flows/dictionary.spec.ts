import { expect } from "@playwright/test";

import { clickTab } from "../support/controls";
import { openApp, test } from "../support/fixtures";

test("a word found by its form and starred is still a favorite after a reload", async ({ page }) => {
    await openApp(page);
    await page.getByLabel("Search the dictionary").pressSequentially("went");
    await page.getByTestId("suggestions").getByRole("button", { name: /^go,/ }).click();
    await expect(page.getByRole("link", { name: /^ísť/ }).first()).toBeVisible();
    await page.getByRole("button", { name: "Add to favorites" }).click();
    await expect(page.getByRole("button", { name: "Remove from favorites" })).toBeVisible();

    await page.reload();
    await clickTab(page, "Favorites");

    await expect(page.getByTestId("favorites-list").getByRole("button", { name: /^go,/ })).toBeVisible();
});

test("a tap on the text of a meaning leads to the entry of one of its translations", async ({ page }) => {
    await openApp(page);
    await page.getByLabel("Search the dictionary").fill("book");
    await page
        .getByTestId("suggestions")
        .getByRole("button", { name: /^book,/ })
        .click();
    // The sense's link covers its text, so the click must skip the hit-target check.
    await page.getByText(/^a written work/).click({ force: true });
    await page.getByRole("button", { name: /^knižka,/ }).click();

    await expect(page.getByRole("heading", { name: "knižka" })).toBeVisible();
});

test("the visible rows keep their position while the word list loads rows above them", async ({ page }) => {
    await openApp(page, { settings: { suggestApp: { on: false, max: 8 } } });
    await page.getByLabel("Search the dictionary").fill("house");
    const anchorRow = page.getByTestId("word-list").getByRole("button", { name: /^house,/ });
    await anchorRow.hover();

    const getScrollOffset = () => page.getByTestId("word-list").evaluate((list) => list.scrollTop);
    const initialOffset = await getScrollOffset();

    await page.mouse.wheel(0, -150);
    await expect.poll(getScrollOffset).toBeGreaterThan(initialOffset);

    await expect(anchorRow).toBeInViewport();
});

test("the word list keeps loading rows below", async ({ page }) => {
    await openApp(page, { settings: { suggestApp: { on: false, max: 8 } } });
    await page.getByLabel("Search the dictionary").fill("hu");
    const wordList = page.getByTestId("word-list");
    await wordList.getByRole("button", { name: /^hub,/ }).hover();

    await expect(async () => {
        await page.mouse.wheel(0, 2000);
        expect(await wordList.getByRole("button", { name: /^i/ }).count()).toBeGreaterThan(0);
    }).toPass({ intervals: [200] });
});
