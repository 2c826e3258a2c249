import type { IndexedForm } from "@/domain/lookup/indexed-form";
import { matchPhrases, type PhraseMatch } from "@/domain/lookup/phrase-matching";
import { parsePattern, type PhrasePattern, splitPhrase } from "@/domain/lookup/phrase-pattern";
import { rankTokenMatches } from "@/domain/lookup/ranking";
import { type AnalyzedToken, analyzeToken, listTokenKeys } from "@/domain/lookup/token-analysis";
import type { WordMatch, WordRecord } from "@/domain/lookup/word-record";
import { normalizeText, toSearchKey } from "@/domain/text/search-key";
import type { Database } from "@/storage/database";
import { findForms } from "@/storage/dictionary/form-storage";
import { findPhrasePatterns } from "@/storage/dictionary/phrase-storage";
import { groupBy } from "@/utils/collections";

type ClauseMatches = { matchesByToken: Map<string, WordMatch[]>; phrasesByClause: PhraseMatch[][] };

function toHeadwordForm(word: WordRecord): IndexedForm {
    const text = normalizeText(word.headword);
    return { searchKey: toSearchKey(text), text, lemma: text, kind: null, isNegated: false, word };
}

function listLiteralPatterns(words: WordRecord[]): PhrasePattern[] {
    return words
        .map((word) => ({ ...parsePattern(splitPhrase(word.headword)), word, isNegated: false }))
        .filter((pattern) => pattern.elements.length > 1)
        .map((pattern) => ({ ...pattern, anchorKey: pattern.searchKeys[0] }));
}

function listWordMatches(token: string, { readings }: AnalyzedToken): WordMatch[] {
    return rankTokenMatches(
        token,
        readings.flatMap(({ word, matchType, form }) => (word === null ? [] : { word, matchType, form })),
    );
}

/** Matches the tokens and phrases of `clauses` against the dictionary and `userWords`, in at most two queries. */
export async function matchClauses(
    dictionary: Database,
    clauses: string[][],
    userWords: WordRecord[],
): Promise<ClauseMatches> {
    const tokens = [...new Set(clauses.flat())];
    const forms = await findForms(dictionary, [...new Set(tokens.flatMap(listTokenKeys))]);
    const formsByKey = groupBy([...forms, ...userWords.map(toHeadwordForm)], (form) => form.searchKey);
    const analyses = new Map(tokens.map((token) => [token, analyzeToken(token, formsByKey)]));
    const analyzedClauses = clauses.map((clause) => clause.flatMap((token) => analyses.get(token) ?? []));

    const phraseTokens = new Set(analyzedClauses.filter((clause) => clause.length > 1).flat());
    const patterns = await findPhrasePatterns(
        dictionary,
        [...phraseTokens].flatMap((token) => token.phraseKeys),
    );
    const patternsByKey = groupBy([...patterns, ...listLiteralPatterns(userWords)], (pattern) => pattern.anchorKey);
    return {
        matchesByToken: new Map([...analyses].map(([token, analysis]) => [token, listWordMatches(token, analysis)])),
        phrasesByClause: analyzedClauses.map((clause) => matchPhrases(clause, patternsByKey)),
    };
}
