import { defineConfig } from "@playwright/test";

import { findChromium } from "./scripts/preview/find-chromium";

const EXPORT_PORT = 8090;

// PREVIEW_URL points the tests at a running `npm run dev`; otherwise they run against a fresh minified export.
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
    timeout: 120_000,
    expect: { timeout: 20_000 },
    fullyParallel: true,
    workers: 2,
    reporter: "list",
    use: {
        baseURL: previewUrl ?? `http://localhost:${EXPORT_PORT}`,
        viewport: { width: 412, height: 915 },
        locale: "en-US",
        actionTimeout: 20_000,
        launchOptions: { executablePath: findChromium() },
    },
    projects: [
        { name: "flows", testDir: "e2e/flows" },
        { name: "screenshots", testDir: "e2e/screenshots" },
        { name: "performance", testDir: "e2e/performance", timeout: 1_800_000 },
    ],
    webServer:
        previewUrl === undefined
            ? {
                  // Given a relative directory as its argument, `expo serve` answers 404 to every request.
                  command: `expo export dev --platform web && cd dev && expo serve --port ${EXPORT_PORT}`,
                  port: EXPORT_PORT,
                  timeout: 900_000,
                  env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
              }
            : undefined,
});
