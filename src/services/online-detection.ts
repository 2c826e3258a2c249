import type { Language } from "@/models/language";
import type { Services } from "@/services/services";

export type OnlineDetection = Language | "other" | "offline";

/** Asks the online detector about `text`. Resolves to null when no endpoint is configured. */
export async function detectLanguageOnline(
    { online, network }: Services,
    text: string,
): Promise<OnlineDetection | null> {
    if (online === null) {
        return null;
    }
    try {
        return (await network.isOnline()) ? ((await online.detectLanguage(text)) ?? "other") : "offline";
    } catch {
        return "offline";
    }
}
