import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useDatabases } from "@/context/runtime-context";
import type { LookupResponse } from "@/models/lookup";
import { lookupWord } from "@/storage/words/lookup-storage";

export type CompletedLookup = LookupResponse & { query: string };

/** Looks up `query`. The previous response stays available until the new one arrives. */
export function useLookup(query: string, limit: number): UseQueryResult<CompletedLookup> {
    const databases = useDatabases();
    return useQuery({
        queryKey: ["lookup", query, limit],
        queryFn: async () => ({ ...(await lookupWord(databases, query, limit)), query }),
        meta: { tables: ["user_entries"] },
        placeholderData: keepPreviousData,
    });
}
