import { createEmptyRecord, mergeEntries, summarizeWord, type WordRecord } from "@/domain/lookup/word-record";
import { serializeWordKey, type WordKey, type WordSummary } from "@/models/word";
import type { Database, Databases } from "@/storage/database";
import { findWordRecords } from "@/storage/dictionary/word-record-storage";
import { findUserEntries } from "@/storage/user/user-entry-storage";
import { groupBy } from "@/utils/collections";

/** Reads the user entries of `words` in one query, and returns a function that applies them to any of those words. */
export async function loadUserEntryMerger(user: Database, words: WordKey[]): Promise<(word: WordRecord) => WordRecord> {
    const entriesByWord = groupBy(await findUserEntries(user, words), serializeWordKey);
    if (entriesByWord.size === 0) {
        return (word) => word;
    }
    return (word) => ({
        ...word,
        entries: mergeEntries(word.entries, entriesByWord.get(serializeWordKey(word)) ?? []),
    });
}

/** Reads the user entries of `words` in one query, and returns a function that summarizes any of those words. */
export async function loadSummarizer(user: Database, words: WordKey[]): Promise<(word: WordRecord) => WordSummary> {
    const mergeUserEntries = await loadUserEntryMerger(user, words);
    return (word) => summarizeWord(mergeUserEntries(word));
}

/** Returns one record for each of `wordKeys`, in the same order; a word that is not bundled has an empty record. */
export async function getWordRecords(dictionary: Database, wordKeys: WordKey[]): Promise<WordRecord[]> {
    const records = await findWordRecords(dictionary, wordKeys);
    const recordsByKey = new Map(records.map((record) => [serializeWordKey(record), record]));
    return wordKeys.map((wordKey) => recordsByKey.get(serializeWordKey(wordKey)) ?? createEmptyRecord(wordKey));
}

/** Returns one summary for each of `wordKeys`, in the same order; an unknown word has no meanings. */
export async function getWordSummaries({ dictionary, user }: Databases, wordKeys: WordKey[]): Promise<WordSummary[]> {
    const [records, summarize] = await Promise.all([
        getWordRecords(dictionary, wordKeys),
        loadSummarizer(user, wordKeys),
    ]);
    return records.map(summarize);
}
