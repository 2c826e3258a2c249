import { test as base, expect, type Page } from "@playwright/test";

import type { Settings } from "@/models/settings";

const STARTUP_TIMEOUT_MS = 90_000;

export type StartOptions = { path?: string; settings?: Partial<Settings> };

/** Fails any test during which the page logs an error or a warning. */
export const test = base.extend<{ consoleCheck: void }>({
    consoleCheck: [
        async ({ page }, runTest) => {
            const messages: string[] = [];
            page.on("pageerror", (error) => messages.push(error.message));
            page.on("console", (message) => {
                if (["error", "warning"].includes(message.type())) {
                    messages.push(message.text());
                }
            });
            // Against a dev server, a saved file would otherwise reload the page in the middle of a test.
            await page.routeWebSocket(/\/(hot|message)/, () => undefined);
            await runTest();
            expect(messages).toEqual([]);
        },
        { auto: true },
    ],
});

/** Opens the preview at `path`. `settings` are stored before the first start only, so a reload keeps later changes. */
export async function openApp(page: Page, { path = "/", settings }: StartOptions = {}) {
    if (settings) {
        await page.addInitScript((json) => {
            localStorage.setItem("settings", localStorage.getItem("settings") ?? json);
        }, JSON.stringify(settings));
    }
    await page.goto(path);
    await page.getByRole("button").first().waitFor({ timeout: STARTUP_TIMEOUT_MS });
}
