import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useRuntime } from "@/context/runtime-context";
import type { TextSelection } from "@/models/instant-lookup";
import { analyzeText, type InstantLookup, lookupSelection } from "@/storage/reading/instant-lookup-storage";

/** Looks up `selection`. A text is analyzed once, and its previous word stays available until the next is loaded. */
export function useInstantLookup(selection: TextSelection | null): UseQueryResult<InstantLookup> {
    const { databases, queryClient } = useRuntime();
    const text = selection?.text;

    async function loadLookup(currentSelection: TextSelection): Promise<InstantLookup> {
        const analysis = await queryClient.fetchQuery({
            queryKey: ["text-analysis", currentSelection.text],
            queryFn: () => analyzeText(databases, currentSelection.text),
            meta: { tables: ["user_entries"] },
        });
        return lookupSelection(databases, currentSelection, analysis);
    }

    return useQuery<InstantLookup>({
        queryKey: ["instant-lookup", text, selection?.offset, selection?.word],
        queryFn: selection ? () => loadLookup(selection) : skipToken,
        meta: { tables: ["user_entries"] },
        placeholderData: (lookup, query) => (query && query.queryKey[1] === text ? lookup : undefined),
    });
}
