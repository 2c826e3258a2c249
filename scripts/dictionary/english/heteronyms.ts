import type { PartOfSpeech } from "@/models/part-of-speech";

/** `alternatives` are the word's ARPAbet transcriptions, which the source does not label by part of speech. */
type Homograph = { word: string; partsOfSpeech: PartOfSpeech[]; alternatives: string[] };

/** The full vowel of "to estimate" and the voiced s of "to excuse". */
const VERB_ENDING = /(EY[02] T|UW1 Z)$/;
/** A reduced "-ate" after at least two syllables: "estimate", but not "pirate". */
const REDUCED_ATE_ENDING = /(?<=\d.*\d.*)(AH|IH)0 T$/;
/** An unstressed "-ment" after at least two syllables: "document", but not "comment". */
const MENT_ENDING = /(?<=\d.*\d.*)M (AH|EH)[02] N T$/;

function getStressedSyllableIndex(arpabet: string): number {
    return Math.max(0, arpabet.replace(/\D/g, "").lastIndexOf("1"));
}

/** A verb differs from its noun or adjective by a later stress, as "record" does, or by its ending. */
function selectAlternative(alternatives: string[], isVerb: boolean): string | undefined {
    const scores = alternatives.map(
        (arpabet) => 2 * getStressedSyllableIndex(arpabet) + Number(VERB_ENDING.test(arpabet)),
    );
    return alternatives[scores.indexOf(isVerb ? Math.max(...scores) : Math.min(...scores))];
}

/** Returns the transcription of a word as a verb or as another part of speech; undefined without `alternatives`. */
export function selectHeteronym({ word, partsOfSpeech, alternatives }: Homograph, isVerb: boolean): string | undefined {
    if (word.endsWith("ate")) {
        const arpabet = selectAlternative(alternatives, isVerb);
        return isVerb ? arpabet?.replace(REDUCED_ATE_ENDING, "EY2 T") : arpabet;
    }
    if (partsOfSpeech.includes("verb") && partsOfSpeech.some((pos) => pos !== "verb")) {
        return selectAlternative(alternatives, isVerb)?.replace(MENT_ENDING, isVerb ? "M EH2 N T" : "M AH0 N T");
    }
    return alternatives.at(0);
}
