import { QueryCache, QueryClient } from "@tanstack/react-query";

import type { UserTable } from "@/models/user-table";

declare module "@tanstack/react-query" {
    interface Register {
        /** `tables` names the user tables that a query reads; a write to one of them refreshes it. */
        queryMeta: { tables: UserTable[] };
    }
}

/** Creates a client for local data, which needs no network and goes stale only through a write. */
export function createQueryClient(): QueryClient {
    return new QueryClient({
        queryCache: new QueryCache({
            // The rest of the key may hold what the user typed.
            onError: (error, query) => console.info(`Query "${query.queryKey[0]}" failed:`, error.message),
        }),
        defaultOptions: {
            queries: { networkMode: "always", staleTime: Infinity, retry: false },
            mutations: { networkMode: "always", gcTime: 0 },
        },
    });
}

/** Refreshes every query that reads one of `tables`. */
export function invalidateTables(queryClient: QueryClient, tables: readonly UserTable[]): Promise<void> {
    return queryClient.invalidateQueries({
        predicate: (query) => tables.some((table) => query.meta?.tables.includes(table)),
    });
}
