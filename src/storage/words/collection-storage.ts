import { toSearchKey } from "@/domain/text/search-key";
import type { Category, Collection, CollectionItem } from "@/models/collection";
import type { Level } from "@/models/level";
import type { Databases } from "@/storage/database";
import { parseEntryMeanings, parseWordRecord, WORD_RECORD } from "@/storage/dictionary/word-record-storage";
import { loadSummarizer } from "@/storage/words/word-summary-storage";

export type CollectionRequest = {
    collection: Collection;
    category: Category | null;
    level: Level | null;
    /** Matches the start of any word of the headword, its meanings or its irregular forms. */
    filter: string;
    offset: number;
    limit: number;
};

type ItemRow = { record: string; category: Category; note: string | null; item_meanings: string | null };

// `filter_text` has a space before each of its words.
const SELECT_ITEMS = `
    SELECT category, note, item_meanings, ${WORD_RECORD} AS record
    FROM collection_items CROSS JOIN words ON words.id = word_id
    WHERE collection = ?1 AND (?2 IS NULL OR category = ?2) AND (?3 IS NULL OR level = ?3)
        AND instr(filter_text, ' ' || ?4) > 0
    ORDER BY position LIMIT ?5 OFFSET ?6`;

/** Lists a page of a bundled collection by category, then alphabetically; important words only alphabetically. */
export async function listCollectionItems(
    { dictionary, user }: Databases,
    request: CollectionRequest,
): Promise<CollectionItem[]> {
    const { collection, category, level, filter, offset, limit } = request;
    const parameters = [collection, category, level, toSearchKey(filter), limit, offset];
    const rows = await dictionary.getAllAsync<ItemRow>(SELECT_ITEMS, parameters);
    const words = rows.map(({ record, item_meanings: meanings }) => {
        const word = parseWordRecord(record);
        return meanings === null ? word : { ...word, entries: parseEntryMeanings(meanings) };
    });
    const summarize = await loadSummarizer(user, words);
    return rows.map(({ category, note }, index) => ({ ...summarize(words[index]), category, note }));
}
