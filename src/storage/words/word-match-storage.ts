import { listTokenKeys } from "@/domain/lookup/token-analysis";
import type { WordMatch } from "@/domain/lookup/word-record";
import type { LookupResult } from "@/models/lookup";
import type { Databases } from "@/storage/database";
import { matchClauses } from "@/storage/dictionary/clause-match-storage";
import { findUserWordsByFirstWord } from "@/storage/user/user-entry-storage";
import { getWordRecords, loadSummarizer } from "@/storage/words/word-summary-storage";

export type WordMatches = {
    /** The results of each distinct token in both languages, likeliest lemma first; empty for an unknown token. */
    resultsByToken: Map<string, LookupResult[]>;
    /** The phrases of each clause, longest first. They may overlap. `tokenIndexes` skips "it" in "look it up". */
    phrasesByClause: { result: LookupResult; tokenIndexes: number[] }[][];
};

/**
 * Matches whole words and phrases in running text, in at most five queries for any number of tokens.
 * A clause is a run of word tokens, as written, that no punctuation interrupts; a phrase never crosses clauses.
 */
export async function matchWords({ dictionary, user }: Databases, clauses: string[][]): Promise<WordMatches> {
    const searchKeys = [...new Set(clauses.flat())].flatMap(listTokenKeys);
    const userWords = await getWordRecords(dictionary, await findUserWordsByFirstWord(user, searchKeys));
    const { matchesByToken, phrasesByClause } = await matchClauses(dictionary, clauses, userWords);

    const matchedWords = [...matchesByToken.values(), ...phrasesByClause].flat().map((match) => match.word);
    const summarize = await loadSummarizer(user, matchedWords);
    const toResult = ({ word, matchType, form }: WordMatch): LookupResult => ({ ...summarize(word), matchType, form });
    return {
        resultsByToken: new Map([...matchesByToken].map(([token, matches]) => [token, matches.map(toResult)])),
        phrasesByClause: phrasesByClause.map((phrases) =>
            phrases.map((phrase) => ({ result: toResult(phrase), tokenIndexes: phrase.tokenIndexes })),
        ),
    };
}
