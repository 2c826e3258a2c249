import type { FakeServices } from "../../dev/fakes/create-fake-services";

/** All times are in milliseconds on the page's `performance.now()` clock. */
export type PageProbe = {
    lastInputTime: number;
    databaseOpenDuration: number;
    /** Resolves to the time at which the change that `observeText` waits for was painted. */
    paintTime: Promise<number> | null;
    /** Waits for the first match of `selector` to appear or to change its text. */
    observeText: (selector: string) => void;
};

/** Defines the global `pageProbe`, which first observes `startupSelector`. Runs in the page, before the bundle. */
export function installPageProbe(startupSelector: string) {
    const probe: PageProbe = { lastInputTime: 0, databaseOpenDuration: 0, paintTime: null, observeText };

    function observeText(selector: string) {
        const readText = () => document.querySelector(selector)?.textContent;
        const initialText = readText();
        probe.paintTime = new Promise((resolve, reject) => {
            setTimeout(() => reject(new Error(`The text of "${selector}" did not change within 60 s`)), 60_000);
            const observer = new MutationObserver(() => {
                if (readText() && readText() !== initialText) {
                    observer.disconnect();
                    // A message posted from an animation frame is delivered after that frame's layout and paint.
                    const { port1, port2 } = new MessageChannel();
                    port1.onmessage = () => resolve(performance.now());
                    requestAnimationFrame(() => port2.postMessage(null));
                }
            });
            observer.observe(document, { subtree: true, childList: true, characterData: true, attributes: true });
        });
    }

    function timeDatabaseOpening(services: FakeServices) {
        const { openDatabases } = services;
        services.openDatabases = async () => {
            const startTime = performance.now();
            const databases = await openDatabases();
            probe.databaseOpenDuration = performance.now() - startTime;
            return databases;
        };
        Object.defineProperty(globalThis, "fakeServices", { value: services });
    }

    for (const eventType of ["keydown", "pointerup"]) {
        addEventListener(eventType, (event) => (probe.lastInputTime = event.timeStamp), { capture: true });
    }
    Object.defineProperty(globalThis, "fakeServices", { configurable: true, set: timeDatabaseOpening });
    Object.assign(globalThis, { pageProbe: probe });
    observeText(startupSelector);
}
