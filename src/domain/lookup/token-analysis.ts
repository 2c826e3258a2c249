import { AFFIX_RULES, type AffixRule } from "@/domain/lookup/affix-rules";
import type { IndexedForm } from "@/domain/lookup/indexed-form";
import type { WordMatch, WordRecord } from "@/domain/lookup/word-record";
import { normalizeText, removeDiacritics } from "@/domain/text/search-key";

/** One interpretation of a token as a form of `lemma`. */
export type Reading = Omit<WordMatch, "word"> & { lemma: string; word: WordRecord | null };

export type AnalyzedToken = {
    text: string;
    searchKey: string;
    readings: Reading[];
    /** The search keys of the token and of its lemmas. */
    phraseKeys: string[];
};

type Base = { text: string; rule: AffixRule | null };

function listBases(text: string): Base[] {
    const rules = AFFIX_RULES.filter((rule) => rule.affix.test(text));
    return [{ text, rule: null }, ...rules.map((rule) => ({ text: text.replace(rule.affix, ""), rule }))];
}

function createReading(text: string, base: Base, indexedForm: IndexedForm): Reading {
    const { lemma, word } = indexedForm;
    const kind = base.rule?.kind ?? indexedForm.kind;
    const isNegated = indexedForm.isNegated || (base.rule?.isNegation ?? false);
    const form = kind === null ? null : { text, kind, isNegated };
    if (indexedForm.text !== base.text) {
        return { lemma, word, form, matchType: "unaccented" };
    }
    return { lemma, word, form, matchType: form === null ? "exact" : "inflection" };
}

/** Lists the search keys whose forms `analyzeToken` needs for `token`. */
export function listTokenKeys(token: string): string[] {
    return listBases(normalizeText(token)).map((base) => removeDiacritics(base.text));
}

/** Finds every reading of `token` among `formsByKey`. */
export function analyzeToken(token: string, formsByKey: Map<string, IndexedForm[]>): AnalyzedToken {
    const text = normalizeText(token);
    const searchKey = removeDiacritics(text);
    const readings = listBases(text).flatMap((base) =>
        (formsByKey.get(removeDiacritics(base.text)) ?? [])
            .filter((form) => base.rule?.acceptsBase(form) ?? true)
            // A token typed with diacritics is not reinterpreted twice: "nedeľa" is not "ne" + "delá".
            .filter((form) => base.rule === null || text === searchKey || form.text === base.text)
            .map((form) => createReading(text, base, form)),
    );
    const phraseKeys = [...new Set([searchKey, ...readings.map((reading) => removeDiacritics(reading.lemma))])];
    return { text, searchKey, readings, phraseKeys };
}
