import { parseTranslation } from "@/domain/text/translation-text";
import type { PartOfSpeech } from "@/models/part-of-speech";
import type { UsageLabel } from "@/models/word-detail";

import { type CompiledSense, type CompiledWord, isVulgarSense } from "../compiled-word";

const LOWERCASE_HEADWORD = /^\p{Ll}[\p{Ll} '-]+$/u;
const NONSTANDARD_LABELS: UsageLabel[] = ["informal", "dated"];
const CONTENT_PARTS_OF_SPEECH: PartOfSpeech[] = ["noun", "verb", "adj", "adv"];

/** Returns the first sense of the first entry. */
export function getMainSense(word: CompiledWord): CompiledSense {
    return word.entries[0].senses[0];
}

/** Lists the distinct translations of every sense of `word`, without their hints. */
export function listAllTranslations(word: CompiledWord): string[] {
    const notations = word.entries.flatMap((entry) => entry.senses).flatMap((sense) => sense.translations);
    return [...new Set(notations.map((notation) => parseTranslation(notation).text))];
}

/** Tests whether `word` is mainly a noun, verb, adjective or adverb. */
export function isContentWord(word: CompiledWord): boolean {
    return CONTENT_PARTS_OF_SPEECH.includes(word.entries[0].pos);
}

/** Tests whether `word` can be an option of a question: no name, slang, secondary spelling or vulgar sense. */
export function isStandardWord(word: CompiledWord): boolean {
    return (
        LOWERCASE_HEADWORD.test(word.headword) &&
        !word.isVariant &&
        !word.isRareHomograph &&
        !getMainSense(word).labels.some((label) => NONSTANDARD_LABELS.includes(label)) &&
        !word.entries.some((entry) => entry.senses.some(isVulgarSense))
    );
}
