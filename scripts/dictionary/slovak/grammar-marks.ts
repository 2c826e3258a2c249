import type { PartOfSpeech } from "@/models/part-of-speech";
import type { GrammarMark } from "@/models/word-detail";

import type { Lexicon } from "../lexicon/lexicon";
import { filterFlags, NOUN_CLASSES } from "./affix-flags";
import { isInfinitive, listLeadingAdjectives } from "./phrase-structure";

export type GrammarMarker = (headword: string, pos: PartOfSpeech) => GrammarMark[];

/** Suffixes that settle the gender of a noun without affix flags. */
const GENDER_SUFFIXES: [suffix: RegExp, gender: GrammarMark][] = [
    [/(osť|[cgz]ia|[čnrt]ka|ovňa)$/, "f"],
    [/([ae]nie|[iu]tie|stvo|ctvo|[ds]lo|sko|ium)$/, "n"],
    [/(izmus|ista|teľ|[nč]ík|tor|[áa]r|ok|ing)$/, "m"],
];

function deriveGender(noun: string, flagsByRoot: Map<string, string>): GrammarMark[] {
    const genders = NOUN_CLASSES.filter((gender) => filterFlags(flagsByRoot.get(noun) ?? "", [gender]) !== "");
    if (genders.length > 0) {
        return genders.length === 1 ? genders : [];
    }
    return GENDER_SUFFIXES.filter(([suffix]) => suffix.test(noun)).map(([, gender]) => gender);
}

/** Creates the source of grammar marks: the lexicon, else the head word of a phrase, else a noun's affix flags. */
export function createGrammarMarker(rows: Lexicon["slovakGrammar"], flagsByRoot: Map<string, string>): GrammarMarker {
    const marksByEntry = new Map(rows.map((row) => [`${row.headword}|${row.pos}`, row.marks]));
    const findListedMarks = (headwords: string[], pos: PartOfSpeech): GrammarMark[] | undefined =>
        headwords.map((headword) => marksByEntry.get(`${headword}|${pos}`)).find((marks) => marks !== undefined);

    return (headword, pos) => {
        const tokens = headword.split(" ");
        if (pos === "noun") {
            const noun = tokens[listLeadingAdjectives(tokens, flagsByRoot).length];
            return findListedMarks([headword, noun], pos) ?? deriveGender(noun, flagsByRoot);
        }
        const verb = pos === "verb" ? tokens.find(isInfinitive) : undefined;
        const relatedVerbs = verb === undefined ? [] : [verb, `${verb} sa`, `${verb} si`];
        return findListedMarks([headword, ...relatedVerbs], pos) ?? [];
    };
}
