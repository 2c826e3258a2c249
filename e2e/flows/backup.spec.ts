import fs from "node:fs";
import { expect, type Page } from "@playwright/test";

import { openApp, test } from "../support/fixtures";
import { pickFile } from "../support/pick-file";

function clickButton(page: Page, name: string) {
    return page.getByRole("button", { name, exact: true }).click();
}

async function reopenSettingsScreen(page: Page, name: string) {
    await openApp(page);
    await page.getByRole("tab", { name: "More" }).click();
    await clickButton(page, name);
}

test("a downloaded backup brings back favorites, history and user words after all data is deleted", async ({
    page,
}) => {
    test.slow(true, "The app starts three times");
    await openApp(page);
    await clickButton(page, "Add a word");
    await page.getByRole("textbox", { name: "Word", exact: true }).fill("brblanina");
    await page.getByRole("textbox", { name: "Meanings" }).fill("grumbling");
    await clickButton(page, "Save");
    await clickButton(page, "Add to favorites");
    await expect(page.getByRole("button", { name: "Remove from favorites" })).toBeVisible();
    await reopenSettingsScreen(page, "Backup");

    const download = page.waitForEvent("download");
    await clickButton(page, "Export a backup");
    const file = await download;
    const content = fs.readFileSync(await file.path());
    await clickButton(page, "Delete all data");
    await clickButton(page, "Delete everything");
    await expect(page.getByText("Your data was deleted")).toBeVisible();

    await pickFile(page, "Import a backup", file.suggestedFilename(), content.subarray(0, 100));
    await expect(page.getByText("This file is incomplete or damaged")).toBeVisible();
    await clickButton(page, "OK");
    await pickFile(page, "Import a backup", file.suggestedFilename(), content);
    await clickButton(page, "Restore");
    for (const section of ["Favorites", "History", "Custom words"]) {
        await expect(page.getByLabel(`${section}, 1 added`)).toBeVisible();
    }

    await openApp(page);
    for (const tab of ["Favorites", "History"]) {
        await page.getByRole("tab", { name: tab }).click();
        await expect(page.getByTestId(`${tab.toLowerCase()}-list`)).toContainText(/brblanina.*grumbling/);
    }
});
