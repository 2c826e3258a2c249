import { parseTranslation } from "@/domain/text/translation-text";
import type { PartOfSpeech } from "@/models/part-of-speech";
import { MAX_HEADWORD_LENGTH } from "@/models/user-entry";
import type { UsageLabel } from "@/models/word-detail";
import { groupBy } from "@/utils/collections";

import type { CompiledSense, WeightedWord } from "../compiled-word";
import { removeReflexivePronoun } from "./phrase-structure";

/** An English sense seen from one of its Slovak translations. */
export type ReversedSense = {
    headword: string;
    pos: PartOfSpeech;
    englishHeadword: string;
    englishSense: CompiledSense;
    /** The English word's estimated share of running text. */
    wordFrequency: number;
    /** Whether this is the first sense of the English word's first part of speech. */
    isMainSense: boolean;
    /** The product of the 1-based indexes of the part of speech, the sense and the translation. */
    position: number;
    /** The estimated share of English text that this translation of this sense renders. */
    frequency: number;
    /** Orders the senses of one Slovak word, highest first. */
    score: number;
};

const MAX_TERM_WORD_COUNT = 3;
const MAX_EXPRESSION_WORD_COUNT = 6;
const MIN_FREQUENCY = 1e-8;
/** Below 1, so that a word's main translation outranks a marginal sense of a far commoner word. */
const FREQUENCY_EXPONENT = 0.45;
const LABEL_FACTORS: Partial<Record<UsageLabel, number>> = {
    informal: 0.5,
    formal: 0.7,
    dated: 0.3,
    vulgar: 0.3,
    offensive: 0.2,
};

const RELATIVE_CLAUSE = / ktor[ýáéí]/;
const TRAILING_PREPOSITION = / (do|k|ku|na|nad|o|od|po|pod|pre|pred|pri|s|so|u|v|vo|z|za|zo)$/;

/** Tests whether `pos` is that of an idiom or a phrase. */
export function isExpressionPos(pos: PartOfSpeech): boolean {
    return pos === "idiom" || pos === "phrase";
}

/** Returns the Slovak headword that a translation gives; null for a paraphrase, a sentence or a fragment. */
export function toSlovakHeadword(notation: string, pos: PartOfSpeech): string | null {
    const { text, isParaphrase } = parseTranslation(notation);
    const headword = text.replace(/[!?]+$/, "");
    const wordCount = removeReflexivePronoun(headword).split(" ").length;
    const isTooLong =
        headword.length > MAX_HEADWORD_LENGTH ||
        wordCount > (isExpressionPos(pos) ? MAX_EXPRESSION_WORD_COUNT : MAX_TERM_WORD_COUNT);
    const isFragment =
        /^\P{L}|…|\.\.\.|-$/u.test(headword) ||
        (["noun", "verb", "adj"].includes(pos) && TRAILING_PREPOSITION.test(headword));
    return isParaphrase || isTooLong || isFragment || RELATIVE_CLAUSE.test(headword) ? null : headword;
}

function reverseWord(word: WeightedWord): ReversedSense[] {
    const wordFrequency = Math.max(word.frequency, MIN_FREQUENCY);
    return word.entries.flatMap(({ pos, senses }, entryIndex) =>
        senses.flatMap((englishSense, senseIndex) =>
            englishSense.translations.flatMap((notation, translationIndex) => {
                const headword = toSlovakHeadword(notation, pos);
                if (headword === null) {
                    return [];
                }
                const labelFactor = Math.min(1, ...englishSense.labels.map((label) => LABEL_FACTORS[label] ?? 1));
                const position = (entryIndex + 1) * (senseIndex + 1) * (translationIndex + 1);
                const prominence = labelFactor / position;
                return {
                    headword,
                    pos,
                    englishHeadword: word.headword,
                    englishSense,
                    wordFrequency,
                    isMainSense: entryIndex === 0 && senseIndex === 0,
                    position,
                    frequency: wordFrequency * prominence ** 2.5,
                    score: wordFrequency ** FREQUENCY_EXPONENT * prominence,
                };
            }),
        ),
    );
}

/** Groups the English senses by Slovak headword, best first: common word, early sense, early translation. */
export function reverseSenses(englishWords: WeightedWord[]): Map<string, ReversedSense[]> {
    const senses = englishWords.filter((word) => !word.isVariant).flatMap(reverseWord);
    return groupBy(
        senses.sort((left, right) => right.score - left.score),
        (sense) => sense.headword,
    );
}
