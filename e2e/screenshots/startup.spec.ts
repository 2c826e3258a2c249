import { test } from "../support/fixtures";
import { defineScenario } from "../support/screenshot-scenario";

// React logs the error that the boundary catches, which the console check would report.
test.beforeEach(({ page }) => {
    page.removeAllListeners("console");
});

defineScenario("unreadable settings", async ({ page, openApp, captureScreenshot }) => {
    await page.addInitScript(() => localStorage.setItem("settings", "{"));
    await openApp();
    await captureScreenshot("startup-error");
});

defineScenario("unreadable dictionary", async ({ page, openApp, captureScreenshot }) => {
    await page.route(/dictionary.*\.db/, (route) => route.abort());
    await openApp();
    await captureScreenshot("startup-dictionary-error");
});
