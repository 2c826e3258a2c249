import { appendCorrections, mayBeMisspelled } from "@/domain/lookup/accidental-matches";
import type { PhraseMatch } from "@/domain/lookup/phrase-matching";
import { splitPhrase } from "@/domain/lookup/phrase-pattern";
import { isPhraseContext } from "@/domain/lookup/phrase-slots";
import { insertQueryWords } from "@/domain/lookup/query-words";
import { detectLanguage, matchHeadword, rankSearchMatches } from "@/domain/lookup/ranking";
import { listWordMatches } from "@/domain/lookup/token-analysis";
import { toLookupResult, type WordMatch, type WordRecord } from "@/domain/lookup/word-record";
import { normalizeText, toSearchKey } from "@/domain/text/search-key";
import type { Language } from "@/models/language";
import type { LookupResponse } from "@/models/lookup";
import type { Database, Databases } from "@/storage/database";
import { findCorrections, findNearestCorrections } from "@/storage/dictionary/correction-storage";
import { analyzeTokens } from "@/storage/dictionary/form-storage";
import { findPhrases } from "@/storage/dictionary/phrase-storage";
import { findWordsByPrefix, hasEnglishCompletion } from "@/storage/dictionary/prefix-storage";
import { findUserWordsByPrefix } from "@/storage/user/user-entry-storage";
import { getWordRecords, loadUserEntryMerger } from "@/storage/words/word-summary-storage";

/** No form of any headword is longer, so a longer query has no results. */
const MAX_QUERY_LENGTH = 200;
const LEADING_MARKER = /^\s*(to|a|an|the)\s+(?=\S)/i;

async function matchWholeQuery(dictionary: Database, query: string): Promise<WordMatch[]> {
    const tokens = splitPhrase(query);
    if (tokens.length < 2) {
        return listWordMatches((await analyzeTokens(dictionary, [query]))[0]);
    }
    const [analyzedQuery, ...clause] = await analyzeTokens(dictionary, [query, ...tokens]);
    const coversQuery = ({ tokenIndexes, word }: PhraseMatch): boolean =>
        [...tokens.slice(0, tokenIndexes[0]), ...tokens.slice(Math.max(...tokenIndexes) + 1)].every(
            (token) => word.lang === "en" && isPhraseContext(token),
        );
    const phrases = (await findPhrases(dictionary, [clause]))[0].filter(coversQuery);
    const longestPhrases = phrases.filter(({ tokenIndexes }) => tokenIndexes.length === phrases[0].tokenIndexes.length);
    return [...listWordMatches(analyzedQuery), ...longestPhrases];
}

async function findMatches({ dictionary, user }: Databases, query: string, limit: number): Promise<WordMatch[]> {
    const text = normalizeText(query);
    const [wholeMatches, bundledWords, userWordKeys] = await Promise.all([
        matchWholeQuery(dictionary, query),
        findWordsByPrefix(dictionary, text, limit),
        findUserWordsByPrefix(user, toSearchKey(query), limit),
    ]);
    const userWords = await getWordRecords(dictionary, userWordKeys);
    return [...wholeMatches, ...[...bundledWords, ...userWords].map((word) => matchHeadword(text, word))];
}

/** `matches` holds only the commonest completions, whereas any English completion makes a prefix English. */
async function detectQueryLanguage(dictionary: Database, text: string, matches: WordMatch[]): Promise<Language | null> {
    const lang = detectLanguage(text, matches);
    const isUndecided =
        lang === "sk" && text === toSearchKey(text) && matches.every(({ matchType }) => matchType === "prefix");
    return isUndecided && (await hasEnglishCompletion(dictionary, text)) ? "en" : lang;
}

function toCorrection(word: WordRecord): WordMatch {
    return { word, matchType: "typo", form: null };
}

/** Finds the corrections of a query without a match, and the lemmas of its separate words. */
async function findAlternatives(dictionary: Database, text: string, limit: number): Promise<WordMatch[]> {
    const tokens = splitPhrase(text);
    const [corrections, analyzedTokens] = await Promise.all([
        findCorrections(dictionary, toSearchKey(text), limit),
        tokens.length > 1 ? analyzeTokens(dictionary, tokens) : [],
    ]);
    return insertQueryWords(corrections.map(toCorrection), analyzedTokens).slice(0, limit);
}

async function addCorrections(
    dictionary: Database,
    text: string,
    matches: WordMatch[],
    limit: number,
): Promise<WordMatch[]> {
    if (matches.length === 0) {
        return findAlternatives(dictionary, text, limit);
    }
    if (!mayBeMisspelled(text, matches)) {
        return matches;
    }
    const corrections = await findNearestCorrections(dictionary, toSearchKey(text), limit);
    return appendCorrections(matches, corrections.map(toCorrection), limit);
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
    const text = normalizeText(query);
    const lang = await detectQueryLanguage(databases.dictionary, text, matches);
    const rankedMatches = rankSearchMatches(query, lang, matches).slice(0, limit);
    const bestMatches = await addCorrections(databases.dictionary, text, rankedMatches, limit);
    const words = bestMatches.map((match) => match.word);
    const mergeUserEntries = await loadUserEntryMerger(databases.user, words);
    return { lang, results: bestMatches.map((match) => toLookupResult(match, mergeUserEntries(match.word))) };
}
