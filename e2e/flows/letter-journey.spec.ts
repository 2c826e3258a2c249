import { expect } from "@playwright/test";

import { clickButton, clickTab, getButton } from "../support/controls";
import { DEVICE_PAGE_PATH, openPanel, sendText } from "../support/device-page";
import { openApp, test } from "../support/fixtures";

const SENTENCE = "Na túto škodu sa poistenie nevzťahuje.";
const FIRST_ROWS = {
    "poistneho obdobia": /^poistné obdobie,.*insurance period/,
    plnenia: /^plnenie,.*payout/,
    neuhradene: /^neuhradený,.*unpaid/,
    "osobnych udajov": /^osobné údaje,.*personal data/,
    "fakturu prilozte": /^faktúra,.*invoice/,
    neevidujeme: /^evidovať,.*have on record/,
};

test("an English speaker reads a letter from an insurer, typing without diacritics", async ({ page }) => {
    const searchField = page.getByLabel("Search the dictionary");
    const firstRow = page.getByTestId("suggestions").getByRole("button").first();
    await openApp(page, { path: DEVICE_PAGE_PATH });
    await openPanel(page, "Slovko");

    await test.step("the first row has the lemma and the meaning that the letter needs", async () => {
        for (const [query, expectedName] of Object.entries(FIRST_ROWS)) {
            await searchField.fill(query);
            await expect(firstRow).toHaveAccessibleName(expectedName);
        }
    });

    await test.step("a negated verb shows its negation in the row and in the entry", async () => {
        await expect(firstRow).toContainText("negative of evidovať");
        await firstRow.click();
        await clickButton(page, "Add to favorites");
        await expect(getButton(page, "Remove from favorites")).toBeVisible();
        await expect(page.getByText("negative of evidovať").filter({ visible: true })).toHaveCount(1);
        await clickButton(page, "Back");
    });

    await test.step("a shared sentence opens at its negated reflexive verb", async () => {
        const instantWindow = page.getByTestId("instant-window");
        await sendText(page, SENTENCE);
        await expect(instantWindow).toContainText("negative of vzťahovať sa");
        await clickButton(page, "škodu");
        await expect(instantWindow).toContainText("damage");
        await clickButton(page, "Favorite");
        await page.keyboard.press("Escape");
        await expect(instantWindow).toBeHidden();
    });

    await test.step("a word added in the editor is found without diacritics", async () => {
        await searchField.fill("devinkulacia");
        await clickButton(page, "Add this word");
        await page.getByRole("textbox", { name: "Word", exact: true }).fill("devinkulácia");
        await page.getByRole("button", { name: /^Language/ }).click();
        await page.getByRole("radio", { name: "Slovak", exact: true }).click();
        await page.getByRole("textbox", { name: "Meanings" }).fill("release of an assigned payout");
        await clickButton(page, "Save");
        await clickButton(page, "Back");
        await expect(firstRow).toHaveAccessibleName(/^devinkulácia,.*release of an assigned payout/);
    });

    await test.step("both starred words are favorites", async () => {
        await searchField.clear();
        await clickTab(page, "Favorites");
        await expect(page.getByTestId("favorites-list")).toContainText("evidovať");
        await expect(page.getByTestId("favorites-list")).toContainText("škoda");
    });
});
