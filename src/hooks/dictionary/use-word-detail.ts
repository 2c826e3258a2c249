import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useDatabases } from "@/context/runtime-context";
import type { WordKey } from "@/models/word";
import type { WordDetail } from "@/models/word-detail";
import { getWordDetail } from "@/storage/words/word-detail-storage";

/** Loads every entry of a word. The data is null when neither database defines it. */
export function useWordDetail({ lang, headword }: WordKey): UseQueryResult<WordDetail | null> {
    const databases = useDatabases();
    return useQuery({
        queryKey: ["word-detail", lang, headword],
        queryFn: () => getWordDetail(databases, { lang, headword }),
        meta: { tables: ["user_entries"] },
    });
}
