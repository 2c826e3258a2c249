import fs from "node:fs/promises";

import { expect } from "@playwright/test";

import { SAMPLE_SUBTITLES } from "../../dev/fakes/sample-subtitles";
import { clickButton, clickTab, getButton } from "../support/controls";
import { openApp, test } from "../support/fixtures";
import { pickFile } from "../support/pick-file";

test.beforeEach(async ({ page }) => {
    await openApp(page);
    await clickTab(page, "Translate");
});

test("glosses subtitles, opens a word and exports a playable file", async ({ page }) => {
    await pickFile(page, "Open a file", "episode.srt", SAMPLE_SUBTITLES);
    await page.getByText("swore", { exact: true }).click();
    await expect(page.getByRole("heading", { name: "swear", exact: true })).toBeVisible();
    await page.getByRole("button", { name: "Open in app" }).click();
    await expect(getButton(page, "Edit")).toBeVisible();
    await clickButton(page, "Back");

    const download = page.waitForEvent("download");
    await page.getByRole("button", { name: "Export" }).click();
    await page.getByRole("button", { name: "Subtitles (.srt)" }).click();

    const content = await fs.readFile(await (await download).path(), "utf8");
    expect(content).toMatch(/^4\n00:01:21,000 --> 00:01:24,600\n\{\\an8\}He swore .*\n<i>.*testify – .*<\/i>$/m);
});

test("shows the start of a 2 MB line before the rest is glossed", async ({ page }) => {
    await pickFile(page, "Open a file", "novel.txt", "".padEnd(2_097_152, "The witness will testify. "));

    await expect(page.getByRole("link", { name: /^testify: / }).first()).toBeVisible();
    await page.getByRole("button", { name: "Cancel" }).click();
    await expect(page.getByText(/^Stopped at \d\d?%$/)).toBeVisible();
});
