import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useDatabases } from "@/context/runtime-context";
import type { WordKey, WordSummary } from "@/models/word";
import { getWordSummaries } from "@/storage/words/word-summary-storage";

/** Joins `items` with the summaries of their English headwords. The previous list stays while the next one loads. */
export function useEnglishSummaries<Item extends { headword: string }>(
    items: Item[],
): UseQueryResult<(Item & WordSummary)[]> {
    const databases = useDatabases();
    return useQuery({
        queryKey: ["english-summaries", items],
        queryFn: async () => {
            const wordKeys = items.map(({ headword }): WordKey => ({ lang: "en", headword }));
            const summaries = await getWordSummaries(databases, wordKeys);
            return items.map((item, index) => ({ ...item, ...summaries[index] }));
        },
        placeholderData: keepPreviousData,
        gcTime: 0,
        meta: { tables: ["user_entries"] },
    });
}
