import { splitPhrase } from "@/domain/lookup/phrase-pattern";
import { isSlotName, type SlotName } from "@/domain/lookup/phrase-slots";
import type { PartOfSpeech } from "@/models/part-of-speech";

import type { Pattern } from "../pattern-element";

export type EnglishPhrase = {
    headword: string;
    pos: PartOfSpeech;
    /** Whether the phrase is cited as an infinitive, like "spill the beans" and unlike "see you". */
    isInfinitive: boolean;
};

/** Maps the infinitive and the present forms of each verb to the infinitive. */
type VerbLemmas = Map<string, string>;

const PLACEHOLDERS: [placeholder: RegExp, slot: SlotName][] = [
    [/^(someone|somebody|something)$/, "<object>"],
    [/^((one|someone|somebody)'s|your|their)$/, "<possessive>"],
    [/^(oneself|yourself)$/, "<reflexive>"],
];
const ADVERB_PARTICLE = /^(up|down|out|away|back|apart|aside|together|forward)$/;
const PREPOSITIONAL_PARTICLE = /^(on|off|in|over|through|around|round|about|along|across|behind)$/;
const PREPOSITION = /^(for|into|in|to|at|on|under|by|with|out|off|up|down)$/;
const ARTICLE = /^(a|an|the)$/;

function isSlot(element: Pattern[number] | undefined): boolean {
    return typeof element === "string" && isSlotName(element);
}

function countWords(pattern: Pattern): number {
    return pattern.filter((element) => !isSlot(element) || element === "<reflexive>").length;
}

function toElements({ headword, pos, isInfinitive }: EnglishPhrase, verbLemmas: VerbLemmas): Pattern {
    const tokens = splitPhrase(headword);
    if (pos === "noun") {
        const headIndex = tokens.indexOf("of") > 0 ? tokens.indexOf("of") - 1 : tokens.length - 1;
        return tokens.map((token, index) => (index === headIndex ? { lemma: token, pos } : token));
    }
    if (!isInfinitive && pos !== "idiom" && !headword.includes("one's")) {
        return tokens;
    }
    const slots = tokens.map((token) => PLACEHOLDERS.find(([placeholder]) => placeholder.test(token))?.[1]);
    const firstIndex = Number(/^(not|never)$/.test(tokens[0]));
    const verbIndex = isInfinitive && (pos === "verb" || verbLemmas.has(tokens[firstIndex])) ? firstIndex : -1;
    return tokens.map((token, index) => {
        const verbLemma = verbLemmas.get(token);
        const isFiniteVerb = verbIndex === -1 && verbLemma !== undefined && verbLemma !== token;
        if (isFiniteVerb || index === verbIndex) {
            return { lemma: verbLemma ?? token, pos: "verb" };
        }
        return slots[index] ?? (slots[index - 1] === "<possessive>" ? { lemma: token, pos: "noun" } : token);
    });
}

/** Inserts the object that a citation form leaves out: "look it up", "take it for granted". */
function listSeparatedPatterns([verb, ...rest]: Pattern): Pattern[] {
    const [particle] = rest;
    if (typeof verb === "string" || verb.pos !== "verb" || verb.lemma === "be" || typeof particle !== "string") {
        return [];
    }
    if (rest.length === 1 && PREPOSITIONAL_PARTICLE.test(particle)) {
        return [[verb, "<object>", particle, "<no-object>"]];
    }
    return (rest.length === 1 ? ADVERB_PARTICLE : PREPOSITION).test(particle) ? [[verb, "<object>", ...rest]] : [];
}

/** Drops the words of a citation form that running text often lacks: a leading "be" or article, a final object. */
function listShortenedPatterns(pattern: Pattern, pos: PartOfSpeech): Pattern[] {
    const [first, ...rest] = pattern;
    const isOptionalStart = typeof first === "string" ? pos === "idiom" && ARTICLE.test(first) : first.lemma === "be";
    return [
        ...(isSlot(first) || (isOptionalStart && countWords(rest) >= (typeof first === "string" ? 2 : 3))
            ? [rest]
            : []),
        ...(pattern.at(-1) === "<object>" ? [pattern.slice(0, -1)] : []),
    ];
}

/** Lists the word orders in which a multiword English headword occurs. */
export function listEnglishPatterns(phrase: EnglishPhrase, verbLemmas: VerbLemmas): Pattern[] {
    const pattern = toElements(phrase, verbLemmas);
    const patterns = [pattern, ...listSeparatedPatterns(pattern), ...listShortenedPatterns(pattern, phrase.pos)].filter(
        (candidate) => !isSlot(candidate[0]) && countWords(candidate) > 1,
    );
    return patterns.length > 0 ? patterns : [splitPhrase(phrase.headword)];
}
