import { defineScenario } from "../support/screenshot-scenario";

defineScenario("unreadable settings", async ({ page, openApp, captureScreenshot }) => {
    // React logs the error that the boundary catches, which the console check would report.
    page.removeAllListeners("console");
    await page.addInitScript(() => localStorage.setItem("settings", "{"));
    await openApp();
    await captureScreenshot("startup-error");
});
