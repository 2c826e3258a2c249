import type { Page } from "@playwright/test";

import en from "@/i18n/en/namespaces";
import sk from "@/i18n/sk/namespaces";

import { auditControls } from "./control-audit";
import { openApp, type StartOptions, test } from "./fixtures";

const SMALL_VIEWPORT = { width: 360, height: 640 };
const LARGE_VIEWPORT = { width: 412, height: 915 };
const TRANSITION_DURATION_MS = 450;

/** Every pair of viewport, color scheme and language occurs together once. */
const VARIANTS = [
    { name: "large-light-en", viewport: LARGE_VIEWPORT, colorScheme: "light", locale: "en", fontSize: 16 },
    { name: "large-dark-sk", viewport: LARGE_VIEWPORT, colorScheme: "dark", locale: "sk", fontSize: 16 },
    { name: "small-light-sk", viewport: SMALL_VIEWPORT, colorScheme: "light", locale: "sk", fontSize: 16 },
    { name: "small-dark-en", viewport: SMALL_VIEWPORT, colorScheme: "dark", locale: "en", fontSize: 16 },
    { name: "small-font28-sk", viewport: SMALL_VIEWPORT, colorScheme: "dark", locale: "sk", fontSize: 28 },
] as const;

export type Scenario = {
    page: Page;
    /** The interface strings in the variant's language. */
    strings: typeof en;
    openApp: (options?: StartOptions) => Promise<void>;
    /** Also audits the controls on screen. */
    captureScreenshot: (name: string, options?: { minTargetWidth: number }) => Promise<void>;
};

/** Runs `runScenario` once per variant. Screenshots are saved as screenshots/VARIANT/NAME.png. */
export function defineScenario(title: string, runScenario: (scenario: Scenario) => Promise<void>) {
    for (const { name: variantName, fontSize, ...options } of VARIANTS) {
        test.describe(variantName, () => {
            test.use(options);
            test(title, ({ page }) =>
                runScenario({
                    page,
                    strings: options.locale === "en" ? en : sk,
                    openApp: ({ path, settings } = {}) => openApp(page, { path, settings: { fontSize, ...settings } }),
                    captureScreenshot: async (name, auditOptions) => {
                        await page.waitForTimeout(TRANSITION_DURATION_MS);
                        await page.screenshot({ path: `screenshots/${variantName}/${name}.png` });
                        await auditControls(page, name, auditOptions?.minTargetWidth);
                    },
                }),
            );
        });
    }
}
