import type { PartOfSpeech } from "@/models/part-of-speech";
import { sum } from "@/utils/collections";

import { listSpellings, type UnrankedWord, type WeightedWord } from "../compiled-word";
import { distributeFrequencies, type SpellingWeight } from "../frequency";
import type { ReversedSense } from "./reversal";

/** The prior of a word that only the Slovak side has. */
const DEFAULT_PRIOR = 1e-6;
const FORM_SHARE = 0.06;
const HEADWORD_SHARES: Partial<Record<PartOfSpeech, number>> = {
    noun: 0.4,
    verb: 0.3,
    adj: 0.3,
    pron: 1,
    interj: 1,
    phrase: 1,
    adv: 3,
};
/** English has no equivalent of many particles and conjunctions, so their priors are far too low. */
const FUNCTION_WORD_FACTOR = 100;
const CORPUS_WEIGHT = 0.7;

/** Only `tokens` matter: the spellings that have a frequency or are a headword. */
function createWeightLister(tokens: string[]): (word: UnrankedWord, prior: number) => SpellingWeight[] {
    const knownForms = new Set(tokens);
    const negatableForms = new Set(tokens.filter((token) => token.startsWith("ne")).map((token) => token.slice(2)));
    return ({ headword, entries }, prior) => {
        const forms = listSpellings(headword, entries).slice(1);
        const verbForms = entries.some((entry) => entry.pos === "verb") ? forms : [];
        const texts = [
            ...forms.filter((form) => knownForms.has(form)),
            ...verbForms.filter((form) => negatableForms.has(form)).map((form) => `ne${form}`),
        ];
        return [
            { text: headword, weight: prior * (HEADWORD_SHARES[entries[0].pos] ?? FUNCTION_WORD_FACTOR) },
            ...texts.map((text) => ({ text, weight: prior * FORM_SHARE })),
        ];
    };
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
    const listSpellingWeights = createWeightLister([...tokenFrequencies.keys(), ...words.map((word) => word.headword)]);
    return distributeFrequencies(words, tokenFrequencies, (word) => listSpellingWeights(word, getPrior(word))).map(
        (word) => ({
            ...word,
            frequency: CORPUS_WEIGHT * word.frequency + (1 - CORPUS_WEIGHT) * getPrior(word),
        }),
    );
}
