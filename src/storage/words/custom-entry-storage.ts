import type { UserEntry } from "@/models/user-entry";
import { serializeWordKey } from "@/models/word";
import type { Databases } from "@/storage/database";
import { findGrammarMarks } from "@/storage/dictionary/grammar-mark-storage";
import { listUserEntries } from "@/storage/user/user-entry-storage";
import { groupBy } from "@/utils/collections";

export type CustomEntry = UserEntry & { source: "user" | "override" };

/** Lists every user entry alphabetically, marking those that replace a bundled entry. */
export async function listCustomEntries({ dictionary, user }: Databases): Promise<CustomEntry[]> {
    const entries = await listUserEntries(user);
    const entriesByWord = groupBy(await findGrammarMarks(dictionary, entries), serializeWordKey);
    return entries.map((entry) => {
        const isOverride = entriesByWord.get(serializeWordKey(entry))?.some(({ pos }) => pos === entry.pos);
        return { ...entry, source: isOverride ? "override" : "user" };
    });
}
