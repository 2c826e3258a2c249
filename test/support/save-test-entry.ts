import type { UserEntry } from "@/models/user-entry";
import type { Database } from "@/storage/database";
import { saveUserEntry } from "@/storage/user/user-entry-storage";

/** Saves a user entry, which is a noun without synonyms, antonyms or examples unless `fields` says otherwise. */
export function saveTestEntry(
    user: Database,
    fields: Pick<UserEntry, "lang" | "headword" | "meanings"> & Partial<UserEntry>,
) {
    const updatedAt = "2026-03-01T00:00:00.000Z";
    return saveUserEntry(user, { pos: "noun", synonyms: [], antonyms: [], examples: [], updatedAt, ...fields });
}
