import type { BatchMatches } from "@/domain/glossing/clause-glossing";
import type { Clause } from "@/domain/glossing/tokenization";
import { type EntryMeanings, mergeEntries } from "@/domain/lookup/word-record";
import type { Language } from "@/models/language";
import { serializeWordKey, type WordKey } from "@/models/word";
import type { Databases } from "@/storage/database";
import { findUserEntries } from "@/storage/user/user-entry-storage";
import { matchWords } from "@/storage/words/word-match-storage";
import { getWordRecords } from "@/storage/words/word-summary-storage";
import { groupBy, uniqueBy } from "@/utils/collections";

async function loadEntries({ dictionary, user }: Databases, words: WordKey[]): Promise<Map<string, EntryMeanings[]>> {
    const [records, userEntries] = await Promise.all([getWordRecords(dictionary, words), findUserEntries(user, words)]);
    const userEntriesByWord = groupBy(userEntries, serializeWordKey);
    return new Map(
        records.map((record) => {
            const key = serializeWordKey(record);
            return [key, mergeEntries<EntryMeanings>(record.entries, userEntriesByWord.get(key) ?? [])];
        }),
    );
}

/** Reads everything that glossing `clauses` in `lang` needs. The query count does not grow with the clauses. */
export async function matchBatch(databases: Databases, clauses: Clause[], lang: Language): Promise<BatchMatches> {
    const spellings = clauses.map((clause) => clause.map((token) => token.text));
    const matches = await matchWords(databases, spellings);
    const isInLanguage = (word: WordKey): boolean => word.lang === lang;

    const resultsByToken = new Map(
        Array.from(matches.resultsByToken, ([token, results]) => [token, results.filter(isInLanguage)]),
    );
    const phrases = matches.phrasesByClause.map((candidates) =>
        candidates.filter(({ result }) => isInLanguage(result)),
    );
    const ambiguousWords = [...resultsByToken.values()].flat().filter((word) => word.partsOfSpeech.length > 1);
    return {
        lang,
        resultsByToken,
        phrasesByClause: new Map(clauses.map((clause, index) => [clause, phrases[index]])),
        entriesByWord: await loadEntries(databases, uniqueBy(ambiguousWords, serializeWordKey)),
    };
}
