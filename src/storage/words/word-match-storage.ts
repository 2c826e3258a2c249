import { addPatterns, createPhraseIndex, type PhraseIndex } from "@/domain/lookup/phrase-index";
import { listLiteralPatterns } from "@/domain/lookup/phrase-pattern";
import { rankTokenMatches } from "@/domain/lookup/ranking";
import { type AnalyzedToken, listTokenKeys, listWordMatches } from "@/domain/lookup/token-analysis";
import { type TokenResult, toLookupResult } from "@/domain/lookup/word-record";
import type { LookupResult } from "@/models/lookup";
import type { Databases } from "@/storage/database";
import { analyzeTokens } from "@/storage/dictionary/form-storage";
import { findPhrases } from "@/storage/dictionary/phrase-storage";
import { findUserWordsByFirstWord } from "@/storage/user/user-entry-storage";
import { getWordRecords, loadUserEntryMerger } from "@/storage/words/word-summary-storage";

/** What `matchWords` has read for one text. It does not see later changes to user entries. */
export type MatchCache = {
    analysesByToken: Map<string, AnalyzedToken>;
    resultsByToken: Map<string, TokenResult[]>;
    phraseIndex: PhraseIndex;
};

type WordMatches = {
    /** The results of each distinct token in both languages, likeliest lemma first; empty for an unknown token. */
    resultsByToken: Map<string, TokenResult[]>;
    /** The phrases of each clause, longest first. They may overlap. `tokenIndexes` skips "it" in "look it up". */
    phrasesByClause: { result: LookupResult; tokenIndexes: number[] }[][];
};

/** Creates an empty cache. */
export function createMatchCache(): MatchCache {
    return { analysesByToken: new Map(), resultsByToken: new Map(), phraseIndex: createPhraseIndex() };
}

async function loadTokens({ dictionary, user }: Databases, tokens: string[], cache: MatchCache): Promise<void> {
    const userWordKeys = await findUserWordsByFirstWord(user, tokens.flatMap(listTokenKeys));
    const userWords = await getWordRecords(dictionary, userWordKeys);
    const analyses = await analyzeTokens(dictionary, tokens, userWords);
    const matchLists = analyses.map((analysis, index) => rankTokenMatches(tokens[index], listWordMatches(analysis)));
    const matchedWords = matchLists.flat().map((match) => match.word);
    const mergeUserEntries = await loadUserEntryMerger(user, matchedWords);

    addPatterns(cache.phraseIndex, listLiteralPatterns(userWords));
    tokens.forEach((token, index) => {
        const results = matchLists[index].map((match) => {
            const word = mergeUserEntries(match.word);
            return { result: toLookupResult(match, word), entries: word.entries };
        });
        cache.analysesByToken.set(token, analyses[index]);
        cache.resultsByToken.set(token, results);
    });
}

/**
 * Matches whole words and phrases in running text, in at most six queries for any number of tokens.
 * A clause is a run of word tokens, as written, that no punctuation interrupts; a phrase never crosses clauses.
 * Successive calls with the same `cache` analyze each distinct token once.
 */
export async function matchWords(
    databases: Databases,
    clauses: string[][],
    cache: MatchCache = createMatchCache(),
): Promise<WordMatches> {
    const { analysesByToken, resultsByToken, phraseIndex } = cache;
    const newTokens = clauses.flatMap((clause) => clause.filter((token) => !analysesByToken.has(token)));
    if (newTokens.length > 0) {
        await loadTokens(databases, [...new Set(newTokens)], cache);
    }
    const analyzedClauses = clauses.map((clause) =>
        clause.map((token) => analysesByToken.get(token)).filter((analysis) => analysis !== undefined),
    );
    const phraseLists = await findPhrases(databases.dictionary, analyzedClauses, phraseIndex);
    const matchedWords = phraseLists.flat().map((phrase) => phrase.word);
    const mergeUserEntries = await loadUserEntryMerger(databases.user, matchedWords);
    const phrasesByClause = phraseLists.map((phrases) =>
        phrases.map((phrase) => ({
            result: toLookupResult(phrase, mergeUserEntries(phrase.word)),
            tokenIndexes: phrase.tokenIndexes,
        })),
    );
    return { resultsByToken, phrasesByClause };
}
