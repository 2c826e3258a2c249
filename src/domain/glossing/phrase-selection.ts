import type { TokenReading } from "@/domain/glossing/matched-token";
import { type Clause, hasDiacritics } from "@/domain/glossing/tokenization";
import type { LookupResult } from "@/models/lookup";

export type PhraseCandidate = { result: LookupResult; tokenIndexes: number[] };
type ClauseReadings = (TokenReading | null)[];

const TWO_WORD_UTTERANCE = /^(I|you|let's) \S+$/;
const POSSESSION_PHRASE = /^have (?!got)/;
const CLITIC_S = /['’]s$/i;

/** An utterance is idiomatic only as a whole clause: "I see" and "mám ťa", but not "I see a dog" or "mám ťa rád". */
function isUtterance({ lang, headword, partsOfSpeech }: LookupResult): boolean {
    return lang === "en" ? TWO_WORD_UTTERANCE.test(headword) : partsOfSpeech[0] === "interj";
}

/** Tests whether the words of an English phrase have other roles in their clause. */
function contradictsContext(
    { result: { headword, partsOfSpeech }, tokenIndexes }: PhraseCandidate,
    clause: Clause,
    readings: ClauseReadings,
): boolean {
    const [firstIndex] = tokenIndexes;
    // "to" belongs to the infinitive: "is due to begin".
    if (partsOfSpeech[0] === "prep" && headword.endsWith(" to")) {
        return readings[tokenIndexes[tokenIndexes.length - 1] + 1]?.tag === "verb";
    }
    if (partsOfSpeech.some((pos) => pos !== "verb")) {
        return false;
    }
    // The clitic stands for "is": "it's over" is not "have over".
    if (POSSESSION_PHRASE.test(headword) && CLITIC_S.test(clause[firstIndex].text)) {
        return true;
    }
    // The first word is a noun: "call the strike off", "a new deal with".
    const previousTag = readings[firstIndex - 1]?.tag;
    const firstTag = readings[firstIndex]?.tag;
    return previousTag === "article" || (previousTag === "adj" && (firstTag === "noun" || firstTag === "plural"));
}

function isPlausiblePhrase(phrase: PhraseCandidate, clause: Clause, readings: ClauseReadings): boolean {
    const { result, tokenIndexes } = phrase;
    if (isUtterance(result)) {
        return tokenIndexes.length === clause.length;
    }
    if (result.lang === "en" && contradictsContext(phrase, clause, readings)) {
        return false;
    }
    // In a clause that is written with diacritics, "ma" does not stand for "má".
    return result.matchType !== "unaccented" || !hasDiacritics(clause);
}

/** Maps token indexes of `clause` to phrases. A candidate that shares a token with an earlier one is dropped. */
export function selectPhrases(
    candidates: PhraseCandidate[],
    clause: Clause,
    readings: ClauseReadings,
): Map<number, PhraseCandidate> {
    const phrasesByIndex = new Map<number, PhraseCandidate>();
    for (const phrase of candidates) {
        if (
            isPlausiblePhrase(phrase, clause, readings) &&
            !phrase.tokenIndexes.some((index) => phrasesByIndex.has(index))
        ) {
            phrase.tokenIndexes.forEach((index) => phrasesByIndex.set(index, phrase));
        }
    }
    return phrasesByIndex;
}
