import type { FormKind } from "@/models/lookup";

type SuffixRule = [ending: RegExp, replacement: string];

const CONSONANT_Y = /(?<=[^aeiou]|qu)y$/;
const SIBILANT = /(?<=s|x|z|ch|sh)$/;
const SHORT_FINAL_SYLLABLE = /(^|[^aeiou]|qu)[aeiou][bdfgklmnprstvz]$/;

function createVowelSuffixRules(suffix: string): SuffixRule[] {
    return [
        [CONSONANT_Y, `i${suffix}`],
        [/e?$/, suffix],
    ];
}

/** The first rule whose ending matches applies. */
const SUFFIX_RULES = {
    plural: [
        [CONSONANT_Y, "ies"],
        [/sis$/, "ses"],
        [SIBILANT, "es"],
        [/$/, "s"],
    ],
    present: [
        [CONSONANT_Y, "ies"],
        [SIBILANT, "es"],
        [/(?<=[^aeiou]o)$/, "es"],
        [/$/, "s"],
    ],
    past: createVowelSuffixRules("ed"),
    pastParticiple: createVowelSuffixRules("ed"),
    presentParticiple: [
        [/ie$/, "ying"],
        [/(?<=[^eoy])e$/, "ing"],
        [/$/, "ing"],
    ],
    comparative: createVowelSuffixRules("er"),
    superlative: createVowelSuffixRules("est"),
} satisfies Partial<Record<FormKind, SuffixRule[]>>;

export type RegularKind = keyof typeof SUFFIX_RULES;

function attachSuffix(stem: string, kind: RegularKind): string {
    const rule = SUFFIX_RULES[kind].find(([ending]) => ending.test(stem));
    return rule ? stem.replace(rule[0], rule[1]) : stem;
}

/**
 * Lists the spellings that a regular form may have, the default first. Letters alone do not tell "visited" from
 * "admitted", or "photos" from "heroes", so the caller chooses by corpus frequency.
 */
export function listRegularSpellings(lemma: string, kind: RegularKind): string[] {
    const plainSpelling = attachSuffix(lemma, kind);
    if (kind === "plural") {
        const alternatives = [lemma.replace(/o$/, "oes"), lemma.replace(/ch$/, "chs"), lemma.replace(/man$/, "men")];
        return [plainSpelling, ...alternatives.filter((spelling) => spelling !== lemma)];
    }
    if (kind === "present") {
        return [plainSpelling];
    }
    if (lemma.endsWith("ic")) {
        return [attachSuffix(`${lemma}k`, kind)];
    }
    if (!SHORT_FINAL_SYLLABLE.test(lemma)) {
        return [plainSpelling];
    }
    const doubledSpelling = attachSuffix(lemma + lemma.slice(-1), kind);
    const isMonosyllable = lemma.match(/[aeiouy]+/g)?.length === 1;
    return isMonosyllable ? [doubledSpelling] : [plainSpelling, doubledSpelling];
}
