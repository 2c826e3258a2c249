import { millisecondsInDay } from "date-fns/constants";

import { toSearchKey } from "@/domain/text/search-key";
import type { WordKey } from "@/models/word";
import type { Database, Databases } from "@/storage/database";
import { runInTransaction } from "@/storage/transaction";
import { migrateUserDatabase } from "@/storage/user/migrations";
import { upsertUserEntry } from "@/storage/user/user-entry-storage";
import { listCollectionItems } from "@/storage/words/collection-storage";
import { createSeededRandom, shuffleItems } from "@/utils/random";

export const SAMPLE_SIZES = {
    typical: { historyCount: 400, favoriteCount: 60, ownWordCount: 3 },
    heavy: { historyCount: 5000, favoriteCount: 2000, ownWordCount: 500 },
};

type SampleSize = (typeof SAMPLE_SIZES)["typical"];

const PERIOD_MS = 42 * millisecondsInDay;
const ALL_IMPORTANT_WORDS = {
    collection: "important",
    category: null,
    level: null,
    filter: "",
    offset: 0,
    limit: 5000,
} as const;

async function insertDatedWords(
    user: Database,
    target: string,
    words: WordKey[],
    count: number,
    now: Date,
): Promise<void> {
    const random = createSeededRandom(count);
    const rows = Array.from({ length: count }, (_, index) => {
        const { lang, headword } = words[index % words.length];
        // The exponent makes recent days busier than early ones.
        const timestamp = new Date(now.getTime() - random() ** 1.3 * PERIOD_MS);
        return [lang, headword, toSearchKey(headword), timestamp.toISOString()];
    });
    await user.runAsync(
        `INSERT OR IGNORE INTO ${target} SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)`,
        [JSON.stringify(rows)],
    );
}

/** Fills a user database that has no history with six weeks of lookups, favorites and own words. */
export async function insertSampleData(databases: Databases, size: SampleSize, now: Date): Promise<void> {
    const { user } = databases;
    await migrateUserDatabase(user);
    if (await user.getFirstAsync("SELECT 1 FROM history LIMIT 1", [])) {
        return;
    }
    const words = shuffleItems(await listCollectionItems(databases, ALL_IMPORTANT_WORDS), createSeededRandom(1));
    await runInTransaction(user, async () => {
        await insertDatedWords(user, "history (lang, headword, search_key, viewed_at)", words, size.historyCount, now);
        await insertDatedWords(
            user,
            "favorites (lang, headword, search_key, added_at)",
            words,
            size.favoriteCount,
            now,
        );
        for (const { lang, headword, meanings } of words.slice(0, size.ownWordCount)) {
            const lists = { meanings, synonyms: [], antonyms: [], examples: [] };
            await upsertUserEntry(user, {
                lang,
                headword: `super${headword}`,
                pos: "noun",
                ...lists,
                updatedAt: now.toISOString(),
            });
        }
    });
}
