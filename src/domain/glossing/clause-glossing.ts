import type { GlossedToken } from "@/domain/glossing/glossed-token";
import type { MatchedToken } from "@/domain/glossing/matched-token";
import { type PhraseCandidate, selectPhrases } from "@/domain/glossing/phrase-selection";
import { selectReadings } from "@/domain/glossing/reading-selection";
import type { Clause } from "@/domain/glossing/tokenization";
import type { Language } from "@/models/language";

/** What the dictionary holds for a batch of clauses in `lang`. */
type BatchMatches = {
    lang: Language;
    getMatchedToken: (text: string) => MatchedToken;
    /** Longest phrase first, in both languages. */
    phrasesByClause: Map<Clause, PhraseCandidate[]>;
};

/** Gives each token of one text's `clauses` its phrase, or else its likeliest lemma. */
export function glossClauses(
    clauses: Clause[],
    { lang, getMatchedToken, phrasesByClause }: BatchMatches,
): GlossedToken[] {
    const glossedTokens: GlossedToken[] = [];
    for (const clause of clauses) {
        const firstIndex = glossedTokens.length;
        const phrases = phrasesByClause.get(clause)?.filter(({ result }) => result.lang === lang) ?? [];
        const tokens = clause.map(({ text }) => getMatchedToken(text));
        const readings = selectReadings(tokens, lang);
        const phrasesByIndex = selectPhrases(phrases, clause, readings);
        clause.forEach(({ start, end }, index) => {
            const phrase = phrasesByIndex.get(index);
            const word = (phrase ?? readings[index])?.result ?? null;
            glossedTokens.push({ start, end, word, headIndex: firstIndex + (phrase?.tokenIndexes[0] ?? index) });
        });
    }
    return glossedTokens;
}
