import { type EntryMeanings, SUMMARY_MEANING_COUNT } from "@/domain/lookup/word-record";
import { formatSummaryMeaning, parseTranslation, type TranslationText } from "@/domain/text/translation-text";
import { uniqueBy } from "@/utils/collections";

import { type CompiledSense, type CompiledWord, isVulgarSense } from "./compiled-word";
import { prependGlossSenses } from "./english/gloss-senses";

/** Ignored when comparing meanings, so that "nonsmoker" and "non-smoker" are one. */
const COMPOUND_SEPARATOR = /[- ]/g;

/** Paraphrases go last, except that of a main sense without a real translation, which no other sense may replace. */
function listMeanings(senses: CompiledSense[]): string[] {
    const translationLists = senses.map((sense) => sense.translations.map(parseTranslation));
    const [mainTranslations] = translationLists;
    const mainParaphrase = mainTranslations.every(({ isParaphrase }) => isParaphrase) ? mainTranslations[0] : null;
    const isDeferred = (translation: TranslationText): boolean =>
        translation.isParaphrase && translation !== mainParaphrase;
    const translations = translationLists
        .flat()
        .sort((left, right) => Number(isDeferred(left)) - Number(isDeferred(right)));
    const marginalTexts = senses.flatMap((sense) => sense.marginalTranslations ?? []);
    return uniqueBy(translations, ({ text }) => text.replace(COMPOUND_SEPARATOR, ""))
        .slice(0, SUMMARY_MEANING_COUNT)
        .filter(({ text }, index) => index === 0 || !marginalTexts.includes(text))
        .map(formatSummaryMeaning);
}

/** Lists the first meanings of each entry, for rows, glosses and games. Only a vulgar word shows vulgar senses. */
export function summarizeEntries({ lang, headword, entries, isVulgar }: CompiledWord): EntryMeanings[] {
    return entries.flatMap(({ pos, senses }) => {
        const visibleSenses = senses.filter((sense) => isVulgar || !isVulgarSense(sense));
        if (visibleSenses.length === 0) {
            return [];
        }
        return {
            pos,
            meanings: listMeanings(lang === "en" ? prependGlossSenses(headword, pos, visibleSenses) : visibleSenses),
        };
    });
}
