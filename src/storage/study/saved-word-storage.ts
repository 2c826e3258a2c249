import type { WordKey } from "@/models/word";
import type { Database } from "@/storage/database";

type SavedWordSource = "history" | "favorites";
type SavedWordCounts = Record<SavedWordSource, number>;

const SELECT_WORDS: Record<SavedWordSource, string> = {
    history: "SELECT DISTINCT lang, headword FROM history",
    favorites: "SELECT lang, headword FROM favorites",
};

/** Lists the distinct words of the history or the favorites. */
export function listSavedWords(user: Database, source: SavedWordSource): Promise<WordKey[]> {
    return user.getAllAsync(`${SELECT_WORDS[source]} ORDER BY lang, headword`, []);
}

/** Counts the distinct words of the history and of the favorites. */
export async function countSavedWords(user: Database): Promise<SavedWordCounts> {
    const [counts] = await user.getAllAsync<SavedWordCounts>(
        `SELECT (SELECT count(*) FROM (${SELECT_WORDS.history})) AS history,
            (SELECT count(*) FROM favorites) AS favorites`,
        [],
    );
    return counts;
}
