import { listSpellings, type UnrankedWord, type WeightedWord } from "../compiled-word";
import { distributeFrequencies, type SpellingWeight, sum } from "../frequency";
import type { ReversedSense } from "./reversal";

/** The prior of a word that only the Slovak side has. */
const DEFAULT_PRIOR = 1e-6;
const INFLECTED_HEADWORD_SHARE = 0.4;
const FORM_SHARE = 0.1;
const CORPUS_WEIGHT = 0.7;

function listSpellingWeights(word: UnrankedWord, prior: number): SpellingWeight[] {
    const [headword, ...forms] = listSpellings(word.headword, word.entries);
    const isVerb = word.entries.some((entry) => entry.pos === "verb");
    const negatedForms = isVerb ? forms.map((form) => `ne${form}`) : [];
    return [
        { text: headword, weight: prior * (word.entries[0].paradigms.length > 0 ? INFLECTED_HEADWORD_SHARE : 1) },
        ...[...forms, ...negatedForms].map((text) => ({ text, weight: prior * FORM_SHARE })),
    ];
}

/**
 * Estimates how often each Slovak word occurs. The corpus lists only the commonest tokens, so the frequency of a
 * word's English equivalents both ranks the rarer words and divides an ambiguous token among its lemmas.
 */
export function weighSlovakWords(
    words: UnrankedWord[],
    reversedSenses: Map<string, ReversedSense[]>,
    tokenFrequencies: Map<string, number>,
): WeightedWord[] {
    const getPrior = ({ headword }: UnrankedWord): number =>
        sum(reversedSenses.get(headword)?.map((sense) => sense.frequency) ?? [DEFAULT_PRIOR]);
    return distributeFrequencies(words, tokenFrequencies, (word) => listSpellingWeights(word, getPrior(word))).map(
        (word) => ({
            ...word,
            frequency: CORPUS_WEIGHT * word.frequency + (1 - CORPUS_WEIGHT) * getPrior(word),
        }),
    );
}
