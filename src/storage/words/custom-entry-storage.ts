import type { UserEntry } from "@/models/user-entry";
import type { Databases } from "@/storage/database";
import { listUserEntries } from "@/storage/user/user-entry-storage";
import { getWordRecords } from "@/storage/words/word-summary-storage";

export type CustomEntry = UserEntry & { source: "user" | "override" };

/** Lists every user entry alphabetically, marking those that replace a bundled entry. */
export async function listCustomEntries({ dictionary, user }: Databases): Promise<CustomEntry[]> {
    const entries = await listUserEntries(user);
    const records = await getWordRecords(dictionary, entries);
    return entries.map((entry, index) => ({
        ...entry,
        source: records[index].entries.some(({ pos }) => pos === entry.pos) ? "override" : "user",
    }));
}
