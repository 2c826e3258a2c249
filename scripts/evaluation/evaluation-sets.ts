import type { Language } from "@/models/language";

import type { ReportedResult } from "../support/lookup-report";

/** `expected` holds lowercase alternatives. */
export type EvaluationRow = { query: string; expected: string[]; weight: number };

export type EvaluationSet = {
    name: string;
    lang: Language;
    targetPercent: number;
    /** `results` holds only those in `lang`. */
    isHit: (results: ReportedResult[], row: EvaluationRow) => boolean;
};

function filterWholeMatches(results: ReportedResult[]): ReportedResult[] {
    return results.filter(({ matchType }) => matchType === "exact" || matchType === "inflection");
}

function includesExpected(texts: string[], { expected }: EvaluationRow): boolean {
    return texts.some((text) => expected.includes(text.toLowerCase()));
}

function hasLemma(results: ReportedResult[], row: EvaluationRow): boolean {
    const headwords = filterWholeMatches(results).map(({ headword }) => headword);
    return includesExpected(headwords.slice(0, 3), row);
}

function hasTranslation(results: ReportedResult[], row: EvaluationRow): boolean {
    const result = results.find(({ headword }) => headword.toLowerCase() === row.query.toLowerCase());
    return includesExpected(result?.meanings.slice(0, 8) ?? [], row);
}

function hasExpression(results: ReportedResult[]): boolean {
    return filterWholeMatches(results).some(({ headword }) => headword.includes(" "));
}

function hasCorrection(results: ReportedResult[], row: EvaluationRow): boolean {
    const headwords = results.map(({ headword }) => headword);
    return includesExpected(headwords.slice(0, 5), row);
}

export const EVALUATION_SETS: EvaluationSet[] = [
    { name: "lemmas-en", lang: "en", targetPercent: 98, isHit: hasLemma },
    { name: "lemmas-sk", lang: "sk", targetPercent: 92, isHit: hasLemma },
    { name: "vocabulary-en", lang: "en", targetPercent: 98, isHit: hasLemma },
    { name: "translations-en", lang: "en", targetPercent: 85, isHit: hasTranslation },
    { name: "translations-sk", lang: "sk", targetPercent: 90, isHit: hasTranslation },
    { name: "expressions-en", lang: "en", targetPercent: 75, isHit: hasExpression },
    { name: "misspellings-en", lang: "en", targetPercent: 95, isHit: hasCorrection },
];
