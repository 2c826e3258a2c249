import type { LookupResult } from "@/models/lookup";
import type { PartOfSpeech } from "@/models/part-of-speech";

/** A token with its lookup results in the text's language, likeliest first. */
export type MatchedToken = { text: string; results: LookupResult[] };

/** `pos` is that of the likeliest lemma. `text` is empty beyond either end of the clause. */
type ContextWord = MatchedToken & { pos: PartOfSpeech | undefined };
type Context = { previous: ContextWord; current: ContextWord; next: ContextWord };
type ContextRule = { expected: PartOfSpeech[]; matchesContext: (context: Context) => boolean };

const DETERMINER = /^(an?|the|my|your|his|its|our|their|every|another)$/i;
const SUBJECT_PRONOUN = /^(i|he|she|we|they|who)$/i;
const OBJECT_PRONOUN = /^(me|you|him|her|it|us|them)$/i;
const AUXILIARY =
    /^(will|would|can|cannot|could|shall|should|may|might|must|gonna|wanna|please|let.s)$|.n['’]t$|['’]ll$/i;
const COPULA = /^(am|be|been|(is|are|was|were)(n.t)?)$|['’](m|re)$/i;
const MEDIAL_ADVERB = /^(not|never|really|just|always|also|ever|even|still|only)$/i;
const PERFECT_AUXILIARY = /^ha(ve|s|d)(n.t)?$|['’]ve$/i;

function hasPartOfSpeech({ pos }: ContextWord, partsOfSpeech: PartOfSpeech[]): boolean {
    return pos !== undefined && partsOfSpeech.includes(pos);
}

function endsNounPhrase({ next }: Context): boolean {
    return next.text === "" || COPULA.test(next.text) || hasPartOfSpeech(next, ["prep", "conj", "pron", "det"]);
}

function followsSubjectOrAuxiliary({ previous, current }: Context): boolean {
    if (COPULA.test(previous.text)) {
        return current.pos === "noun" && current.results.some(({ form }) => form?.kind === "presentParticiple");
    }
    if (PERFECT_AUXILIARY.test(previous.text)) {
        return /[^e]ed$|^left$/i.test(current.text);
    }
    return current.pos !== "adv" && (SUBJECT_PRONOUN.test(previous.text) || AUXILIARY.test(previous.text));
}

function precedesObject({ previous, current, next }: Context): boolean {
    const isInsideNounPhrase = hasPartOfSpeech(previous, ["prep", "det", "adj", "num", "verb"]);
    return (
        hasPartOfSpeech(current, ["noun", "adj", "interj"]) &&
        (DETERMINER.test(next.text) || OBJECT_PRONOUN.test(next.text)) &&
        (!isInsideNounPhrase || /^to$/i.test(previous.text))
    );
}

/** The first rule that matches applies. */
const CONTEXT_RULES: ContextRule[] = [
    // "a saw", "the back of"
    {
        expected: ["noun", "num", "pron"],
        matchesContext: (context) => DETERMINER.test(context.previous.text) && endsNounPhrase(context),
    },
    // "the left door", "an open window"
    {
        expected: ["noun", "adj", "adv", "num", "det", "pron"],
        matchesContext: ({ previous }) => DETERMINER.test(previous.text),
    },
    // "they love", "will book", "is building", "has booked"
    { expected: ["verb"], matchesContext: followsSubjectOrAuxiliary },
    // "left the room", "to rate my"
    { expected: ["verb"], matchesContext: precedesObject },
];

function toContextWord({ text, results }: MatchedToken = { text: "", results: [] }): ContextWord {
    return { text, results, pos: results[0]?.partsOfSpeech[0] };
}

/** Lists the parts of speech that fit the token at `index` of an English clause; empty when its neighbors allow any. */
export function listExpectedPartsOfSpeech(tokens: MatchedToken[], index: number): PartOfSpeech[] {
    const previousIndex = index > 1 && MEDIAL_ADVERB.test(tokens[index - 1].text) ? index - 2 : index - 1;
    const [previous, current, next] = [tokens[previousIndex], tokens[index], tokens[index + 1]].map(toContextWord);
    return CONTEXT_RULES.find((rule) => rule.matchesContext({ previous, current, next }))?.expected ?? [];
}
