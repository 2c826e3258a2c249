import { PRESENT_COPULA_FORMS } from "@/domain/lookup/affix-rules";
import type { MatchedForm } from "@/models/lookup";
import type { PartOfSpeech } from "@/models/part-of-speech";
import { groupBy } from "@/utils/collections";

import type { Inflector } from "../compiled-word";
import type { Lexicon, LexiconRow } from "../lexicon/lexicon";
import type { SlovakSpelling } from "../sources/slovak-spelling";
import type { GrammarMarker } from "./grammar-marks";
import { createFlagResolver } from "./lemma-flags";
import { removeReflexivePronoun } from "./phrase-structure";

type FormSet = Pick<LexiconRow<"slovakForms">, "type" | "forms">;

const NEGATION_PREFIX = "ne";
const SUPERLATIVE_PREFIX = "naj";
/** Shorter proposals mostly coincide with function words, as "sú" from "sať" does. */
const MIN_RULE_FORM_LENGTH = 3;

/** The affix flag that declines a derived word: a verbal noun, a comparative, or another adjective or participle. */
const DERIVED_WORD_FLAGS: [ending: RegExp, flag: string][] = [
    [/[nt]ie$/, "V"],
    [/í$/, "P"],
    [/(ý|y|i|ov|in)$/, "Y"],
];

/** The flag Y generates a comparative of every adjective; only those that a rule finds attested are kept. */
function applyFlags(word: string, flags: string, spelling: SlovakSpelling): string[] {
    const forms = spelling.applySuffixes(word, flags);
    return flags.includes("Y") ? forms.filter((form) => !form.includes("š", word.length - 1)) : forms;
}

function declineDerivedWord(word: string, spelling: SlovakSpelling): string[] {
    const flag = DERIVED_WORD_FLAGS.find(([ending]) => ending.test(word))?.[1] ?? "";
    return [word, ...applyFlags(word, flag, spelling)];
}

function expandFormSet({ type, forms }: FormSet, spelling: SlovakSpelling): MatchedForm[][] {
    const toParadigm = (texts: string[]): MatchedForm[] =>
        texts.map((text) => ({ text, kind: "form", isNegated: type === "negated" }));
    if (type === "form" || type === "negated") {
        return [toParadigm(forms)];
    }
    const words = type === "comparative" ? forms.flatMap((form) => [form, SUPERLATIVE_PREFIX + form]) : forms;
    return words.map((word) => toParadigm(declineDerivedWord(word, spelling)));
}

function isAttested(form: string, type: FormSet["type"], { flagsByRoot }: SlovakSpelling): boolean {
    if (type === "comparative") {
        const spellings = [form, form.replace(/ie$/, "í")];
        return spellings.some(
            (spelling) => flagsByRoot.has(spelling) || flagsByRoot.has(SUPERLATIVE_PREFIX + spelling),
        );
    }
    // A listed word with a paradigm of its own is another lemma, not a form of this one.
    const flags = flagsByRoot.get(form);
    return flags !== undefined && (type === "declined" || /^[NFP]*$/.test(flags));
}

/** A rule only proposes forms; a proposal counts when the spelling dictionary lists it. */
function applyRule(
    lemma: string,
    { suffix, type, replacements }: LexiconRow<"slovakRules">,
    spelling: SlovakSpelling,
): FormSet {
    const proposals = replacements.map((replacement) => lemma.replace(suffix, replacement));
    return {
        type,
        forms: proposals.filter((form) => form.length >= MIN_RULE_FORM_LENGTH && isAttested(form, type, spelling)),
    };
}

/** A derived word among `nouns` is a lemma of its own, so "sa poistenie nevzťahuje" does not contain "poistiť sa". */
function omitDerivedNouns({ type, forms }: FormSet, nouns: Set<string>): FormSet {
    return { type, forms: type === "declined" ? forms.filter((form) => !nouns.has(form)) : forms };
}

/** "nemať" is not listed itself, whereas "nechať" is. */
function isNegatedVerb(verb: string, { flagsByRoot }: SlovakSpelling): boolean {
    return (
        verb.startsWith(NEGATION_PREFIX) &&
        !flagsByRoot.get(verb) &&
        flagsByRoot.has(verb.slice(NEGATION_PREFIX.length))
    );
}

function negateForms(forms: MatchedForm[]): MatchedForm[] {
    return forms
        .filter((form) => !form.isNegated && !PRESENT_COPULA_FORMS.includes(form.text))
        .map((form) => ({ ...form, text: NEGATION_PREFIX + form.text }));
}

/** Creates the Slovak inflector, which joins affix flags (listed or predicted), the form table and the rules. */
export function createSlovakInflector(
    lexicon: Lexicon,
    spelling: SlovakSpelling,
    getGrammarMarks: GrammarMarker,
): Inflector {
    const tableRowsByLemma = groupBy(lexicon.slovakForms, (row) => row.headword);
    const rulesByPos = groupBy(lexicon.slovakRules, (rule) => rule.pos);
    const resolveFlags = createFlagResolver(spelling.flagsByRoot, getGrammarMarks);
    const writtenNouns = new Set(lexicon.slovakSenses.filter((row) => row.pos === "noun").map((row) => row.headword));

    const listParadigms = (lemma: string, pos: PartOfSpeech): MatchedForm[][] => {
        const rules = (rulesByPos.get(pos) ?? []).filter((rule) => rule.suffix.test(lemma));
        const tableRows = tableRowsByLemma.get(lemma) ?? [];
        const isAdjectival = ["pron", "det", "num"].includes(pos) && /..[ýyí]$/.test(lemma) && tableRows.length === 0;
        const formSets: FormSet[] = [
            { type: "form", forms: applyFlags(lemma, resolveFlags(lemma, pos, tableRows.length > 0), spelling) },
            { type: "declined", forms: isAdjectival ? [lemma] : [] },
            ...tableRows,
            ...rules.map((rule) => omitDerivedNouns(applyRule(lemma, rule, spelling), writtenNouns)),
        ];
        return formSets.filter(({ forms }) => forms.length > 0).flatMap((formSet) => expandFormSet(formSet, spelling));
    };

    // A reflexive verb has the forms of its verb. Phrase patterns match the forms of other multiword headwords.
    return (headword, pos) => {
        const lemma = pos === "verb" ? removeReflexivePronoun(headword) : headword;
        if (lemma.includes(" ")) {
            return { displayForms: [], paradigms: [] };
        }
        if (pos === "verb" && isNegatedVerb(lemma, spelling)) {
            return {
                displayForms: [],
                paradigms: listParadigms(lemma.slice(NEGATION_PREFIX.length), pos).map(negateForms),
            };
        }
        return { displayForms: [], paradigms: listParadigms(lemma, pos) };
    };
}
