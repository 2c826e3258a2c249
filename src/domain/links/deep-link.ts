import { type WordKey, wordKeySchema } from "@/models/word";

const DESTINATIONS = ["learn", "translate", "ocr"] as const;
const URL_PATTERN = /^[\w+.-]+:\/\/\/?([\w-]+)(?:\/(\w+)\/([^/]+))?\/?$/;

export type WordLinkTarget = "word" | "add-word";
export type DeepLink = { target: (typeof DESTINATIONS)[number] } | { target: WordLinkTarget; word: WordKey };

/** Creates the link that opens `word`'s entry, or the editor that adds it. */
export function createWordUrl(scheme: string, target: WordLinkTarget, { lang, headword }: WordKey): string {
    return `${scheme}://${target}/${lang}/${encodeURIComponent(headword)}`;
}

function parseWordKey(lang: string, encodedHeadword: string): WordKey | null {
    try {
        return wordKeySchema.parse({ lang, headword: decodeURIComponent(encodedHeadword) });
    } catch {
        return null;
    }
}

/** Parses a URL that any app may have sent. Returns null unless it names a known destination. */
export function parseDeepLink(url: string): DeepLink | null {
    const [, target, lang, encodedHeadword] = URL_PATTERN.exec(url) ?? [];
    if (target === "word" || target === "add-word") {
        const word = parseWordKey(lang, encodedHeadword);
        return word && { target, word };
    }
    const destination = DESTINATIONS.find((name) => name === target);
    return destination ? { target: destination } : null;
}
