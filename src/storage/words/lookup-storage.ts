import { splitPhrase } from "@/domain/lookup/phrase-pattern";
import { detectLanguage, matchHeadword, rankSearchMatches } from "@/domain/lookup/ranking";
import type { WordMatch } from "@/domain/lookup/word-record";
import { normalizeText, toSearchKey } from "@/domain/text/search-key";
import type { LookupResponse } from "@/models/lookup";
import type { Database, Databases } from "@/storage/database";
import { matchClauses } from "@/storage/dictionary/clause-match-storage";
import { findCorrections } from "@/storage/dictionary/correction-storage";
import { findWordsByPrefix } from "@/storage/dictionary/prefix-storage";
import { findUserWordsByPrefix } from "@/storage/user/user-entry-storage";
import { getWordRecords, loadSummarizer } from "@/storage/words/word-summary-storage";

/** No form of any headword is longer, so a longer query has no results. */
const MAX_QUERY_LENGTH = 200;

async function matchWholeQuery(dictionary: Database, query: string): Promise<WordMatch[]> {
    const tokens = splitPhrase(query);
    const clauses = tokens.length > 1 ? [[query], tokens] : [[query]];
    const { matchesByToken, phrasesByClause } = await matchClauses(dictionary, clauses, []);
    const phrases = phrasesByClause
        .flat()
        .filter(({ tokenIndexes }) => tokenIndexes.includes(0) && tokenIndexes.includes(tokens.length - 1));
    return [...(matchesByToken.get(query) ?? []), ...phrases];
}

async function findMatches({ dictionary, user }: Databases, query: string, limit: number): Promise<WordMatch[]> {
    const text = normalizeText(query);
    const searchKey = toSearchKey(query);
    const [wholeMatches, bundledWords, userWordKeys] = await Promise.all([
        matchWholeQuery(dictionary, query),
        findWordsByPrefix(dictionary, searchKey, limit),
        findUserWordsByPrefix(user, searchKey, limit),
    ]);
    const userWords = await getWordRecords(dictionary, userWordKeys);
    return [...wholeMatches, ...[...bundledWords, ...userWords].map((word) => matchHeadword(text, word))];
}

async function findTypoMatches(dictionary: Database, query: string, limit: number): Promise<WordMatch[]> {
    const words = await findCorrections(dictionary, toSearchKey(query), limit);
    return words.map((word) => ({ word, matchType: "typo", form: null }));
}

/**
 * Looks up the whole `query` in both languages and returns at most `limit` results: exact headwords, inflected forms,
 * the same without diacritics, then prefixes. Typo corrections are offered when nothing else matches.
 */
export async function lookupWord(databases: Databases, query: string, limit: number): Promise<LookupResponse> {
    if (query.trim().length > MAX_QUERY_LENGTH || toSearchKey(query) === "") {
        return { lang: null, results: [] };
    }
    const matches = await findMatches(databases, query, limit);
    const lang = detectLanguage(normalizeText(query), matches);
    const bestMatches =
        matches.length > 0
            ? rankSearchMatches(query, lang, matches).slice(0, limit)
            : await findTypoMatches(databases.dictionary, query, limit);
    const summarize = await loadSummarizer(
        databases.user,
        bestMatches.map((match) => match.word),
    );
    return { lang, results: bestMatches.map(({ word, matchType, form }) => ({ ...summarize(word), matchType, form })) };
}
