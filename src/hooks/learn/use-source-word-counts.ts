import { useQuery } from "@tanstack/react-query";

import { useDatabases } from "@/context/runtime-context";
import type { TestSource } from "@/models/question";
import { countSavedWords } from "@/storage/study/saved-word-storage";

/** Counts the distinct words of the history and of the favorites. The result is empty until they are read. */
export function useSourceWordCounts(): Partial<Record<TestSource, number>> {
    const { user } = useDatabases();
    const { data } = useQuery({
        queryKey: ["saved-word-counts"],
        queryFn: () => countSavedWords(user),
        meta: { tables: ["history", "favorites"] },
    });

    return data ?? {};
}
