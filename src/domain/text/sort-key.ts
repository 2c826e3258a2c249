import { normalizeText, removeDiacritics } from "@/domain/text/search-key";
import type { WordKey } from "@/models/word";

// "~" sorts after "z", which puts each of these letters after every word with the preceding letter.
const SLOVAK_LETTER_KEYS: Record<string, string> = { ä: "a~", č: "c~", ch: "h~", ô: "o~", š: "s~", ž: "z~" };
const SLOVAK_LETTERS = new RegExp(Object.keys(SLOVAK_LETTER_KEYS).join("|"), "g");
const LEADING_ARTICLE = /^(an?|the) /;

/** Returns a key whose binary order is the word's alphabetical order. A leading article is ignored; digits go last. */
export function toSortKey({ lang, headword }: WordKey): string {
    const text = normalizeText(headword);
    const key = removeDiacritics(
        lang === "sk"
            ? text.replace(SLOVAK_LETTERS, (letter) => SLOVAK_LETTER_KEYS[letter])
            : text.replace(LEADING_ARTICLE, ""),
    );
    return /^\d/.test(key) ? `~${key}` : key;
}

/** Compares by code unit, independently of the locale. */
export function compareText(left: string, right: string): number {
    return Number(left > right) - Number(left < right);
}

/** Returns `words` ordered by sort key, then by headword. */
export function sortAlphabetically<Word extends WordKey>(words: Word[]): Word[] {
    return words
        .map((word) => ({ word, key: toSortKey(word) }))
        .sort((left, right) => compareText(left.key, right.key) || compareText(left.word.headword, right.word.headword))
        .map(({ word }) => word);
}
