import type { IndexedForm } from "@/domain/lookup/indexed-form";
import type { FormKind } from "@/models/lookup";
import type { PartOfSpeech } from "@/models/part-of-speech";

/** An affix that attaches to so many forms that it is removed from the query instead of being indexed. */
export type AffixRule = {
    affix: RegExp;
    replacement?: string;
    /** By default the token has the kind of its base. */
    kind?: FormKind;
    isNegation?: boolean;
    /** Whether the rule applies only to a token that has no other reading. */
    isFallback?: boolean;
    acceptsBase: (base: IndexedForm) => boolean;
};

// These forms of "byť" are negated with a separate "nie"; "nesú" and "neje" belong to "niesť" and "jesť".
export const PRESENT_COPULA_FORMS = ["som", "si", "je", "sme", "ste", "sú"];

function hasPartOfSpeech({ word }: IndexedForm, partsOfSpeech: PartOfSpeech[]): boolean {
    return word?.entries.some((entry) => partsOfSpeech.includes(entry.pos)) ?? false;
}

function isEnglish({ word }: IndexedForm): boolean {
    return word?.lang === "en";
}

function acceptsNegation(base: IndexedForm): boolean {
    if (isEnglish(base) || base.isNegated || (base.lemma === "byť" && PRESENT_COPULA_FORMS.includes(base.text))) {
        return false;
    }
    return base.word === null || hasPartOfSpeech(base, ["verb", "adj", "adv"]) || /..(osť|nie)$/.test(base.lemma);
}

function acceptsPossessive(base: IndexedForm): boolean {
    const firstPos = base.word?.entries[0]?.pos;
    return isEnglish(base) && hasPartOfSpeech(base, ["noun"]) && firstPos !== "pron" && firstPos !== "adv";
}

/** When two rules give the same word, the earlier one names the form. */
export const AFFIX_RULES: AffixRule[] = [
    { affix: /^ne(?=\S{2})/, kind: "form", isNegation: true, acceptsBase: acceptsNegation },
    { affix: /'s$/, kind: "possessive", acceptsBase: acceptsPossessive },
    { affix: /'(s|d|ll|re|ve)$/, kind: "contraction", acceptsBase: isEnglish },
    // The dropped g of "goin'" and "nothin'", whose apostrophe is not part of the token.
    { affix: /([aeiouy].*in)$/, replacement: "$1g", isFallback: true, acceptsBase: isEnglish },
];
