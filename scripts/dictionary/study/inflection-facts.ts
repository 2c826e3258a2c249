import { isEasyLevel } from "@/models/level";
import type { PartOfSpeech } from "@/models/part-of-speech";
import { type InflectionKind, OPTION_COUNT, type QuestionFact } from "@/models/question";

import type { CompiledWord } from "../compiled-word";
import { listRegularSpellings } from "../english/regular-forms";

type Paradigm = { lemma: string; isBasic: boolean; listForms: (kind: InflectionKind) => string[] };
type InflectionRule = {
    kinds: InflectionKind[];
    isEligibleForm: (form: string, paradigm: Paradigm) => boolean;
    /** Lists the mistakes that learners make for `form`, the likeliest first. */
    listMistakes: (form: string, kind: InflectionKind, paradigm: Paradigm) => string[];
};

/** Other classical plurals are left out, because an English one is accepted too: "cacti" and "cactuses". */
const IRREGULAR_PLURAL = /(ves|oes|zzes|en|ice|eet|eeth|eese|people|criteria|phenomena)$/;

/** Forms that some dictionaries accept although the form tables omit them. They are never offered as wrong. */
const TOLERATED_FORMS = new Set(
    `awaked betted broadcasted bursted costed creeped flied forecasted grinded quitted ridded ringed showed slayed
    slinked spitted strided stringed treaded waked winded shrunk sprung stunk sunk beat bit forgot hid trod awoke
    calfs criterions dices dies dwarfs hoofs louses mouses offsprings peoples phenomenons salmons scarfs trouts wharfs
    buffalos cargos dominos mangos mosquitos mottos tornados volcanos zeros dryer dryest shyer shyest slyer slyest
    littler littlest bended casted thrusted echos elfs oxes torpedos`.split(/\s+/),
);

function listVerbMistakes(form: string, kind: InflectionKind, { lemma, listForms }: Paradigm): string[] {
    const [regularForm] = listRegularSpellings(lemma, "past");
    return [
        regularForm,
        ...listForms(kind === "past" ? "pastParticiple" : "past"),
        lemma.replace(/ing$/, "ang"),
        lemma,
        ...(/[^aeiou]n$|en$|ne$|[td]$/.test(form) ? [] : listRegularSpellings(form, "past")),
        regularForm.replace(/ed$/, "en"),
        ...listRegularSpellings(lemma, "present"),
        ...listRegularSpellings(lemma, "presentParticiple"),
    ];
}

function listPluralMistakes(form: string, _kind: InflectionKind, { lemma }: Paradigm): string[] {
    if (lemma.endsWith("s")) {
        return [`${lemma}es`, lemma, `${lemma}'s`];
    }
    const blendedForm = form.endsWith("s") ? form.replace(/es$/, "s") : `${form}s`;
    return [`${lemma}s`, blendedForm, lemma, `${lemma}'s`, lemma.replace(/e?$/, "es")];
}

function listComparisonMistakes(form: string, kind: InflectionKind, { lemma, listForms }: Paradigm): string[] {
    const stem = lemma.replace(/e$/, "");
    return kind === "comparative"
        ? [`${stem}er`, `more ${form}`, ...listForms("superlative"), `most ${form}`]
        : [`${stem}est`, `most ${form}`, ...listForms("comparative"), `more ${form}`];
}

function isEligiblePlural(form: string, { lemma, isBasic }: Paradigm): boolean {
    if (form === lemma.replace(/y$/, "ies") && form !== lemma) {
        return isBasic;
    }
    return form === lemma || /..sis$/.test(lemma) || (form !== `${lemma}s` && IRREGULAR_PLURAL.test(form));
}

const RULES: Partial<Record<PartOfSpeech, InflectionRule>> = {
    verb: {
        kinds: ["past", "pastParticiple"],
        isEligibleForm: (form, { lemma }) => !listRegularSpellings(lemma, "past").includes(form),
        listMistakes: listVerbMistakes,
    },
    noun: { kinds: ["plural"], isEligibleForm: isEligiblePlural, listMistakes: listPluralMistakes },
    adj: {
        kinds: ["comparative", "superlative"],
        isEligibleForm: (form, { lemma, isBasic }) =>
            isBasic && form.replace(/e(r|st)$/, "") !== lemma.replace(/e$/, ""),
        listMistakes: listComparisonMistakes,
    },
};

/** Lists the forms of an English word that are irregular or change its spelling, each with typical mistakes. */
export function listInflectionFacts({ headword: lemma, level, entries }: CompiledWord): QuestionFact[] {
    return entries.flatMap(({ pos, paradigms, displayForms }, entryIndex) => {
        const rule = RULES[pos];
        // An irregular verb matters even when the noun is commoner; the plural of the noun "try" does not.
        if (!rule || (entryIndex > 0 && pos !== "verb")) {
            return [];
        }
        const listForms = (kind: InflectionKind): string[] =>
            paradigms.flat().flatMap((form) => (form.kind === kind && !form.isNegated ? form.text : []));
        const paradigm = { lemma, isBasic: isEasyLevel(level), listForms };

        return rule.kinds.flatMap((kind) => {
            const validForms = listForms(kind);
            const [answer] = validForms;
            if (!displayForms.includes(answer) || !rule.isEligibleForm(answer, paradigm)) {
                return [];
            }
            const distractors = [...new Set(rule.listMistakes(answer, kind, paradigm))]
                .filter((mistake) => !validForms.includes(mistake) && !TOLERATED_FORMS.has(mistake))
                .slice(0, OPTION_COUNT - 1);
            return { kind, pos, answer, hint: null, distractors };
        });
    });
}
