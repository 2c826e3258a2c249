import type { BrowserContext, CDPSession, Page } from "@playwright/test";

import type { FakeServices } from "../../dev/fakes/create-fake-services";
import { installPageProbe, type PageProbe } from "./page-probe";

declare const fakeServices: FakeServices;
declare const pageProbe: PageProbe;

export const CPU_SLOWDOWN = 4;
const STARTUP_SELECTOR = "[data-testid=word-list] [role=button]";
/** Exceeds the app's delays before deferred work, so that the work counts towards the action that caused it. */
const IDLE_DURATION_MS = 1000;
const POLL_INTERVAL_MS = 250;
const MAX_IDLE_SCRIPT_DURATION_MS = 5;

export type ThrottledPage = { page: Page; session: CDPSession };

/** `latency` lasts until the result is painted; `cpuTime` is all main-thread work until idle. Both in milliseconds. */
export type Sample = { latency: number; cpuTime: number };

async function readDuration(session: CDPSession, metricName: "ScriptDuration" | "TaskDuration") {
    const { metrics } = await session.send("Performance.getMetrics");
    return metrics.find(({ name }) => name === metricName)!.value * 1000;
}

/** Waits until scripts stop running, and returns the total duration of the main thread's tasks. */
async function waitUntilIdle({ page, session }: ThrottledPage) {
    let scriptDuration = await readDuration(session, "ScriptDuration");
    let idleDuration = 0;
    while (idleDuration < IDLE_DURATION_MS) {
        await page.waitForTimeout(POLL_INTERVAL_MS);
        const nextScriptDuration = await readDuration(session, "ScriptDuration");
        const isIdle = nextScriptDuration - scriptDuration < MAX_IDLE_SCRIPT_DURATION_MS;
        idleDuration = isIdle ? idleDuration + POLL_INTERVAL_MS : 0;
        scriptDuration = nextScriptDuration;
    }
    return readDuration(session, "TaskDuration");
}

/** Opens a blank page whose main thread runs `CPU_SLOWDOWN` times slower. */
export async function openThrottledPage(context: BrowserContext): Promise<ThrottledPage> {
    const page = await context.newPage();
    const session = await context.newCDPSession(page);
    await page.addInitScript(installPageProbe, STARTUP_SELECTOR);
    await session.send("Performance.enable", { timeDomain: "threadTicks" });
    await session.send("Emulation.setCPUThrottlingRate", { rate: CPU_SLOWDOWN });
    return { page, session };
}

/** Loads `path`. The latency omits downloading the bundle and the dictionary, which only the preview does. */
export async function measureStartup(target: ThrottledPage, path: string): Promise<Sample> {
    await target.page.goto(path);
    const latency = await target.page.evaluate(async () => {
        const paintTime = await pageProbe.paintTime!;
        const resources = performance.getEntriesByType("resource") as PerformanceResourceTiming[];
        const bundle = resources.find(({ initiatorType }) => initiatorType === "script")!;
        return paintTime - bundle.responseEnd - pageProbe.databaseOpenDuration;
    });
    return { latency, cpuTime: await waitUntilIdle(target) };
}

/** Runs `inputs` in order, each until the text of `selector` changes. They share the CPU time equally. */
export async function measureInputs(
    target: ThrottledPage,
    selector: string,
    inputs: (() => Promise<void>)[],
): Promise<Sample[]> {
    const { page, session } = target;
    const initialTaskDuration = await readDuration(session, "TaskDuration");
    const latencies: number[] = [];
    for (const sendInput of inputs) {
        await page.evaluate((value) => pageProbe.observeText(value), selector);
        await sendInput();
        latencies.push(await page.evaluate(async () => (await pageProbe.paintTime!) - pageProbe.lastInputTime));
    }
    const cpuTime = ((await waitUntilIdle(target)) - initialTaskDuration) / inputs.length;
    return latencies.map((latency) => ({ latency, cpuTime }));
}

/** Opens the Instant Window with `text`, and records the request as the last input. */
export function sendTimedText(page: Page, text: string) {
    return page.evaluate((value) => {
        pageProbe.lastInputTime = performance.now();
        fakeServices.instantWindow.sendText(value);
    }, text);
}
