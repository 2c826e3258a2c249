import type { PhraseMatch } from "@/domain/lookup/phrase-matching";
import { splitPhrase } from "@/domain/lookup/phrase-pattern";
import { isPhraseContext } from "@/domain/lookup/phrase-slots";
import { detectLanguage, matchHeadword, rankSearchMatches } from "@/domain/lookup/ranking";
import type { WordMatch } from "@/domain/lookup/word-record";
import { normalizeText, toSearchKey } from "@/domain/text/search-key";
import type { LookupResponse } from "@/models/lookup";
import { serializeWordKey } from "@/models/word";
import type { Database, Databases } from "@/storage/database";
import { matchClauses } from "@/storage/dictionary/clause-match-storage";
import { findCorrections, findNearestCorrections } from "@/storage/dictionary/correction-storage";
import { findWordsByPrefix } from "@/storage/dictionary/prefix-storage";
import { findUserWordsByPrefix } from "@/storage/user/user-entry-storage";
import { getWordRecords, loadSummarizer } from "@/storage/words/word-summary-storage";
import { uniqueBy } from "@/utils/collections";

/** No form of any headword is longer, so a longer query has no results. */
const MAX_QUERY_LENGTH = 200;
const SUFFICIENT_MATCH_COUNT = 5;
const LEADING_MARKER = /^\s*(to|a|an|the)\s+(?=\S)/i;

async function matchWholeQuery(dictionary: Database, query: string): Promise<WordMatch[]> {
    const tokens = splitPhrase(query);
    const clauses = tokens.length > 1 ? [[query], tokens] : [[query]];
    const { matchesByToken, phrasesByClause } = await matchClauses(dictionary, clauses, []);
    const coversQuery = ({ tokenIndexes, word }: PhraseMatch): boolean =>
        [...tokens.slice(0, tokenIndexes[0]), ...tokens.slice(Math.max(...tokenIndexes) + 1)].every(
            (token) => word.lang === "en" && isPhraseContext(token),
        );
    const phrases = phrasesByClause.flat().filter(coversQuery);
    const longestPhrases = phrases.filter(({ tokenIndexes }) => tokenIndexes.length === phrases[0].tokenIndexes.length);
    return [...(matchesByToken.get(query) ?? []), ...longestPhrases];
}

async function findMatches({ dictionary, user }: Databases, query: string, limit: number): Promise<WordMatch[]> {
    const text = normalizeText(query);
    const searchKey = toSearchKey(query);
    const [wholeMatches, userWordKeys] = await Promise.all([
        matchWholeQuery(dictionary, query),
        findUserWordsByPrefix(user, searchKey, limit),
    ]);
    const [bundledWords, userWords] = await Promise.all([
        findWordsByPrefix(dictionary, searchKey, detectLanguage(text, wholeMatches) ?? "en", limit),
        getWordRecords(dictionary, userWordKeys),
    ]);
    return [...wholeMatches, ...[...bundledWords, ...userWords].map((word) => matchHeadword(text, word))];
}

/**
 * A misspelling can match by accident, as "beautifull" is a prefix of "beautifully". So a query that is no known word
 * and has few matches gets its nearest corrections after them.
 */
async function appendCorrections(
    dictionary: Database,
    searchKey: string,
    matches: WordMatch[],
    limit: number,
): Promise<WordMatch[]> {
    const isKnownWord = matches.some(({ matchType }) => matchType === "exact" || matchType === "inflection");
    if (isKnownWord || matches.length >= Math.min(limit, SUFFICIENT_MATCH_COUNT)) {
        return matches;
    }
    const words =
        matches.length === 0
            ? await findCorrections(dictionary, searchKey, limit)
            : await findNearestCorrections(dictionary, searchKey);
    const corrections = words.map((word): WordMatch => ({ word, matchType: "typo", form: null }));
    return uniqueBy([...matches, ...corrections], (match) => serializeWordKey(match.word));
}

/**
 * Looks up the whole `query` in both languages and returns at most `limit` results: exact headwords, inflected forms,
 * the same without diacritics, prefixes, then typo corrections.
 */
export async function lookupWord(databases: Databases, query: string, limit: number): Promise<LookupResponse> {
    const searchKey = query.trim().length > MAX_QUERY_LENGTH ? "" : toSearchKey(query);
    if (searchKey === "") {
        return { lang: null, results: [] };
    }
    const matches = await findMatches(databases, query, limit);
    if (matches.length === 0 && LEADING_MARKER.test(query)) {
        return lookupWord(databases, query.replace(LEADING_MARKER, ""), limit);
    }
    const lang = detectLanguage(normalizeText(query), matches);
    const rankedMatches = rankSearchMatches(query, lang, matches);
    const bestMatches = (await appendCorrections(databases.dictionary, searchKey, rankedMatches, limit)).slice(
        0,
        limit,
    );
    const words = bestMatches.map((match) => match.word);
    const summarize = await loadSummarizer(databases.user, words);
    return { lang, results: bestMatches.map(({ word, matchType, form }) => ({ ...summarize(word), matchType, form })) };
}
