import type { UserEntry } from "@/models/user-entry";
import type { Database } from "@/storage/database";
import { saveUserEntry } from "@/storage/user/user-entry-storage";

type EntryFields = Pick<UserEntry, "lang" | "headword" | "meanings"> & Partial<UserEntry>;

/** Creates a user entry, which is a noun without synonyms, antonyms or examples unless `fields` says otherwise. */
export function createTestEntry(fields: EntryFields): UserEntry {
    return { pos: "noun", synonyms: [], antonyms: [], examples: [], updatedAt: "2026-03-01T00:00:00.000Z", ...fields };
}

export function saveTestEntry(user: Database, fields: EntryFields) {
    return saveUserEntry(user, createTestEntry(fields));
}
