import type { Language } from "@/models/language";
import type { OnlineService } from "@/services/online-service";

import { simulateFailure } from "./simulate-failure";

export type FakeOnlineService = OnlineService & {
    /** "slow" rejects after `timeoutMs`; "offline" and "refusing" reject at once. */
    mode: "available" | "slow" | "offline" | "refusing";
    timeoutMs: number;
    /** Canned results by source text. Other text comes back with the target language as a prefix. */
    translations: Map<string, string>;
    detectedLanguage: Language | null;
    translationRequests: { text: string; from: Language; to: Language }[];
    detectionRequests: string[];
};

/** Creates an online service with canned results. */
export function createFakeOnlineService(): FakeOnlineService {
    async function simulateRequest(): Promise<void> {
        const { mode, timeoutMs } = fake;
        if (mode === "slow") {
            await new Promise((resolve) => setTimeout(resolve, timeoutMs));
        }
        simulateFailure(mode !== "available", `an online request in mode "${mode}"`);
    }

    const fake: FakeOnlineService = {
        mode: "available",
        timeoutMs: 8_000,
        translations: new Map([
            ["Good morning.", "Dobré ráno."],
            ["Dobré ráno.", "Good morning."],
        ]),
        detectedLanguage: "en",
        translationRequests: [],
        detectionRequests: [],
        async translateLine(text, from, to) {
            fake.translationRequests.push({ text, from, to });
            await simulateRequest();
            return fake.translations.get(text) ?? `[${to}] ${text}`;
        },
        async detectLanguage(text) {
            fake.detectionRequests.push(text);
            await simulateRequest();
            return fake.detectedLanguage;
        },
    };
    return fake;
}
