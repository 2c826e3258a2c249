import type { Page } from "@playwright/test";

import { clickTab } from "../support/controls";
import { configureFake } from "../support/fake-services";
import { captureLoadStates } from "../support/load-states";
import { defineScenario } from "../support/screenshot-scenario";

/** A row's accessible name continues with its value. */
function clickButtonByLabel(page: Page, label: string) {
    return page.locator(`[role=button][aria-label="${label}"], [role=button][aria-label^="${label},"]`).last().click();
}

function scrollToText(page: Page, text: string) {
    return page
        .getByText(text)
        .last()
        .evaluate((element) => element.scrollIntoView());
}

defineScenario("display settings", async ({ page, strings: { common, settings }, openApp, captureScreenshot }) => {
    await openApp();
    await clickTab(page, common.tabs.More);
    await captureScreenshot("more");
    await clickButtonByLabel(page, settings.display.title);
    await captureScreenshot("display");

    await clickButtonByLabel(page, settings.display.fontSize);
    await captureScreenshot("display-font-size");
    await clickButtonByLabel(page, common.actions.done);

    await configureFake(page, "bubble", { shouldGrantPermission: false });
    await page.getByRole("switch", { name: settings.display.bubble.label }).click();
    await page.getByRole("alert").waitFor();
    await scrollToText(page, settings.display.quickAccess);
    await captureScreenshot("display-bubble-refused");

    await clickButtonByLabel(page, settings.tabOrder.title);
    await captureScreenshot("tab-order");
    await clickButtonByLabel(page, common.actions.back);

    await page.getByRole("radio", { name: settings.themes.sepia }).click();
    await clickButtonByLabel(page, settings.display.background);
    await page.getByRole("radio", { name: settings.colors.cream }).click();
    await captureScreenshot("display-background");
    await clickButtonByLabel(page, common.actions.done);
    await clickButtonByLabel(page, settings.display.fontColor);
    await page.getByRole("radio", { name: settings.colors.pink }).click();
    await clickButtonByLabel(page, common.actions.done);
    await scrollToText(page, settings.display.textAndColor);
    await captureScreenshot("display-custom-colors");
});

defineScenario("other settings", async ({ page, strings: { common, settings }, openApp, captureScreenshot }) => {
    await openApp();
    await clickTab(page, common.tabs.More);
    const titles = {
        "settings-suggestions": settings.suggestions.title,
        "settings-ocr": settings.ocr.title,
        "custom-words-empty": settings.customWords.title,
    };
    for (const [name, title] of Object.entries(titles)) {
        await clickButtonByLabel(page, title);
        await captureScreenshot(name);
        await clickButtonByLabel(page, common.actions.back);
    }

    await clickButtonByLabel(page, settings.notifications.title);
    await captureScreenshot("settings-notifications");
    await configureFake(page, "notifications", { permissionResponse: "blocked" });
    await page.getByRole("switch", { name: settings.notifications.notify }).click();
    await captureScreenshot("settings-notifications-denied");
    await clickButtonByLabel(page, common.actions.back);
    await page.getByRole("alert").scrollIntoViewIfNeeded();
    await captureScreenshot("more-notifications-denied");

    await clickButtonByLabel(page, settings.wallpaper.title);
    await page.getByText(settings.wallpaper.previewHint).waitFor();
    await captureScreenshot("wallpaper");
    await clickButtonByLabel(page, settings.wallpaper.interval);
    await captureScreenshot("wallpaper-intervals");
    await page.getByRole("radio").first().click();
    await clickButtonByLabel(page, settings.wallpaper.sourceList);
    await page.getByRole("radio", { name: settings.wallpaper.sourceLists.favorites }).click();
    await clickButtonByLabel(page, settings.wallpaper.activate);
    await captureScreenshot("wallpaper-active-fallback");
    await clickButtonByLabel(page, common.actions.back);

    await clickButtonByLabel(page, settings.about.title);
    await captureScreenshot("about");
    await scrollToText(page, settings.about.privacyTitle);
    await captureScreenshot("about-privacy");
    await scrollToText(page, settings.about.dataTitle);
    await captureScreenshot("about-credits");
    await clickButtonByLabel(page, "WordNet 3.1");
    await captureScreenshot("about-license-text");
    await clickButtonByLabel(page, common.actions.done);
    await scrollToText(page, settings.about.licenses);
    await captureScreenshot("about-software");
    await clickButtonByLabel(page, settings.about.licenses);
    await captureScreenshot("licenses");
});

defineScenario("settings with queries", async (scenario) => {
    const { page, openApp, captureScreenshot } = scenario;
    const { common, settings } = scenario.strings;
    await openApp({ path: "/?sample=heavy" });
    await clickTab(page, common.tabs.More);
    await captureLoadStates(scenario, "custom-words", () => clickButtonByLabel(page, settings.customWords.title));
    await page.getByTestId("custom-entries").waitFor();
    await captureScreenshot("custom-words");
    await page.getByLabel(settings.customWords.search).fill("qzx");
    await captureScreenshot("custom-words-no-match");
    await clickButtonByLabel(page, common.actions.back);

    await captureLoadStates(scenario, "wallpaper", () => clickButtonByLabel(page, settings.wallpaper.title));
    await configureFake(page, "wallpaper", { isSupported: false });
    await clickButtonByLabel(page, settings.wallpaper.activate);
    await page.getByText(settings.wallpaper.unsupported).waitFor();
    await captureScreenshot("wallpaper-unsupported");
});
