import { expect, type Locator, type Page } from "@playwright/test";

import { getBoundingBox } from "../support/device-page";
import { configureFake } from "../support/fake-services";
import { openApp, test } from "../support/fixtures";
import { openSettingsScreen } from "../support/navigation";

const HOLD_DURATION_MS = 400;

/** Returns the point at the given fractions of the width and height of `locator`, once it has stopped moving. */
async function getPoint(locator: Locator, widthFraction: number, heightFraction = 0.5) {
    await locator.hover();
    const { x, y, width, height } = await getBoundingBox(locator);
    return { x: x + width * widthFraction, y: y + height * heightFraction };
}

async function dragPointer(page: Page, start: { x: number; y: number }, end: { x: number; y: number }) {
    await page.mouse.move(start.x, start.y);
    await page.mouse.down();
    await page.waitForTimeout(HOLD_DURATION_MS);
    await page.mouse.move(end.x, end.y, { steps: 30 });
    await page.waitForTimeout(HOLD_DURATION_MS);
    await page.mouse.up();
}

test("dragging Idioms to the top shows it first on Home after a reload", async ({ page }) => {
    await openApp(page);
    await openSettingsScreen(page, "Display");
    await page.getByRole("button", { name: "Tab order" }).click();

    await dragPointer(
        page,
        await getPoint(page.getByLabel("Idioms, 5 of 7"), 0.1),
        await getPoint(page.getByLabel("Words, 1 of 7"), 0.1, 0.2),
    );
    await expect(page.getByLabel("Idioms, 1 of 7")).toBeVisible();
    await page.reload();

    await expect(page.getByTestId("home-tabs").getByRole("tab")).toHaveText([
        "Idioms",
        "Words",
        "Important",
        "History",
        "Favorites",
        "Verbs",
        "Prepositions",
    ]);
});

test("a drag that cannot be saved restores the tab order and shows an error", async ({ page }) => {
    await openApp(page);
    await openSettingsScreen(page, "Display");
    await page.getByRole("button", { name: "Tab order" }).click();
    await configureFake(page, "keyValueStore", { shouldFailWrites: true });
    const row = page.getByLabel("Idioms, 5 of 7");
    const start = await getPoint(row, 0.1);

    await dragPointer(page, start, await getPoint(page.getByLabel("Words, 1 of 7"), 0.1, 0.2));

    await expect(page.getByRole("alert")).toContainText("Couldn’t save");
    await expect.poll(() => getPoint(row, 0.1)).toEqual(start);
});

test("a font size and a background that were set by dragging survive a reload", async ({ page }) => {
    await openApp(page);
    await openSettingsScreen(page, "Display");
    await page.getByRole("button", { name: "Font size, 16" }).click();
    const slider = page.getByRole("slider");
    await dragPointer(page, await getPoint(slider, 0.25), await getPoint(slider, 0.99));
    await page.getByRole("button", { name: "Done" }).click();

    await page.getByRole("button", { name: "Background, Theme" }).click();
    const picker = page.getByTestId("color-picker");
    await dragPointer(page, await getPoint(picker, 0.1, 0.1), await getPoint(picker, 0.7, 0.5));
    await expect(page.getByRole("alert")).toContainText("Your background keeps the app dark");
    await page.reload();

    await openSettingsScreen(page, "Display");
    await expect(page.getByText("dom, budova", { exact: true })).toHaveCSS("font-size", "28px");
    await expect(page.getByRole("button", { name: /^Background, #[0-9A-F]{6}$/ })).toBeVisible();
});

test("a black font is lightened when the device switches to dark mode", async ({ page }) => {
    await openApp(page, { settings: { fontColor: "#000000" } });
    await openSettingsScreen(page, "Display");
    const previewText = page.getByText("dom, budova", { exact: true });
    await expect(previewText).toHaveCSS("color", "rgb(0, 0, 0)");

    await page.emulateMedia({ colorScheme: "dark" });

    await expect(previewText).not.toHaveCSS("color", "rgb(0, 0, 0)");
    await expect(page.getByText("Your font color is shown lighter")).toBeVisible();
});
