import type { Entry } from "@/models/word-detail";

/** Moves the entry that has the translation `meaning` to the front, so that "booked" starts with the verb. */
export function prioritizeEntry(entries: Entry[], meaning: string | undefined): Entry[] {
    const matchingEntry = entries.find(({ senses }) =>
        senses.some(({ translations }) => translations.some(({ text }) => text === meaning)),
    );
    return matchingEntry ? [matchingEntry, ...entries.filter((entry) => entry !== matchingEntry)] : entries;
}
