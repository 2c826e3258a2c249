import { z } from "zod";

import { languageSchema } from "@/models/language";
import { partOfSpeechSchema } from "@/models/part-of-speech";

export const MAX_HEADWORD_LENGTH = 60;
export const MAX_LIST_ITEM_LENGTH = 300;

/** The messages of `userEntrySchema` issues; the editor translates them. */
export type UserEntryErrorCode = "headwordMissing" | "headwordTooLong" | "meaningMissing" | "listItemTooLong";

const listSchema = z.array(z.string().trim().normalize("NFC").min(1).max(MAX_LIST_ITEM_LENGTH, "listItemTooLong"));

export const userEntrySchema = z.object({
    headword: z.string().trim().normalize("NFC").min(1, "headwordMissing").max(MAX_HEADWORD_LENGTH, "headwordTooLong"),
    lang: languageSchema,
    pos: partOfSpeechSchema,
    meanings: listSchema.min(1, "meaningMissing"),
    synonyms: listSchema,
    antonyms: listSchema,
    examples: listSchema,
    updatedAt: z.iso.datetime(),
});

/** An entry that the user wrote. Its natural key is `headword`, `lang` and `pos`. */
export type UserEntry = z.infer<typeof userEntrySchema>;
export type UserEntryKey = Pick<UserEntry, "headword" | "lang" | "pos">;
