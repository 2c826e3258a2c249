import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useDatabases } from "@/context/runtime-context";
import { countSavedWords, type SavedWordCounts } from "@/storage/study/saved-word-storage";

/** Counts the distinct words of the history and of the favorites. */
export function useSavedWordCounts(): UseQueryResult<SavedWordCounts> {
    const { user } = useDatabases();

    return useQuery({
        queryKey: ["savedWordCounts"],
        queryFn: () => countSavedWords(user),
        meta: { tables: ["history", "favorites"] },
    });
}
