import { getDailyIndex } from "@/utils/daily-index";
import type { WordKey } from "@/models/word";
import type { Database, Databases } from "@/storage/database";
import { countImportantWords, getImportantWordAt } from "@/storage/dictionary/important-word-storage";
import { runInTransaction } from "@/storage/transaction";

/** Returns the word for `dateKey` (YYYY-MM-DD): the recorded one if there is one, else the one that the date selects. */
export async function getWordOfDay({ dictionary, user }: Databases, dateKey: string): Promise<WordKey> {
    const recordedWord = await user.getFirstAsync<WordKey>("SELECT lang, headword FROM words_of_day WHERE date = ?", [
        dateKey,
    ]);
    if (recordedWord !== null) {
        return recordedWord;
    }
    return getImportantWordAt(dictionary, getDailyIndex(dateKey, await countImportantWords(dictionary)));
}

/** Records `word` for `dateKey`, so that a dictionary update does not change it. The first record wins. */
export function recordWordOfDay(user: Database, dateKey: string, { lang, headword }: WordKey): Promise<void> {
    return runInTransaction(user, async () => {
        await user.runAsync("INSERT OR IGNORE INTO words_of_day (date, lang, headword) VALUES (?, ?, ?)", [
            dateKey,
            lang,
            headword,
        ]);
    });
}
