import { createWordSet } from "@/utils/collections";

/** A variable part of a phrase. */
export type PhraseSlot = {
    /** Whether the slot's tokens belong to the phrase, or keep their own meaning, like the object of a verb. */
    isPartOfPhrase: boolean;
    /** Tests the search keys of up to `MAX_SLOT_LENGTH` tokens; `nextKey` is that of the token after them. */
    accepts: (keys: string[], nextKey: string | undefined) => boolean;
};

export const MAX_SLOT_LENGTH = 3;

const POSSESSIVES = createWordSet("my your his her its our their");
const DETERMINERS = createWordSet("a an the this that these those some any all both each every no another two three");
const OBJECT_PRONOUNS = createWordSet("me you him it us them");
const NON_OBJECT_WORDS = createWordSet(
    "and or but so because if when while as than then before after until not i he she we they is are was were",
    "to of for with at by from in on into about up down out off over away back",
    "now again please here there today tomorrow yesterday later first too yet right quickly",
);
const SLOVAK_AUXILIARIES = createWordSet("by som si sme ste");
const SLOVAK_CLITICS = createWordSet("by som si sme ste mi ti mu jej nam vam im ma ta ho ju nas vas ich to uz");
const SLOVAK_CONJUNCTIONS = createWordSet("a ale alebo ze aby ked lebo pretoze ak kym ci sa");

function isPossessive(key: string): boolean {
    return POSSESSIVES.has(key) || key.endsWith("'s");
}

function isDeterminer(key: string): boolean {
    return DETERMINERS.has(key) || isPossessive(key);
}

/** Accepts one word ("it", "John"), a determiner with its noun ("the new word"), or a pronoun like "them all". */
function isNounPhrase(keys: string[]): boolean {
    if (keys.length === 0 || keys.some((key) => NON_OBJECT_WORDS.has(key))) {
        return false;
    }
    const isQuantifiedPronoun = keys.length === 2 && OBJECT_PRONOUNS.has(keys[0]) && DETERMINERS.has(keys[1]);
    return keys.length === 1 || isDeterminer(keys[0]) || isQuantifiedPronoun;
}

/** Tests whether a query may have `key` before or after a phrase, as in "to give up" and "my mind went blank". */
export function isPhraseContext(key: string): boolean {
    return POSSESSIVES.has(key) || OBJECT_PRONOUNS.has(key) || /^(i|he|she|we|they|to|a|an|the)$/.test(key);
}

export const PHRASE_SLOTS = {
    "<object>": { isPartOfPhrase: false, accepts: isNounPhrase },
    "<possessive>": {
        isPartOfPhrase: false,
        accepts: (keys) => isNounPhrase(keys) && isPossessive(keys[keys.length - 1]),
    },
    "<reflexive>": { isPartOfPhrase: true, accepts: (keys) => keys.length === 1 && /.sel(f|ves)$/.test(keys[0]) },
    // Distinguishes the particle in "put it on" from the preposition in "put it on the table".
    "<no-object>": {
        isPartOfPhrase: false,
        accepts: (keys, nextKey) => keys.length === 0 && (nextKey === undefined || NON_OBJECT_WORDS.has(nextKey)),
    },
    "<auxiliaries>": { isPartOfPhrase: false, accepts: (keys) => keys.every((key) => SLOVAK_AUXILIARIES.has(key)) },
    "<clitics>": { isPartOfPhrase: false, accepts: (keys) => keys.every((key) => SLOVAK_CLITICS.has(key)) },
    "<gap>": { isPartOfPhrase: false, accepts: (keys) => !keys.some((key) => SLOVAK_CONJUNCTIONS.has(key)) },
} satisfies Record<string, PhraseSlot>;

export type SlotName = keyof typeof PHRASE_SLOTS;

/** Tests whether a pattern element names a slot. */
export function isSlotName(element: string): element is SlotName {
    return element.startsWith("<") && element in PHRASE_SLOTS;
}
