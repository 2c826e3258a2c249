import type { PartOfSpeech } from "@/models/part-of-speech";

import { createFlagPredictor, filterFlags, filterFlagsByPos, NOUN_CLASSES } from "./affix-flags";
import type { GrammarMarker } from "./grammar-marks";

/** `hasFormTable` tells that the form table lists the lemma, whose flags are then not predicted. */
type FlagResolver = (lemma: string, pos: PartOfSpeech, hasFormTable: boolean) => string;

/** The endings that settle the flag of an adjective, or of a noun that declines like one, such as "vstupné". */
const ADJECTIVAL_FLAGS: [ending: RegExp, flag: string][] = [
    [/(ý|[aúu]ci|[knv][áé])$/, "Y"],
    [/ací$/, "I"],
];

/** Creates the source of a lemma's affix flags: the spelling dictionary, else its ending, else similar words. */
export function createFlagResolver(flagsByRoot: Map<string, string>, getGrammarMarks: GrammarMarker): FlagResolver {
    const predictFlags = createFlagPredictor(flagsByRoot);
    return (lemma, pos, hasFormTable) => {
        const listedFlags = filterFlagsByPos(flagsByRoot.get(lemma) ?? "", pos);
        if (hasFormTable || !/\p{Ll}{3}$/u.test(lemma) || (pos !== "noun" && pos !== "verb" && pos !== "adj")) {
            return listedFlags;
        }
        const adjectivalFlag = ADJECTIVAL_FLAGS.find(([ending]) => ending.test(lemma))?.[1];
        if (pos !== "noun") {
            return listedFlags || (adjectivalFlag ?? predictFlags(lemma, [pos]));
        }
        const genders = NOUN_CLASSES.filter((gender) => getGrammarMarks(lemma, pos).includes(gender));
        // The spelling dictionary gives a few nouns the paradigm of another gender: "šum" would have the form "ša".
        const hasOtherGender =
            genders.length === 1 &&
            filterFlags(listedFlags, ["m", "f", "n"]) !== "" &&
            filterFlags(listedFlags, genders) === "";
        if (listedFlags !== "" && !hasOtherGender) {
            return listedFlags;
        }
        return adjectivalFlag ?? predictFlags(lemma, genders.length > 0 ? genders.slice(-1) : NOUN_CLASSES);
    };
}
