import type { Level } from "@/models/level";
import type { MatchedForm, MatchType } from "@/models/lookup";
import type { PartOfSpeech } from "@/models/part-of-speech";
import type { WordKey, WordSummary } from "@/models/word";

export const SUMMARY_MEANING_COUNT = 4;

export type EntryMeanings = { pos: PartOfSpeech; meanings: string[] };

/** A word as the bundled dictionary knows it, before user entries are applied. */
export type WordRecord = WordKey & {
    level: Level | null;
    frequencyRank: number;
    /** Whether the headword's spelling is more often a form of another word, as "saw" is of "see". */
    isRareHomograph: boolean;
    entries: EntryMeanings[];
};

export type WordMatch = { word: WordRecord; matchType: MatchType; form: MatchedForm | null };

/** Creates the record of a word that is not bundled. Its rank puts a user's word before bundled words. */
export function createEmptyRecord({ lang, headword }: WordKey): WordRecord {
    return { lang, headword, level: null, frequencyRank: 0, isRareHomograph: false, entries: [] };
}

/** Replaces each bundled entry with the user entry of the same part of speech, and appends the other user entries. */
export function mergeEntries<Item extends { pos: PartOfSpeech }>(bundledEntries: Item[], userEntries: Item[]): Item[] {
    return [...new Map([...bundledEntries, ...userEntries].map((entry) => [entry.pos, entry])).values()];
}

/** Builds the list-row view of `word` with its `userEntries` applied. */
export function summarizeWord(word: WordRecord, userEntries: EntryMeanings[]): WordSummary {
    const entries = mergeEntries(word.entries, userEntries);
    return {
        lang: word.lang,
        headword: word.headword,
        partsOfSpeech: entries.map((entry) => entry.pos),
        meanings: [...new Set(entries.flatMap((entry) => entry.meanings))].slice(0, SUMMARY_MEANING_COUNT),
        level: word.level,
    };
}
