import type { BoardWord } from "@/models/word-grid";
import { uniqueBy } from "@/utils/collections";

/** Roughly the vocabulary up to level B1. */
const MAX_COMMON_RANK = 3000;

/** Returns the board words of `foundTexts`, in the same order. */
export function listFoundWords(words: BoardWord[], foundTexts: string[]): BoardWord[] {
    const wordsByText = new Map(words.map((word) => [word.text, word]));
    return foundTexts.flatMap((text) => wordsByText.get(text) ?? []);
}

/**
 * Lists one spelling of each headword that was found in no form, preferring the headword itself.
 * Common words come first, longest first; the others follow by frequency.
 */
export function listMissedWords(words: BoardWord[], foundTexts: string[]): BoardWord[] {
    const foundHeadwords = new Set(listFoundWords(words, foundTexts).map((word) => word.headword));
    const spellings = words
        .filter((word) => !foundHeadwords.has(word.headword))
        .sort(
            (left, right) =>
                left.frequencyRank - right.frequencyRank || Number(left.form !== null) - Number(right.form !== null),
        );
    const missedWords = uniqueBy(spellings, (word) => word.headword);
    const commonWords = missedWords.filter((word) => word.frequencyRank <= MAX_COMMON_RANK);
    const rareWords = missedWords.slice(commonWords.length);
    return [...commonWords.sort((left, right) => right.text.length - left.text.length), ...rareWords];
}
