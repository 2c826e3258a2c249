import type { MatchedForm } from "@/models/lookup";
import type { PartOfSpeech } from "@/models/part-of-speech";
import { groupBy } from "@/utils/collections";

import type { Inflector } from "../compiled-word";
import type { Lexicon, LexiconRow } from "../lexicon/lexicon";
import type { SlovakSpelling } from "../sources/slovak-spelling";
import { createFlagPredictor, filterFlagsByPos, NOUN_CLASSES } from "./affix-flags";
import type { GrammarMarker } from "./grammar-marks";
import { removeReflexivePronoun } from "./phrase-structure";

type FormSet = Pick<LexiconRow<"slovakForms">, "type" | "forms">;

const SUPERLATIVE_PREFIX = "naj";

/** The affix flag that declines a derived word: a verbal noun, a comparative, or another adjective or participle. */
const DERIVED_WORD_FLAGS: [ending: RegExp, flag: string][] = [
    [/[nt]ie$/, "V"],
    [/í$/, "P"],
    [/(ý|y|i|ov|in)$/, "Y"],
];

function declineDerivedWord(word: string, spelling: SlovakSpelling): string[] {
    const flag = DERIVED_WORD_FLAGS.find(([ending]) => ending.test(word))?.[1] ?? "";
    // The flag Y also generates comparatives, which a participle or a possessive does not have.
    return [word, ...spelling.applySuffixes(word, flag).filter((form) => !form.includes("ejš", word.length - 1))];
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

/** A rule only proposes forms. A proposal counts when the spelling dictionary lists it and it is no other lemma. */
function applyRule(lemma: string, rule: LexiconRow<"slovakRules">, { flagsByRoot }: SlovakSpelling): FormSet {
    const stem = lemma.slice(0, lemma.length - rule.suffix.length);
    const isAttested = (form: string): boolean => {
        const flags = flagsByRoot.get(form);
        return flags !== undefined && (rule.type !== "form" || /^[NFP]*$/.test(flags));
    };
    return { type: rule.type, forms: rule.replacements.map((suffix) => stem + suffix).filter(isAttested) };
}

/** Creates the Slovak inflector, which joins affix flags (listed or predicted), the form table and the rules. */
export function createSlovakInflector(
    lexicon: Lexicon,
    spelling: SlovakSpelling,
    getGrammarMarks: GrammarMarker,
): Inflector {
    const tableRowsByLemma = groupBy(lexicon.slovakForms, (row) => row.headword);
    const rulesByPos = groupBy(lexicon.slovakRules, (rule) => rule.pos);
    const predictFlags = createFlagPredictor(spelling.flagsByRoot);

    const getFlags = (lemma: string, pos: PartOfSpeech): string => {
        const listedFlags = filterFlagsByPos(spelling.flagsByRoot.get(lemma) ?? "", pos);
        if (listedFlags !== "" || tableRowsByLemma.has(lemma) || !/\p{Ll}{3}$/u.test(lemma)) {
            return listedFlags;
        }
        if (pos === "noun") {
            const genders = NOUN_CLASSES.filter((gender) => getGrammarMarks(lemma, pos).includes(gender));
            return predictFlags(lemma, genders.length > 0 ? genders.slice(-1) : NOUN_CLASSES);
        }
        return pos === "verb" || pos === "adj" ? predictFlags(lemma, [pos]) : "";
    };

    // A reflexive verb has the forms of its verb. Phrase patterns match the forms of other multiword headwords.
    return (headword, pos) => {
        const lemma = pos === "verb" ? removeReflexivePronoun(headword) : headword;
        if (lemma.includes(" ")) {
            return { displayForms: [], paradigms: [] };
        }
        const rules = (rulesByPos.get(pos) ?? []).filter((rule) => lemma.endsWith(rule.suffix));
        const tableRows = tableRowsByLemma.get(lemma) ?? [];
        const flagForms = spelling.applySuffixes(lemma, getFlags(lemma, pos));
        const isAdjectival = ["pron", "det", "num"].includes(pos) && /..[ýyí]$/.test(lemma) && tableRows.length === 0;
        const formSets: FormSet[] = [
            { type: "form", forms: flagForms },
            {
                type: "form",
                forms:
                    pos === "adj"
                        ? flagForms
                              .filter((form) => form.includes("š", lemma.length - 1))
                              .map((form) => SUPERLATIVE_PREFIX + form)
                        : [],
            },
            { type: "declined", forms: isAdjectival ? [lemma] : [] },
            ...tableRows,
            ...rules.map((rule) => applyRule(lemma, rule, spelling)),
        ];
        return {
            displayForms: [],
            paradigms: formSets
                .filter(({ forms }) => forms.length > 0)
                .flatMap((formSet) => expandFormSet(formSet, spelling)),
        };
    };
}
