import type { FormKind, MatchedForm } from "@/models/lookup";
import type { PartOfSpeech } from "@/models/part-of-speech";

type FormTag = "plural" | "possessive" | "presentVerb" | "pastVerb" | "ingVerb";
type FunctionTag =
    "article" | "demonstrative" | "subject" | "object" | "modal" | "be" | "have" | "to" | "of" | "medial";

/** A part of speech, refined for the context rules. "noun" is a singular and "verb" a base form. */
export type Tag = PartOfSpeech | FormTag | FunctionTag | "name" | "boundary";

/** The first pattern that matches applies. */
const FUNCTION_WORD_TAGS: [spelling: RegExp, tag: Tag][] = [
    [/^(an?|the|my|your|his|its|our|their|whose|every|another|any|no)$/i, "article"],
    [/^(this|that|which|what|one)$/i, "demonstrative"],
    [/^(i|he|she|we|they|who|others|(some|every|no|any)(body|one))$/i, "subject"],
    [/^(me|you|him|her|it|us|them|\w+sel(f|ves))$/i, "object"],
    [/^(am|be|been|(is|are|was|were)(n.t)?|ain.t|(s?he|it|that|t?here|what|who)['’]s)$|['’](m|re)$/i, "be"],
    [/^ha(ve|s|d)(n.t)?$|['’]ve$/i, "have"],
    [/^(will|would|can|cannot|could|shall|should|may|might|must|does|gonna|gotta|wanna|please|let.s)$/i, "modal"],
    [/.n['’]t$|['’](ll|d)$/i, "modal"],
    [/^to$/i, "to"],
    [/^of$/i, "of"],
    [/^(not|never|really|just|always|also|ever|even|still|only|already|often|probably|actually)$/i, "medial"],
];
/** The subject hides the auxiliary from the previous word: "Guess who's here" is not "the guess is". */
export const SUBJECT_WITH_CLITIC = /^(i|you|s?he|it|we|they|that|t?here|what|who)['’]/i;
const UNMARKED_PLURAL = /^(people|police)$/i;

const VERB_FORM_TAGS: Partial<Record<FormKind, Tag>> = {
    plural: "presentVerb",
    present: "presentVerb",
    past: "pastVerb",
    pastParticiple: "pastVerb",
    presentParticiple: "ingVerb",
};
const NOUN_FORM_TAGS: Partial<Record<FormKind, Tag>> = {
    plural: "plural",
    present: "plural",
    possessive: "possessive",
};

/** Returns the tag of the English function word `text`; undefined for any other word. */
export function findFunctionTag(text: string): Tag | undefined {
    return FUNCTION_WORD_TAGS.find(([spelling]) => spelling.test(text))?.[1];
}

/** Tags the English token `text` when it is read as the `form` of a word's `pos`. */
export function getFormTag(text: string, pos: PartOfSpeech, form: MatchedForm | null): Tag {
    if (pos === "noun") {
        return (form && NOUN_FORM_TAGS[form.kind]) ?? (UNMARKED_PLURAL.test(text) ? "plural" : pos);
    }
    return (pos === "verb" && form && VERB_FORM_TAGS[form.kind]) || pos;
}
