import { hasSpellingOverlap } from "@/domain/text/spelling-overlap";
import { parseTranslation } from "@/domain/text/translation-text";
import type { PartOfSpeech } from "@/models/part-of-speech";
import type { UsageLabel } from "@/models/word-detail";

import type { CompiledSense } from "../compiled-word";
import { SINGLE_SENSE_WORDS } from "./single-sense-words";

const COMMON_SENSE_COUNT = 3;
const UNCOMMON_LABELS: UsageLabel[] = ["dated", "formal"];

/** "pracovný týždeň" adds nothing to "týždeň". */
function addsMeaning(notation: string, mainNotation: string): boolean {
    const [{ text, isParaphrase }, { text: mainText }] = [notation, mainNotation].map(parseTranslation);
    return !isParaphrase && !text.includes(mainText) && !mainText.includes(text);
}

/** A paraphrase or a cognate needs its synonym; a test asks for the first meaning that is no cognate. */
function needsSynonym(headword: string, { translations }: CompiledSense): boolean {
    const [isFirstWeak, ...areOthersWeak] = translations
        .map(parseTranslation)
        .map(({ text, isParaphrase }) => isParaphrase || hasSpellingOverlap(headword, text));
    return isFirstWeak && areOthersWeak.includes(false);
}

/**
 * Prepends the first translations of two common senses to `senses`. A gloss shows two meanings, and for "charge"
 * "poplatok, obvinenie" fits more sentences than the synonyms "poplatok, cena".
 */
export function prependGlossSenses(headword: string, pos: PartOfSpeech, senses: CompiledSense[]): CompiledSense[] {
    if (senses.length < 2 || SINGLE_SENSE_WORDS[pos]?.has(headword) || needsSynonym(headword, senses[0])) {
        return senses;
    }
    const [mainSense, ...otherSenses] = senses
        .slice(0, COMMON_SENSE_COUNT)
        .map((sense) => ({ ...sense, translations: sense.translations.slice(0, 1) }));
    const [mainNotation] = mainSense.translations;
    const secondSense = otherSenses.find(
        ({ labels, translations }) =>
            !labels.some((label) => UNCOMMON_LABELS.includes(label)) && addsMeaning(translations[0], mainNotation),
    );
    return secondSense ? [mainSense, secondSense, ...senses] : senses;
}
