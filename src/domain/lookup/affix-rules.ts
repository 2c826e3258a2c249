import type { IndexedForm } from "@/domain/lookup/indexed-form";
import type { FormKind } from "@/models/lookup";
import type { PartOfSpeech } from "@/models/part-of-speech";

/** An affix that attaches to so many forms that it is removed from the query instead of being indexed. */
export type AffixRule = {
    affix: RegExp;
    kind: FormKind;
    isNegation: boolean;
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
    { affix: /'s$/, kind: "possessive", isNegation: false, acceptsBase: acceptsPossessive },
    { affix: /'(s|d|ll|re|ve)$/, kind: "contraction", isNegation: false, acceptsBase: isEnglish },
];
