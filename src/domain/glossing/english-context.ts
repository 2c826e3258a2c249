import type { MatchedToken } from "@/domain/glossing/matched-token";
import type { PartOfSpeech } from "@/models/part-of-speech";

type Context = { previous: MatchedToken; current: MatchedToken; next: MatchedToken };
type ContextRule = { expected: PartOfSpeech[]; matchesContext: (context: Context) => boolean };

const CLAUSE_BOUNDARY: MatchedToken = { text: "", readings: [], pos: undefined };

export const DETERMINER = /^(an?|the|my|your|his|its|our|their|every|another)$/i;
const SUBJECT_PRONOUN = /^(i|he|she|we|they|who)$/i;
const OBJECT_PRONOUN = /^(me|you|him|her|it|us|them)$/i;
const AUXILIARY =
    /^(will|would|can|cannot|could|shall|should|may|might|must|gonna|wanna|please|let.s)$|.n['’]t$|['’]ll$/i;
const COPULA = /^(am|be|been|(is|are|was|were)(n.t)?)$|['’](m|re)$/i;
const MEDIAL_ADVERB = /^(not|never|really|just|always|also|ever|even|still|only)$/i;
const PERFECT_AUXILIARY = /^ha(ve|s|d)(n.t)?$|['’]ve$/i;

function hasPartOfSpeech({ pos }: MatchedToken, partsOfSpeech: PartOfSpeech[]): boolean {
    return pos !== undefined && partsOfSpeech.includes(pos);
}

function endsNounPhrase({ next }: Context): boolean {
    return next.text === "" || COPULA.test(next.text) || hasPartOfSpeech(next, ["prep", "conj", "pron", "det"]);
}

function followsSubjectOrAuxiliary({ previous, current }: Context): boolean {
    if (COPULA.test(previous.text)) {
        return (
            current.pos === "noun" && current.readings.some(({ result }) => result.form?.kind === "presentParticiple")
        );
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

/** Lists the parts of speech that fit the token at `index` of an English clause; empty when its neighbors allow any. */
export function listExpectedPartsOfSpeech(tokens: MatchedToken[], index: number): PartOfSpeech[] {
    const previousIndex = index > 1 && MEDIAL_ADVERB.test(tokens[index - 1].text) ? index - 2 : index - 1;
    const context = {
        previous: index > 0 ? tokens[previousIndex] : CLAUSE_BOUNDARY,
        current: tokens[index],
        next: tokens[index + 1] ?? CLAUSE_BOUNDARY,
    };
    return CONTEXT_RULES.find((rule) => rule.matchesContext(context))?.expected ?? [];
}
