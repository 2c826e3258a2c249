import { create as createHttpClient } from "axios";
import { z } from "zod";

import { type Language, languageSchema } from "@/models/language";

/** Both calls reject on a timeout, a network error, a refusal or a malformed response, and never retry. */
export type OnlineService = {
    translateLine(text: string, from: Language, to: Language): Promise<string>;
    /** Resolves to null when `text` is neither English nor Slovak. */
    detectLanguage(text: string): Promise<Language | null>;
};

const ONLINE_TIMEOUT_MS = 8_000;

const translationResponseSchema = z.object({ translation: z.string() });
const detectionResponseSchema = z.object({ language: z.string().nullable() });

/** Creates the HTTP client of `endpoint`, or returns null when no endpoint is configured. */
export function createOnlineService(endpoint: string | undefined, timeoutMs = ONLINE_TIMEOUT_MS): OnlineService | null {
    if (!endpoint) {
        return null;
    }
    const client = createHttpClient({ baseURL: endpoint, timeout: timeoutMs });
    return {
        async translateLine(text, from, to) {
            const response = await client.post("translate", { text, from, to });
            return translationResponseSchema.parse(response.data).translation;
        },
        async detectLanguage(text) {
            const response = await client.post("detect", { text });
            const { language } = detectionResponseSchema.parse(response.data);
            return languageSchema.safeParse(language).data ?? null;
        },
    };
}
