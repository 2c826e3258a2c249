import type { PartOfSpeech } from "@/models/part-of-speech";

import type { LexiconRow } from "../lexicon/lexicon";
import type { Sources } from "../sources/sources";
import { convertToIpa } from "./ipa";

type PronunciationSources = Pick<Sources, "pronunciations"> & { overrides: Map<string, LexiconRow<"pronunciations">> };

const ALTERNATIVE_SUFFIXES = ["", "(2)", "(3)", "(4)"];
const WORD_SEPARATOR = ", ";
/** The full vowel of "to estimate" and the voiced s of "to excuse". */
const VERB_ENDING = /(EY[02] T|UW1 Z)$/;

function getStressedSyllableIndex(arpabet: string): number {
    return Math.max(0, arpabet.replace(/\D/g, "").lastIndexOf("1"));
}

/** A verb differs from its noun or adjective by a later stress, as "record" does, or by its ending. */
function selectHeteronym(alternatives: string[], isVerb: boolean): string {
    const scores = alternatives.map(
        (arpabet) => 2 * getStressedSyllableIndex(arpabet) + Number(VERB_ENDING.test(arpabet)),
    );
    return alternatives[scores.indexOf(isVerb ? Math.max(...scores) : Math.min(...scores))];
}

function selectTranscription(
    word: string,
    partsOfSpeech: PartOfSpeech[],
    sources: PronunciationSources,
): string | undefined {
    const isVerb = partsOfSpeech[0] === "verb";
    const override = sources.overrides.get(word);
    if (override) {
        return (isVerb && override.verbArpabet) || override.arpabet;
    }
    const alternatives = ALTERNATIVE_SUFFIXES.map((suffix) => word + suffix)
        .filter((key) => Object.hasOwn(sources.pronunciations, key))
        .map((key) => sources.pronunciations[key].replace(/ #.*/, ""));
    const isHeteronym = (partsOfSpeech.length > 1 && partsOfSpeech.includes("verb")) || word.endsWith("ate");
    return isHeteronym ? selectHeteronym(alternatives, isVerb) : alternatives[0];
}

/** Transcribes `headword` as the first of its `partsOfSpeech`; null when one of its words is unknown. */
export function transcribeHeadword(
    headword: string,
    partsOfSpeech: PartOfSpeech[],
    sources: PronunciationSources,
): string | null {
    // The source ignores case, so it would read "US" as "us".
    if (/[A-Z]{2}/.test(headword) || partsOfSpeech[0] === "idiom") {
        return null;
    }
    const text = headword.toLowerCase();
    const words =
        sources.overrides.has(text) || Object.hasOwn(sources.pronunciations, text) ? [text] : text.split(/[ -]/);
    // Only the first word of a verb phrase is the verb.
    const transcriptions = words.flatMap(
        (word, index) => selectTranscription(word, index === 0 ? partsOfSpeech : [], sources) ?? [],
    );
    return transcriptions.length === words.length
        ? transcriptions.flatMap((arpabet) => arpabet.split(WORD_SEPARATOR).map(convertToIpa)).join(" ")
        : null;
}
