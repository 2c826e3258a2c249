import { DETERMINER } from "@/domain/glossing/english-context";
import { type Clause, hasDiacritics } from "@/domain/glossing/tokenization";
import type { LookupResult } from "@/models/lookup";

export type PhraseCandidate = { result: LookupResult; tokenIndexes: number[] };

const TWO_WORD_UTTERANCE = /^(I|you|let's) \S+$/;

/** An utterance is idiomatic only as a whole clause: "I see" and "mám ťa", but not "I see a dog" or "mám ťa rád". */
function isUtterance({ lang, headword, partsOfSpeech }: LookupResult): boolean {
    return lang === "en" ? TWO_WORD_UTTERANCE.test(headword) : partsOfSpeech[0] === "interj";
}

function isPlausiblePhrase({ result, tokenIndexes }: PhraseCandidate, clause: Clause): boolean {
    if (isUtterance(result)) {
        return tokenIndexes.length === clause.length;
    }
    // After a determiner the first word is a noun: "call the strike off".
    if (
        result.lang === "en" &&
        result.partsOfSpeech.every((pos) => pos === "verb") &&
        DETERMINER.test(clause[tokenIndexes[0] - 1]?.text ?? "")
    ) {
        return false;
    }
    // In a clause that is written with diacritics, "ma" does not stand for "má".
    return result.matchType !== "unaccented" || !hasDiacritics(clause);
}

/** Maps token indexes of `clause` to phrases. A candidate that shares a token with an earlier one is dropped. */
export function selectPhrases(candidates: PhraseCandidate[], clause: Clause): Map<number, PhraseCandidate> {
    const phrasesByIndex = new Map<number, PhraseCandidate>();
    for (const phrase of candidates) {
        if (isPlausiblePhrase(phrase, clause) && !phrase.tokenIndexes.some((index) => phrasesByIndex.has(index))) {
            phrase.tokenIndexes.forEach((index) => phrasesByIndex.set(index, phrase));
        }
    }
    return phrasesByIndex;
}
