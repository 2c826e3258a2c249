import type { PartOfSpeech } from "@/models/part-of-speech";
import { groupBy } from "@/utils/collections";

import type { Lexicon, LexiconRow } from "../lexicon/lexicon";
import { hasTranslation } from "../lexicon/validation";
import type { Sources } from "../sources/sources";
import { selectHeteronym } from "./heteronyms";
import { convertToIpa } from "./ipa";

/** The sense in which a word is pronounced. */
type Usage = { pos: PartOfSpeech; translations: string[] };
/** Returns the IPA of `headword` in `usage`; null when one of its words is unknown. */
export type Transcriber = (headword: string, usage: Usage) => string | null;

const ALTERNATIVE_SUFFIXES = ["", "(2)", "(3)", "(4)"];
const WORD_SEPARATOR = ", ";
const VERB_PHRASE_FILE = "prepositions/verbs.txt";

/** Selects the most specific of `rows`: that of the sense, of the part of speech, or of the whole word. */
function selectOverride(rows: LexiconRow<"pronunciations">[], usage: Usage): string | undefined {
    const entryRows = rows.filter(({ pos }) => pos === usage.pos);
    const row =
        entryRows.find(({ translations }) => translations?.some((text) => hasTranslation(usage, text))) ??
        entryRows.find(({ translations }) => translations === undefined) ??
        rows.find(({ pos }) => pos === undefined);
    return row?.arpabet;
}

/** Creates a transcriber that prefers the lexicon's pronunciations to those of the pronouncing dictionary. */
export function createTranscriber(lexicon: Lexicon, { pronunciations }: Pick<Sources, "pronunciations">): Transcriber {
    const overrides = groupBy(lexicon.pronunciations, (row) => row.headword);
    const senseRows = groupBy(lexicon.englishSenses, (row) => row.headword);

    function selectArpabet(spelling: string, usage: Usage): string | undefined {
        const word = spelling.toLowerCase();
        const alternatives = ALTERNATIVE_SUFFIXES.map((suffix) => word + suffix)
            .filter((key) => Object.hasOwn(pronunciations, key))
            .map((key) => pronunciations[key].replace(/ #.*/, ""));
        const partsOfSpeech = (senseRows.get(word) ?? []).flatMap(({ pos }) => (pos === "variant" ? [] : pos));
        return (
            selectOverride(overrides.get(spelling) ?? overrides.get(word) ?? [], usage) ??
            selectHeteronym({ word, partsOfSpeech, alternatives }, usage.pos === "verb")
        );
    }

    function listPhraseArpabets(phrase: string, { pos }: Usage): (string | undefined)[] {
        const isVerbPhrase = pos === "verb" || senseRows.get(phrase)?.some(({ file }) => file === VERB_PHRASE_FILE);
        // Only the first word of a verb phrase is the verb.
        return phrase
            .split(/[ -]/)
            .map((word, index) =>
                selectArpabet(word, { pos: isVerbPhrase && index === 0 ? "verb" : "phrase", translations: [] }),
            );
    }

    return (headword, usage) => {
        // The source ignores case, so it would read "US" as "us".
        if (/[A-Z]{2}/.test(headword) || usage.pos === "idiom") {
            return null;
        }
        const arpabets = selectArpabet(headword, usage)?.split(WORD_SEPARATOR) ?? listPhraseArpabets(headword, usage);
        return arpabets.every((arpabet) => arpabet !== undefined) ? arpabets.map(convertToIpa).join(" ") : null;
    };
}
