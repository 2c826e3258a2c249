import { normalizeText, removeDiacritics } from "@/domain/text/search-key";

/** A prefix with more completions than this has its best `PRECOMPUTED_COMPLETION_COUNT` precomputed. */
export const MAX_SCANNED_COMPLETION_COUNT = 32;
export const PRECOMPUTED_COMPLETION_COUNT = 20;

/** Tests whether `headword` has each accented letter of the normalized `prefix` at the same index. */
export function hasTypedDiacritics(prefix: string, headword: string): boolean {
    const unaccentedPrefix = removeDiacritics(prefix);
    if (prefix === unaccentedPrefix) {
        return true;
    }
    const text = normalizeText(headword);
    return prefix.split("").every((letter, index) => letter === unaccentedPrefix[index] || letter === text[index]);
}
