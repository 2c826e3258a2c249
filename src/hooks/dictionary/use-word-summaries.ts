import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useDatabases } from "@/context/runtime-context";
import type { WordKey, WordSummary } from "@/models/word";
import { getWordSummaries } from "@/storage/words/word-summary-storage";

/** Loads the list rows of `wordKeys`, in the same order. */
export function useWordSummaries(wordKeys: WordKey[]): UseQueryResult<WordSummary[]> {
    const databases = useDatabases();
    return useQuery({
        queryKey: ["word-summaries", wordKeys],
        queryFn: () => getWordSummaries(databases, wordKeys),
        meta: { tables: ["user_entries"] },
    });
}
