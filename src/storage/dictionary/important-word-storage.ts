import type { WordKey } from "@/models/word";
import type { Database } from "@/storage/database";

/** Counts the important words that are neither vulgar nor offensive. */
export async function countImportantWords(dictionary: Database): Promise<number> {
    const row = await dictionary.getFirstAsync<{ word_count: number }>(
        "SELECT count(*) AS word_count FROM important_words",
        [],
    );
    return row?.word_count ?? 0;
}

/** Returns the important word at the zero-based alphabetical `index`. Rejects an index that is out of range. */
export async function getImportantWordAt(dictionary: Database, index: number): Promise<WordKey> {
    const wordKey = await dictionary.getFirstAsync<WordKey>(
        "SELECT lang, headword FROM important_words JOIN words ON words.id = word_id WHERE position = ?",
        [index],
    );
    if (wordKey === null) {
        throw new RangeError(`index ${index} is outside the important words`);
    }
    return wordKey;
}
