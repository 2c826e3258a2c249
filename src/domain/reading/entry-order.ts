import { parseTranslation } from "@/domain/text/translation-text";
import type { Entry } from "@/models/word-detail";

/** Moves the entry that has the translation `meaning` to the front, so that "booked" starts with the verb. */
export function prioritizeEntry(entries: Entry[], meaning: string | undefined): Entry[] {
    const meaningText = parseTranslation(meaning ?? "").text;
    const matchingEntry = entries.find(({ senses }) =>
        senses.some(({ translations }) => translations.some(({ text }) => text === meaningText)),
    );
    return matchingEntry ? [matchingEntry, ...entries.filter((entry) => entry !== matchingEntry)] : entries;
}
