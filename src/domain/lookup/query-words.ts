import { rankTokenMatches } from "@/domain/lookup/ranking";
import { type AnalyzedToken, listWordMatches } from "@/domain/lookup/token-analysis";
import type { WordMatch } from "@/domain/lookup/word-record";
import type { Language } from "@/models/language";
import { serializeWordKey } from "@/models/word";
import { uniqueBy } from "@/utils/collections";

/**
 * Selects the likeliest lemma of each of `tokens` in the language that matches most of them, if it matches over half.
 * No lemma matches the whole query, so each has the match type of a correction.
 */
function selectQueryWords(tokens: AnalyzedToken[]): WordMatch[] {
    const matchLists = tokens.map((token) => rankTokenMatches(token.text, listWordMatches(token)));
    const listMatches = (lang: Language): WordMatch[] =>
        matchLists.flatMap((matches) => matches.find(({ word }) => word.lang === lang) ?? []);
    const [matches] = [listMatches("en"), listMatches("sk")].sort((left, right) => right.length - left.length);
    return matches.length * 2 > tokens.length ? matches.map((match) => ({ ...match, matchType: "typo" })) : [];
}

/** Inserts the lemmas of a query's `tokens` after the `corrections` that are phrases and before the others. */
export function insertQueryWords(corrections: WordMatch[], tokens: AnalyzedToken[]): WordMatch[] {
    const queryWords = selectQueryWords(tokens);
    if (queryWords.length === 0) {
        return corrections;
    }
    const phrases = corrections.filter(({ word }) => word.headword.includes(" "));
    return uniqueBy([...phrases, ...queryWords, ...corrections], ({ word }) => serializeWordKey(word));
}
