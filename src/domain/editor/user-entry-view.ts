import { formatExampleLine } from "@/domain/editor/entry-form";
import { findWordRange } from "@/domain/text/word-range";
import type { UserEntry } from "@/models/user-entry";
import type { Entry, Example, Sense } from "@/models/word-detail";

function hasMeaning(sense: Sense, meaning: string): boolean {
    return sense.translations.some(({ text }) => text === meaning);
}

/** An unchanged bundled example keeps its translation and its meaning; any other example follows the last meaning. */
function resolveExample(
    line: string,
    { headword, meanings }: UserEntry,
    replacedEntry: Entry | undefined,
): { example: Example; meaning: string | undefined } {
    for (const sense of replacedEntry?.senses ?? []) {
        const example = sense.examples.find((candidate) => formatExampleLine(candidate) === line);
        if (example) {
            return { example, meaning: meanings.find((meaning) => hasMeaning(sense, meaning)) ?? meanings.at(-1) };
        }
    }
    const headwordRange = findWordRange(line, [headword, ...(replacedEntry?.forms ?? [])]);
    return { example: { text: line, translation: null, headwordRange }, meaning: meanings.at(-1) };
}

/** Converts `userEntry` to an entry with one sense for each meaning, completed from the entry that it replaces. */
export function convertUserEntry(userEntry: UserEntry, bundledEntries: Entry[]): Entry {
    const { pos, meanings, synonyms, antonyms } = userEntry;
    const replacedEntry = bundledEntries.find((entry) => entry.pos === pos);
    const replacedSenses = replacedEntry?.senses ?? [];
    const examples = userEntry.examples.map((line) => resolveExample(line, userEntry, replacedEntry));
    return {
        pos,
        source: replacedEntry ? "override" : "user",
        grammarMarks: replacedEntry?.grammarMarks ?? [],
        forms: replacedEntry?.forms ?? [],
        senses: meanings.map((text) => ({
            translations: [{ text, hint: null, grammarMarks: [], hasEntry: false }],
            definition: null,
            labels: [],
            examples: examples.filter(({ meaning }) => meaning === text).map(({ example }) => example),
            ipa: (replacedSenses.find((sense) => hasMeaning(sense, text)) ?? replacedSenses.at(0))?.ipa,
        })),
        synonyms,
        antonyms,
    };
}
