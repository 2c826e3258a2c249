import type { FormKind } from "@/models/lookup";
import type { PartOfSpeech } from "@/models/part-of-speech";
import { sum } from "@/utils/collections";

import type { UnrankedWord, WeightedWord } from "../compiled-word";
import { distributeFrequencies, type SpellingWeight } from "../frequency";
import type { Lexicon } from "../lexicon/lexicon";
import type { Sources } from "../sources/sources";

/** The share of a word's occurrences that each kind of form typically has. */
const FORM_SHARES: Partial<Record<FormKind, number>> = {
    plural: 0.25,
    present: 0.08,
    past: 0.25,
    pastParticiple: 0.2,
    presentParticiple: 0.12,
};
const OTHER_FORM_SHARE = 0.04;
const HEADWORD_SHARES: Partial<Record<PartOfSpeech, number>> = { noun: 0.75, verb: 0.35 };

// WordNet's tagged corpus has no counts for function words.
const FUNCTION_WORD_POS: PartOfSpeech[] = ["pron", "det", "prep", "conj", "num", "particle", "interj"];
const FUNCTION_WORD_TAG_COUNT = 300;
// The corpus tags every name as "person", "group" or "location".
const MAX_NOUN_TAG_COUNT = 500;
const PROPER_NOUN_FACTOR = 0.1;
const TAGGED_TOKEN_COUNT = 700_000;

const EXPRESSION_FREQUENCY_FACTOR = 0.01;
const MAX_UNTAGGED_EXPRESSION_FREQUENCY = 1.5e-6;
const MIN_IMPORTANT_FREQUENCY = 4e-6;
const OVERCOUNTED_WORD_FACTOR = 0.05;
const MIN_OVERCOUNTED_FREQUENCY = 1.5e-6;

/** The corpora ignore case and split contractions, so "Jack" counts as "jack" and "haven't" as "haven". */
function discountOvercountedWords({ overcountedWords }: Lexicon, { englishFrequencies }: Sources): Map<string, number> {
    const frequencies = new Map(englishFrequencies);
    for (const { headword } of overcountedWords) {
        const frequency = (frequencies.get(headword) ?? 0) * OVERCOUNTED_WORD_FACTOR;
        frequencies.set(headword, Math.max(frequency, MIN_OVERCOUNTED_FREQUENCY));
    }
    return frequencies;
}

function listSpellingWeights(word: UnrankedWord, { wordNet }: Sources, modalVerbs: Set<string>): SpellingWeight[] {
    const { headword } = word;
    const caseFactor = headword === headword.toLowerCase() ? 1 : PROPER_NOUN_FACTOR;
    return word.entries.flatMap(({ pos, paradigms }, index) => {
        const isFunctionWord = index === 0 && (FUNCTION_WORD_POS.includes(pos) || modalVerbs.has(headword));
        const tagCount =
            Math.min(wordNet.getTagCount(headword, pos), pos === "noun" ? MAX_NOUN_TAG_COUNT : Infinity) +
            (isFunctionWord ? FUNCTION_WORD_TAG_COUNT : 1 / (index + 1));
        return [
            { text: headword, share: HEADWORD_SHARES[pos] ?? 1 },
            ...paradigms.flat().map(({ text, kind }) => ({ text, share: FORM_SHARES[kind] ?? OTHER_FORM_SHARE })),
        ].map(({ text, share }) => ({ text, weight: share * tagCount * caseFactor }));
    });
}

/** The corpora list single words, so an expression is estimated from its rarest word and its WordNet count. */
function estimateExpressionFrequency({ headword, entries }: UnrankedWord, sources: Sources): number {
    const tokens = headword.toLowerCase().match(/\p{L}+/gu) ?? [headword];
    const rarestFrequency = Math.min(...tokens.map((token) => sources.englishFrequencies.get(token) ?? 0));
    const estimate = rarestFrequency * EXPRESSION_FREQUENCY_FACTOR;
    const tagCount = sum(entries.map(({ pos }) => sources.wordNet.getTagCount(headword, pos)));
    return (
        estimate / (1 + estimate / MAX_UNTAGGED_EXPRESSION_FREQUENCY) +
        Math.min(rarestFrequency / 4, tagCount / TAGGED_TOKEN_COUNT)
    );
}

/** Estimates how often each English word occurs, in all of its forms. */
export function weighEnglishWords(words: UnrankedWord[], lexicon: Lexicon, sources: Sources): WeightedWord[] {
    const modalVerbs = new Set(lexicon.modalVerbs.map((row) => row.headword));
    const importantWords = new Set(lexicon.importantWords.map((row) => row.headword));
    const weightedWords = distributeFrequencies(words, discountOvercountedWords(lexicon, sources), (word) =>
        listSpellingWeights(word, sources, modalVerbs),
    );
    for (const word of weightedWords) {
        word.frequency = Math.max(
            word.frequency || estimateExpressionFrequency(word, sources),
            importantWords.has(word.headword) ? MIN_IMPORTANT_FREQUENCY : 0,
        );
    }
    return weightedWords;
}
