import type { GlossedToken } from "@/domain/glossing/glossed-token";
import type { Language } from "@/models/language";
import { isEasyLevel } from "@/models/level";
import type { LookupResult } from "@/models/lookup";
import { serializeWordKey, type WordSummary } from "@/models/word";
import { uniqueBy } from "@/utils/collections";

const GLOSS_MEANING_COUNT = 2;

/** By the word's language. The marker is in the language of the meanings, which the reader knows. */
const NEGATED_MEANING_FORMATTERS: Record<Language, (meanings: string[]) => string> = {
    en: (meanings) => `zápor: ${meanings.join(", ")}`,
    sk: (meanings) => meanings.map((meaning) => `not ${meaning}`).join(", "),
};

/** Tests whether `word` is listed under the `hideEasyWords` setting. */
export function isWordVisible({ level }: WordSummary, hideEasyWords: boolean): boolean {
    return !hideEasyWords || !isEasyLevel(level);
}

/** Serializes the identity of a gloss. A negated form and each part of speech of a word are separate glosses. */
export function serializeGlossKey(word: LookupResult): string {
    return `${word.form?.isNegated ? "-" : "+"}${serializeWordKey(word)}:${word.meanings[0]}`;
}

/** Lists the distinct glosses of `tokens` in reading order. */
export function listGlosses(tokens: GlossedToken[]): LookupResult[] {
    const words = tokens.map((token) => token.word).filter((word) => word !== null);
    return uniqueBy(words, serializeGlossKey);
}

/** Formats `word` with its first `meaningCount` meanings. A negated form shows in both parts. */
export function formatGloss(
    { lang, headword, form, meanings }: LookupResult,
    meaningCount = GLOSS_MEANING_COUNT,
): { label: string; meaning: string } {
    const firstMeanings = meanings.slice(0, meaningCount);
    if (form?.isNegated) {
        return { label: `${form.text} (${headword})`, meaning: NEGATED_MEANING_FORMATTERS[lang](firstMeanings) };
    }
    return { label: headword, meaning: firstMeanings.join(", ") };
}
