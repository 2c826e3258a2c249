import type { Language } from "@/models/language";
import type { LookupResult } from "@/models/lookup";
import { sum } from "@/utils/collections";

const SAMPLE_COUNT = 8;
const SAMPLE_LENGTH = 300;
const UNACCENTED_MATCH_SCORE = 0.5;

/** Returns evenly spaced excerpts of `text` that stand for all of it, or `text` itself when it is short. */
export function sampleText(text: string): string {
    const stride = Math.floor(text.length / SAMPLE_COUNT);
    if (stride <= SAMPLE_LENGTH) {
        return text;
    }
    const offsets = Array.from({ length: SAMPLE_COUNT }, (_, index) => index * stride);
    return offsets.map((offset) => text.slice(offset, offset + SAMPLE_LENGTH)).join("\n");
}

function scoreToken(results: LookupResult[], lang: Language): number {
    const bestResult = results.find((result) => result.lang === lang);
    if (bestResult === undefined) {
        return 0;
    }
    return bestResult.matchType === "unaccented" ? UNACCENTED_MATCH_SCORE : 1;
}

/** Selects the language that matches more tokens, given the lookup results of each. A tie goes to English. */
export function selectTextLanguage(tokenResults: LookupResult[][]): Language {
    const scoreLanguage = (lang: Language): number => sum(tokenResults.map((results) => scoreToken(results, lang)));
    return scoreLanguage("sk") > scoreLanguage("en") ? "sk" : "en";
}
