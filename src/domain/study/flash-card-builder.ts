import { joinPronunciations } from "@/domain/text/pronunciation";
import { formatSummaryMeaning } from "@/domain/text/translation-text";
import { findWordRange } from "@/domain/text/word-range";
import type { FlashCard } from "@/models/flash-card";
import type { Language } from "@/models/language";
import type { Entry, Sense, WordDetail } from "@/models/word-detail";

const MAX_ENTRY_COUNT = 2;
const MAX_MEANING_COUNT = 4;
/** Leaves room for further senses, in one of which the user may have met the word. */
const MAX_SYNONYM_COUNT = 2;

/** A later sense with a usage label is too marginal for a card. */
function listMainEntries({ entries }: WordDetail): Entry[] {
    const isMainSense = (sense: Sense): boolean => sense === entries[0].senses[0] || sense.labels.length === 0;
    return entries
        .map((entry) => ({ ...entry, senses: entry.senses.filter(isMainSense) }))
        .filter((entry) => entry.senses.length > 0);
}

function listMainMeanings(entry: Entry): string[] {
    const translations = entry.senses.flatMap((sense, index) =>
        sense.translations.slice(0, index === 0 ? MAX_SYNONYM_COUNT : 1),
    );
    return [...new Set(translations.map(formatSummaryMeaning))].slice(0, MAX_MEANING_COUNT);
}

/** Lists the first sense of each main meaning. */
function listShownSenses(entry: Entry): Sense[] {
    return listMainMeanings(entry).flatMap(
        (meaning) => entry.senses.find((sense) => sense.translations.map(formatSummaryMeaning).includes(meaning)) ?? [],
    );
}

function selectExample(word: WordDetail, savedSentence: string | null): FlashCard["example"] {
    if (savedSentence !== null) {
        const headwordRange = findWordRange(savedSentence, [
            word.headword,
            ...word.entries.flatMap((entry) => entry.forms),
        ]);
        return { text: savedSentence, translation: null, headwordRange, isSaved: true };
    }
    const examples = listMainEntries(word).flatMap((entry) => entry.senses.flatMap((sense) => sense.examples));
    const example = examples.find(({ translation }) => translation !== null) ?? examples[0];
    return example ? { ...example, isSaved: false } : null;
}

/** Condenses `word` to what fits on a card. `savedSentence` takes precedence over the dictionary's examples. */
export function buildFlashCard(word: WordDetail, savedSentence: string | null, frontLang: Language): FlashCard {
    const entries = listMainEntries(word).slice(0, MAX_ENTRY_COUNT);
    const cardIpa = joinPronunciations(entries.flatMap(listShownSenses));
    return {
        lang: word.lang,
        headword: word.headword,
        frontLang,
        ipa: cardIpa ?? word.ipa,
        entries: entries.map((entry) => {
            const ipa = joinPronunciations(listShownSenses(entry));
            return { pos: entry.pos, meanings: listMainMeanings(entry), ipa: ipa === cardIpa ? undefined : ipa };
        }),
        example: selectExample(word, savedSentence),
    };
}
