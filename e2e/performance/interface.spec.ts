import { type BrowserContext, type Locator, type Page, test } from "@playwright/test";

import { getPercentile } from "../../scripts/benchmarks/benchmark";
import { DEVICE_PAGE_PATH, getBoundingBox } from "../support/device-page";
import { openApp } from "../support/fixtures";
import {
    CPU_SLOWDOWN,
    measureInputs,
    measureStartup,
    openThrottledPage,
    type Sample,
    sendTimedText,
    type ThrottledPage,
} from "./throttled-page";

const ROUND_COUNT = Number(process.env.ROUND_COUNT ?? 5);
/** Every letter must change the suggestions. */
const TYPED_WORD = "house";
const FIRST_SENSE_SELECTOR = "div:has(> [role=link][aria-label^=dom])";
const KEYSTROKE_DELAY_MS = 100;

/** The content that appears when each tab is first opened. */
const TAB_SELECTORS = {
    Important: "[data-testid=important-list]",
    History: "[data-testid=history-list]",
    Favorites: "[data-testid=favorites-list]",
    Learn: "[aria-label^='Flash cards']",
    Stats: "[aria-label^='Lookups per day']",
    More: "[aria-label^='Display']",
};

type RecordSamples = (action: string, samples: Sample[]) => void;

async function measureTap(target: ThrottledPage, control: Locator, selector: string) {
    // Locating runs in the page, so it has to end before the measurement starts.
    await control.hover();
    const { x, y, width, height } = await getBoundingBox(control);
    return measureInputs(target, selector, [() => target.page.mouse.click(x + width / 2, y + height / 2)]);
}

async function measureMainApp(context: BrowserContext, recordSamples: RecordSamples) {
    const target = await openThrottledPage(context);
    const { page } = target;
    const getTab = (name: string) => page.getByRole("tab", { name, exact: true });
    recordSamples("Start-up", [await measureStartup(target, "/")]);

    for (const [name, selector] of Object.entries(TAB_SELECTORS)) {
        recordSamples(`Open ${name}`, await measureTap(target, getTab(name), selector));
    }
    for (const name of ["Dictionary", "Words"]) {
        const selector = `[aria-label=${name}][aria-selected=true]`;
        recordSamples(`Return to ${name}`, await measureTap(target, getTab(name), selector));
    }

    await page.getByLabel("Search the dictionary").focus();
    const keystrokes = Array.from(TYPED_WORD, (letter) => async () => {
        await page.waitForTimeout(KEYSTROKE_DELAY_MS);
        await page.keyboard.press(letter);
    });
    recordSamples("Keystroke", await measureInputs(target, "[data-testid=suggestions]", keystrokes));

    const suggestion = page.getByTestId("suggestions").getByRole("button").first();
    recordSamples("Open an entry", await measureTap(target, suggestion, FIRST_SENSE_SELECTOR));
    await page.close();
}

async function measureInstantWindow(context: BrowserContext, recordSamples: RecordSamples) {
    const target = await openThrottledPage(context);
    await measureStartup(target, DEVICE_PAGE_PATH);
    const sendWord = () => sendTimedText(target.page, "book");
    recordSamples("Instant Window", await measureInputs(target, "[data-testid=instant-window]", [sendWord]));
    await target.page.close();
}

/** Stores one lookup and one favorite, so that History, Favorites and Stats have content to wait for. */
async function storeNewData(page: Page) {
    await openApp(page);
    await page.getByLabel("Search the dictionary").fill(TYPED_WORD);
    await page.keyboard.press("Enter");
    await page.getByRole("heading", { name: TYPED_WORD, exact: true }).waitFor();
    await page.getByRole("button", { name: "Add to favorites" }).click();
    await page.getByRole("button", { name: "Remove from favorites" }).waitFor();
}

function storeHeavyData(page: Page) {
    return openApp(page, { path: "/?sample=heavy" });
}

function getMedian(samples: Sample[], field: keyof Sample) {
    const values = samples.map((sample) => sample[field]);
    return Math.round(getPercentile(values, 0.5));
}

function summarizeSamples(newSamples: Sample[], heavySamples: Sample[]) {
    const newLatency = getMedian(newSamples, "latency");
    const heavyLatency = getMedian(heavySamples, "latency");
    return {
        "latency, new": newLatency,
        "latency, heavy": heavyLatency,
        "heavy / new": Number((heavyLatency / newLatency).toFixed(2)),
        "CPU, new": getMedian(newSamples, "cpuTime"),
        "CPU, heavy": getMedian(heavySamples, "cpuTime"),
    };
}

test("prints the response times with new and with heavy user data", async ({ browser }) => {
    const dataSets = [];
    for (const storeData of [storeNewData, storeHeavyData]) {
        const context = await browser.newContext();
        const page = await context.newPage();
        await storeData(page);
        await page.close();
        dataSets.push({ context, samplesByAction: {} as Record<string, Sample[]> });
    }

    for (let round = 0; round < ROUND_COUNT; round++) {
        console.log(`Round ${round + 1} of ${ROUND_COUNT}`);
        for (const { context, samplesByAction } of dataSets) {
            const recordSamples: RecordSamples = (action, samples) => (samplesByAction[action] ??= []).push(...samples);
            await measureMainApp(context, recordSamples);
            await measureInstantWindow(context, recordSamples);
        }
    }

    const [newData, heavyData] = dataSets.map(({ samplesByAction }) => samplesByAction);
    const rows = Object.keys(newData).map((action) => [action, summarizeSamples(newData[action], heavyData[action])]);
    console.log(`Medians of ${ROUND_COUNT} rounds in milliseconds, CPU slowed ${CPU_SLOWDOWN}x`);
    console.table(Object.fromEntries(rows));
});
