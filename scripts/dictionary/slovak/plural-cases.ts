import type { CompiledWord } from "../compiled-word";

const NOMINATIVE_PLURAL_ENDING = /([yeiá]|ia)$/;
/** The masculine dative ending "-om" is left out, because it also marks the instrumental singular. */
const OBLIQUE_PLURAL_ENDING = /([^aáeiouy]|mi)(?<![oí]m)$/;
const POSSESSIVE_ENDING = /(ov|in)ho$/;

function listNounForms({ entries }: CompiledWord): string[] {
    const paradigms = entries.filter(({ pos }) => pos === "noun").flatMap((entry) => entry.paradigms);
    const textLists = paradigms.map((forms) => forms.map(({ text }) => text));
    return [...new Set(textLists.filter((texts) => !texts.some((text) => POSSESSIVE_ENDING.test(text))).flat())];
}

/** Maps the nominative plural of each Slovak noun in `words` to its other plural cases: "údaje" to "údajov". */
export function mapPluralCases(words: CompiledWord[]): Map<string, string[]> {
    const casesByPlural = new Map<string, string[]>();
    for (const forms of words.filter(({ lang }) => lang === "sk").map(listNounForms)) {
        const cases = forms.filter((form) => OBLIQUE_PLURAL_ENDING.test(form));
        forms
            .filter((form) => NOMINATIVE_PLURAL_ENDING.test(form) && !casesByPlural.has(form))
            .forEach((form) => casesByPlural.set(form, cases));
    }
    return casesByPlural;
}
