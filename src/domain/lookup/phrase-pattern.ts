import { isSlotName, PHRASE_SLOTS, type PhraseSlot } from "@/domain/lookup/phrase-slots";
import type { WordRecord } from "@/domain/lookup/word-record";
import { normalizeText, removeDiacritics } from "@/domain/text/search-key";

/** Precedes a lemma whose every form matches. */
export const LEMMA_MARKER = "~";

export type WordElement = { text: string; searchKey: string; isLemma: boolean };
export type PatternElement = WordElement | PhraseSlot;

/** One word order of a multiword expression. The first element is always a word. */
export type PhrasePattern = {
    /** Lazy, because most patterns that are read never match. */
    getWord: () => WordRecord;
    elements: PatternElement[];
    /** The search keys of the elements that are words. */
    searchKeys: string[];
    /** The member of `searchKeys` under which the pattern is indexed. */
    anchorKey: string;
    isNegated: boolean;
};

/** Splits `phrase` at whitespace into normalized tokens; a hyphenated word stays one token. */
export function splitPhrase(phrase: string): string[] {
    return phrase
        .split(/\s+/)
        .filter((token) => /[\p{L}\p{N}]/u.test(token))
        .map(normalizeText);
}

function parseWordElement(notation: string): WordElement {
    const isLemma = notation.startsWith(LEMMA_MARKER);
    const text = isLemma ? notation.slice(LEMMA_MARKER.length) : notation;
    return { text, searchKey: removeDiacritics(text), isLemma };
}

/** Parses element notations such as `["~look", "<object>", "up"]`. */
export function parsePattern(notations: string[]): Pick<PhrasePattern, "elements" | "searchKeys"> {
    const elements = notations.map((notation) =>
        isSlotName(notation) ? PHRASE_SLOTS[notation] : parseWordElement(notation),
    );
    const searchKeys = elements.filter((element) => "searchKey" in element).map((element) => element.searchKey);
    return { elements, searchKeys };
}

/** Lists a pattern without inflection or slots for each multiword member of `words`. */
export function listLiteralPatterns(words: WordRecord[]): PhrasePattern[] {
    return words
        .map((word) => ({ ...parsePattern(splitPhrase(word.headword)), getWord: () => word, isNegated: false }))
        .filter((pattern) => pattern.elements.length > 1)
        .map((pattern) => ({ ...pattern, anchorKey: pattern.searchKeys[0] }));
}
