import { getPrefixUpperBound, toSearchKey } from "@/domain/text/search-key";
import { sortAlphabetically, toSortKey } from "@/domain/text/sort-key";
import type { Language } from "@/models/language";
import { serializeWordKey, type WordKey, type WordSummary } from "@/models/word";
import type { Database, Databases } from "@/storage/database";
import { runPreparedQuery } from "@/storage/prepared-query";
import { getWordSummaries } from "@/storage/words/word-summary-storage";
import { uniqueBy } from "@/utils/collections";

export type WordPageRequest = {
    lang: Language;
    /** Typed text for the direction `from`; otherwise a headword, which the page excludes. */
    anchor: string;
    direction: "from" | "after" | "before";
    limit: number;
};

const WORDS_BY_SEARCH_KEY = "(SELECT lang, headword, search_key AS sort_key FROM words WHERE NOT has_sort_key)";
const WORDS_BY_SORT_KEY =
    "(SELECT words.lang, headword, sort_key FROM sort_keys CROSS JOIN words ON words.id = word_id)";

const KEYSET_CLAUSES = {
    from: "sort_key >= ?2 AND (sort_key > ?2 OR headword >= ?3) ORDER BY sort_key, headword",
    after: "sort_key >= ?2 AND (sort_key > ?2 OR headword > ?3) ORDER BY sort_key, headword",
    before: "sort_key <= ?2 AND (sort_key < ?2 OR headword < ?3) ORDER BY sort_key DESC, headword DESC",
};

function mergeWordKeys(wordKeyLists: WordKey[][]): WordKey[] {
    return sortAlphabetically(uniqueBy(wordKeyLists.flat(), serializeWordKey));
}

async function listWordKeys(
    { dictionary, user }: Databases,
    request: WordPageRequest,
    boundaryHeadword: string,
): Promise<WordKey[]> {
    const { lang, anchor, direction, limit } = request;
    const parameters = [lang, toSortKey({ lang, headword: anchor }), boundaryHeadword, limit];
    const readPage = (database: Database, source: string): Promise<WordKey[]> =>
        runPreparedQuery(
            database,
            `SELECT DISTINCT lang, headword FROM ${source} WHERE lang = ?1 AND ${KEYSET_CLAUSES[direction]} LIMIT ?4`,
            parameters,
        );
    const wordKeys = mergeWordKeys(
        await Promise.all([
            readPage(dictionary, WORDS_BY_SEARCH_KEY),
            readPage(dictionary, WORDS_BY_SORT_KEY),
            readPage(user, "user_entries"),
        ]),
    );
    return direction === "before" ? wordKeys.slice(-limit) : wordKeys.slice(0, limit);
}

async function findUnaccentedCompletion(
    { dictionary, user }: Databases,
    lang: Language,
    text: string,
): Promise<WordKey | undefined> {
    const condition = "lang = ? AND search_key >= ? AND search_key < ? ORDER BY search_key LIMIT 1";
    const parameters = [lang, toSearchKey(text), getPrefixUpperBound(toSearchKey(text))];
    const completions = await Promise.all([
        dictionary.getAllAsync<WordKey>(`SELECT lang, headword FROM words WHERE ${condition}`, parameters),
        user.getAllAsync<WordKey>(`SELECT lang, headword FROM user_entries WHERE ${condition}`, parameters),
    ]);
    return mergeWordKeys(completions)[0];
}

async function listNearestWordKeys(databases: Databases, request: WordPageRequest): Promise<WordKey[]> {
    const { lang, anchor } = request;
    const page = await listWordKeys(databases, request, "");
    // "sud" and "súd" share a sort key, so the typed one is not always the first.
    const typedWord = page.slice(1).find(({ headword }) => headword === anchor.trim());
    if (!typedWord && page.length > 0 && toSortKey(page[0]).startsWith(toSortKey({ lang, headword: anchor }))) {
        return page;
    }
    const firstWord = typedWord ?? (await findUnaccentedCompletion(databases, lang, anchor));
    if (firstWord) {
        return listWordKeys(databases, { ...request, anchor: firstWord.headword }, firstWord.headword);
    }
    return page.length > 0 ? page : listWordKeys(databases, { ...request, direction: "before", limit: 1 }, "");
}

/** Lists a page of bundled and user words, always ascending in the alphabet of `request.lang`. */
export async function listWordPage(databases: Databases, request: WordPageRequest): Promise<WordSummary[]> {
    const wordKeys =
        request.direction === "from"
            ? await listNearestWordKeys(databases, request)
            : await listWordKeys(databases, request, request.anchor);
    return getWordSummaries(databases, wordKeys);
}
