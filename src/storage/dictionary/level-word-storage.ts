import type { Level } from "@/models/level";
import type { WordKey } from "@/models/word";
import type { Database } from "@/storage/database";

/** Lists the important words of `level` alphabetically. */
export function listLevelWords(dictionary: Database, level: Level): Promise<WordKey[]> {
    return dictionary.getAllAsync(
        "SELECT lang, headword FROM important_words CROSS JOIN words ON words.id = word_id WHERE level = ? ORDER BY position",
        [level],
    );
}
