import { z } from "zod";

import { type UserEntry, userEntrySchema } from "@/models/user-entry";
import type { WordKey } from "@/models/word";
import type { Entry, Example } from "@/models/word-detail";

export const LIST_FIELDS = ["meanings", "synonyms", "antonyms", "examples"] as const;

export type EntryDraft = Omit<UserEntry, "updatedAt">;
type EntryLists = Pick<UserEntry, (typeof LIST_FIELDS)[number]>;

function removeDuplicates(items: string[]): string[] {
    return [...new Set(items)];
}

const linesSchema = z.string().transform((text) => {
    const lines = text.split("\n").map((line) => line.trim());
    return removeDuplicates(lines.filter((line) => line !== ""));
});

/** The rules of `userEntrySchema`, applied to a form whose lists are typed one item a line. */
export const entryFormSchema = userEntrySchema.omit({ updatedAt: true }).extend({
    meanings: linesSchema.pipe(userEntrySchema.shape.meanings),
    synonyms: linesSchema.pipe(userEntrySchema.shape.synonyms),
    antonyms: linesSchema.pipe(userEntrySchema.shape.antonyms),
    examples: linesSchema.pipe(userEntrySchema.shape.examples),
});
export type EntryFormValues = z.input<typeof entryFormSchema>;

/** Formats an example as one line of the editor. */
export function formatExampleLine({ text, translation }: Example): string {
    return translation === null ? text : `${text} – ${translation}`;
}

function getEntryLists({ senses, synonyms, antonyms }: Entry): EntryLists {
    const meanings = senses.flatMap((sense) => sense.translations).map(({ text }) => text);
    const examples = senses.flatMap((sense) => sense.examples).map(formatExampleLine);
    return { meanings: removeDuplicates(meanings), synonyms, antonyms, examples };
}

/** Returns the form's initial values: those of `entry`, or empty lists for a new entry. */
export function createFormValues({ headword, lang }: WordKey, entry: Entry | undefined): EntryFormValues {
    const lists = entry && getEntryLists(entry);
    return {
        headword,
        lang,
        pos: entry?.pos ?? "noun",
        meanings: lists?.meanings.join("\n") ?? "",
        synonyms: lists?.synonyms.join("\n") ?? "",
        antonyms: lists?.antonyms.join("\n") ?? "",
        examples: lists?.examples.join("\n") ?? "",
    };
}

/** Appends the new items of `draft` to the lists of `existingEntry`. */
export function mergeEntryDraft(existingEntry: Entry, draft: EntryDraft): EntryDraft {
    const existingLists = getEntryLists(existingEntry);
    const mergedDraft = { ...draft };
    for (const field of LIST_FIELDS) {
        mergedDraft[field] = removeDuplicates([...existingLists[field], ...draft[field]]);
    }
    return mergedDraft;
}
