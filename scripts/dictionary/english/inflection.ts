import type { MatchedForm } from "@/models/lookup";
import type { PartOfSpeech } from "@/models/part-of-speech";
import { groupBy } from "@/utils/collections";

import type { Inflection, Inflector } from "../compiled-word";
import type { Lexicon } from "../lexicon/lexicon";
import type { Sources } from "../sources/sources";
import { listRegularSpellings, type RegularKind } from "./regular-forms";

type FormSources = Pick<Sources, "englishFrequencies" | "exceptionalForms">;
type FormTables = Pick<Lexicon, "englishForms" | "irregularVerbs" | "modalVerbs">;
type Form = MatchedForm & { isDisplayed: boolean };

const KINDS_BY_POS: Partial<Record<PartOfSpeech, RegularKind[]>> = {
    noun: ["plural"],
    num: ["plural"],
    verb: ["present", "past", "pastParticiple", "presentParticiple"],
    adj: ["comparative", "superlative"],
    adv: ["comparative", "superlative"],
};
const POS_INDEPENDENT_KINDS = ["contraction", "form", "comparative", "superlative"];

/** A form that is rarer than this, relative to its lemma, is recognized but not displayed: "advices", "deadest". */
const MIN_DISPLAYED_PLURAL_RATIO = 0.02;
const MIN_DISPLAYED_COMPARISON_RATIO = 0.002;

function listTableForms({ englishForms, irregularVerbs }: FormTables): (Form & { lemma: string })[] {
    const verbRows = irregularVerbs.flatMap((row) =>
        (["past", "pastParticiple"] as const).map((kind) => ({ ...row, kind, forms: row[kind], negation: undefined })),
    );
    return [...verbRows, ...englishForms].flatMap(({ headword, kind, forms, negation }) =>
        forms.map((text) => ({ lemma: headword, text, kind, isNegated: negation !== undefined, isDisplayed: false })),
    );
}

function deriveForms(lemma: string, kind: RegularKind, sources: FormSources): Form[] {
    const getFrequency = (text: string): number => sources.englishFrequencies.get(text.toLowerCase()) ?? 0;
    const getRatio = (formKind: RegularKind): number =>
        Math.max(...listRegularSpellings(lemma, formKind).map(getFrequency)) / (getFrequency(lemma) || 1);
    const isComparison = kind === "comparative" || kind === "superlative";
    // Agent nouns also end in -er, so only both degrees together show that a word is compared by suffix.
    const comparisonRatio = isComparison ? Math.min(getRatio("comparative"), getRatio("superlative")) : 1;
    if (comparisonRatio < MIN_DISPLAYED_COMPARISON_RATIO / 10) {
        return [];
    }
    const exceptions = kind === "plural" ? (sources.exceptionalForms.noun.get(lemma) ?? []) : [];
    const [commonest, ...others] = [...listRegularSpellings(lemma, kind), ...exceptions].sort(
        (left, right) => getFrequency(right) - getFrequency(left),
    );
    // British spelling doubles a final l: "travelled".
    const alternatives = others.filter(
        (text) => lemma.endsWith("l") || exceptions.includes(text) || getFrequency(text) > getFrequency(commonest) / 10,
    );
    const isDisplayed =
        kind === "plural"
            ? getFrequency(commonest) > getFrequency(lemma) * MIN_DISPLAYED_PLURAL_RATIO
            : comparisonRatio > MIN_DISPLAYED_COMPARISON_RATIO;
    return [commonest, ...alternatives].map((text) => ({
        text,
        kind,
        isNegated: false,
        isDisplayed: isDisplayed && text === commonest,
    }));
}

function toInflection(forms: Form[]): Inflection {
    return {
        displayForms: [...new Set(forms.filter((form) => form.isDisplayed).map((form) => form.text))],
        paradigms: [forms.map(({ text, kind, isNegated }) => ({ text, kind, isNegated }))],
    };
}

/** Creates the English inflector. A form table overrides the rule for its kind of form. */
export function createEnglishInflector(tables: FormTables, sources: FormSources): Inflector {
    const tableFormsByLemma = groupBy(listTableForms(tables), (form) => form.lemma);
    const modalVerbs = new Set(tables.modalVerbs.map((row) => row.headword));

    const inflectWord: Inflector = (lemma, pos) => {
        const tableForms = tableFormsByLemma.get(lemma) ?? [];
        const isRegular = lemma.length > 1 && !(pos === "verb" && modalVerbs.has(lemma));
        const forms = (KINDS_BY_POS[pos] ?? []).flatMap((kind) => {
            const listedForms = tableForms.filter((form) => form.kind === kind);
            return listedForms.length === 0 && isRegular
                ? deriveForms(lemma, kind, sources)
                : listedForms.map((form) => ({ ...form, isDisplayed: true }));
        });
        const rareSpellings = pos === "verb" && isRegular ? (sources.exceptionalForms.verb.get(lemma) ?? []) : [];
        return toInflection([
            ...forms,
            ...tableForms.filter((form) => POS_INDEPENDENT_KINDS.includes(form.kind)),
            ...rareSpellings.map((text): Form => ({ text, kind: "form", isNegated: false, isDisplayed: false })),
        ]);
    };

    // Phrase patterns match the forms of a multiword headword, so it has no paradigms.
    return (headword, pos) => {
        const [firstWord, ...otherWords] = headword.split(" ");
        if (otherWords.length === 0) {
            return inflectWord(headword, pos);
        }
        const verbForms = pos === "verb" && !modalVerbs.has(headword) ? inflectWord(firstWord, pos).displayForms : [];
        return { displayForms: verbForms.map((form) => [form, ...otherWords].join(" ")), paradigms: [] };
    };
}
