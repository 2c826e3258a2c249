import fs from "node:fs";
import { expect } from "@playwright/test";

import { clickButton, clickTab } from "../support/controls";
import { openApp, test } from "../support/fixtures";
import { openSettingsScreen } from "../support/navigation";
import { pickFile } from "../support/pick-file";

test("a downloaded backup restores favorites, history and user words after all data is deleted", async ({ page }) => {
    test.slow(true, "The app starts three times");
    await openApp(page);
    await clickButton(page, "Add a word");
    await page.getByRole("textbox", { name: "Word", exact: true }).fill("brblanina");
    await page.getByRole("textbox", { name: "Meanings" }).fill("grumbling");
    await clickButton(page, "Save");
    await clickButton(page, "Add to favorites");
    await expect(page.getByRole("button", { name: "Remove from favorites" })).toBeVisible();
    await openApp(page);
    await openSettingsScreen(page, "Backup");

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
        await clickTab(page, tab);
        await expect(page.getByTestId(`${tab.toLowerCase()}-list`)).toContainText(/brblanina.*grumbling/);
    }
});
