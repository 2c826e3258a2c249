import type { GlossedToken } from "@/domain/glossing/glossed-token";
import { type PhraseCandidate, selectPhrases } from "@/domain/glossing/phrase-selection";
import { selectReadings, type TokenReading } from "@/domain/glossing/reading-selection";
import type { Clause } from "@/domain/glossing/tokenization";
import type { EntryMeanings } from "@/domain/lookup/word-record";
import type { Language } from "@/models/language";
import type { LookupResult } from "@/models/lookup";
import { serializeWordKey } from "@/models/word";

/** What the dictionary holds in `lang` for a batch of clauses. */
export type BatchMatches = {
    lang: Language;
    /** Likeliest lemma first. */
    resultsByToken: Map<string, LookupResult[]>;
    /** Longest phrase first. */
    phrasesByClause: Map<Clause, PhraseCandidate[]>;
    /** The entries of the words with several parts of speech, by serialized word key. */
    entriesByWord: Map<string, EntryMeanings[]>;
};

/** Restricts the meanings to the reading's part of speech, so that "booked" is not glossed as a noun. */
function resolveMeanings({ result, pos }: TokenReading, { entriesByWord }: BatchMatches): LookupResult {
    const entry = entriesByWord.get(serializeWordKey(result))?.find((candidate) => candidate.pos === pos);
    return entry ? { ...result, meanings: entry.meanings } : result;
}

/** Gives each token of one text's `clauses` its phrase, or else its likeliest lemma. */
export function glossClauses(clauses: Clause[], matches: BatchMatches): GlossedToken[] {
    const glossedTokens: GlossedToken[] = [];
    for (const clause of clauses) {
        const firstIndex = glossedTokens.length;
        const phrasesByIndex = selectPhrases(matches.phrasesByClause.get(clause) ?? [], clause);
        const tokens = clause.map(({ text }) => ({ text, results: matches.resultsByToken.get(text) ?? [] }));
        const readings = selectReadings(tokens, matches.lang);
        clause.forEach(({ start, end }, index) => {
            const phrase = phrasesByIndex.get(index);
            const reading = readings[index];
            const word = phrase?.result ?? (reading && resolveMeanings(reading, matches));
            glossedTokens.push({ start, end, word, headIndex: firstIndex + (phrase?.tokenIndexes[0] ?? index) });
        });
    }
    return glossedTokens;
}
