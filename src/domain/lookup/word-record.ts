import { filterEntriesByForm } from "@/domain/lookup/form-entries";
import type { Level } from "@/models/level";
import type { LookupResult, MatchedForm, MatchType } from "@/models/lookup";
import type { PartOfSpeech } from "@/models/part-of-speech";
import type { WordKey, WordSummary } from "@/models/word";

export const SUMMARY_MEANING_COUNT = 4;

export type EntryMeanings = { pos: PartOfSpeech; meanings: string[] };

/** What ranking and list rows need of a word. */
export type WordRecord = WordKey & {
    level: Level | null;
    frequencyRank: number;
    /** Whether the headword's spelling is more often a form of another word, as "saw" is of "see". */
    isRareHomograph: boolean;
    entries: EntryMeanings[];
};

export type WordMatch = { word: WordRecord; matchType: MatchType; form: MatchedForm | null };

/** One lemma of a token in running text, with the meanings of each of its parts of speech. */
export type TokenResult = { result: LookupResult; entries: EntryMeanings[] };

/** Creates the record of a word that is not bundled. Its rank puts a user's word before bundled words. */
export function createEmptyRecord({ lang, headword }: WordKey): WordRecord {
    return { lang, headword, level: null, frequencyRank: 0, isRareHomograph: false, entries: [] };
}

/** Replaces each bundled entry with the user entry of the same part of speech, and appends the other user entries. */
export function mergeEntries<Item extends { pos: PartOfSpeech }>(bundledEntries: Item[], userEntries: Item[]): Item[] {
    return [...new Map([...bundledEntries, ...userEntries].map((entry) => [entry.pos, entry])).values()];
}

/** Builds the list-row view of `word`. */
export function summarizeWord({ lang, headword, level, entries }: WordRecord): WordSummary {
    const meanings: string[] = [];
    for (const entry of entries) {
        for (const meaning of entry.meanings) {
            if (meanings.length < SUMMARY_MEANING_COUNT && !meanings.includes(meaning)) {
                meanings.push(meaning);
            }
        }
    }
    return { lang, headword, partsOfSpeech: entries.map((entry) => entry.pos), meanings, level };
}

/** Builds the result of `match` from the entries that can have its form. `word` has its user entries applied. */
export function toLookupResult({ matchType, form }: WordMatch, word: WordRecord): LookupResult {
    const entries = filterEntriesByForm(word.entries, form);
    return Object.assign(summarizeWord(entries === word.entries ? word : { ...word, entries }), { matchType, form });
}
