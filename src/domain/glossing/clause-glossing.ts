import type { GlossedToken } from "@/domain/glossing/glossed-token";
import type { Clause } from "@/domain/glossing/tokenization";
import type { Language } from "@/models/language";
import type { LookupResult } from "@/models/lookup";

type PhraseCandidate = { result: LookupResult; tokenIndexes: number[] };

/** A clause with the lookup results of each token, likeliest first, and its phrases, longest first. */
export type MatchedClause = { tokens: Clause; tokenResults: LookupResult[][]; phrases: PhraseCandidate[] };

/** Maps token indexes to phrases. A phrase that shares a token with an earlier one is dropped. */
function assignPhrases(phrases: PhraseCandidate[]): Map<number, PhraseCandidate> {
    const phrasesByIndex = new Map<number, PhraseCandidate>();
    for (const phrase of phrases) {
        if (!phrase.tokenIndexes.some((index) => phrasesByIndex.has(index))) {
            phrase.tokenIndexes.forEach((index) => phrasesByIndex.set(index, phrase));
        }
    }
    return phrasesByIndex;
}

/** Gives each token of a text's `clauses` its phrase or its likeliest lemma in `lang`. */
export function glossClauses(clauses: MatchedClause[], lang: Language): GlossedToken[] {
    const glossedTokens: GlossedToken[] = [];
    for (const { tokens, tokenResults, phrases } of clauses) {
        const firstIndex = glossedTokens.length;
        const phrasesByIndex = assignPhrases(phrases.filter(({ result }) => result.lang === lang));
        tokens.forEach(({ start, end }, index) => {
            const phrase = phrasesByIndex.get(index);
            const word = phrase?.result ?? tokenResults[index].find((result) => result.lang === lang) ?? null;
            glossedTokens.push({ start, end, word, headIndex: firstIndex + (phrase?.tokenIndexes[0] ?? index) });
        });
    }
    return glossedTokens;
}
