import { AFFIX_RULES, type AffixRule } from "@/domain/lookup/affix-rules";
import type { IndexedForm } from "@/domain/lookup/indexed-form";
import type { WordMatch, WordRecord } from "@/domain/lookup/word-record";
import { normalizeText, removeDiacritics } from "@/domain/text/search-key";

/** One interpretation of a token as a form of `lemma`. */
type Reading = Omit<WordMatch, "word"> & { lemma: string; word: WordRecord | null };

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
    return [
        { text, rule: null },
        ...rules.map((rule) => ({ text: text.replace(rule.affix, rule.replacement ?? ""), rule })),
    ];
}

function createReading(text: string, base: Base, indexedForm: IndexedForm): Reading {
    const { lemma, word } = indexedForm;
    const kind = base.rule === null ? indexedForm.kind : (base.rule.kind ?? indexedForm.kind ?? "form");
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

function acceptsForm(text: string, base: Base, form: IndexedForm): boolean {
    if (base.rule === null) {
        return true;
    }
    // A token typed with diacritics is not reinterpreted twice: "nedeľa" is not "ne" + "delá".
    return base.rule.acceptsBase(form) && (form.text === base.text || text === removeDiacritics(text));
}

/** Finds every reading of `token` among `formsByKey`. */
export function analyzeToken(token: string, formsByKey: Map<string, IndexedForm[]>): AnalyzedToken {
    const text = normalizeText(token);
    const searchKey = removeDiacritics(text);
    const readings: Reading[] = [];
    for (const base of listBases(text)) {
        if (readings.length === 0 || !base.rule?.isFallback) {
            const forms = formsByKey.get(removeDiacritics(base.text))?.filter((form) => acceptsForm(text, base, form));
            forms?.forEach((form) => readings.push(createReading(text, base, form)));
        }
    }
    const phraseKeys = [...new Set([searchKey, ...readings.map((reading) => removeDiacritics(reading.lemma))])];
    return { text, searchKey, readings, phraseKeys };
}

/** Lists the readings of `token` whose lemma has an entry. */
export function listWordMatches(token: AnalyzedToken): WordMatch[] {
    return token.readings.filter((reading): reading is Reading & WordMatch => reading.word !== null);
}
