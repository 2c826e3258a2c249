import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";

import { useDatabases } from "@/context/runtime-context";
import { useToday } from "@/hooks/use-today";
import { useWriteMutation } from "@/hooks/use-write-mutation";
import type { WordKey } from "@/models/word";
import type { WordDetail } from "@/models/word-detail";
import { getWordOfDay, recordWordOfDay } from "@/storage/user/word-of-day-storage";
import { getWordDetail } from "@/storage/words/word-detail-storage";

/** Loads today's word and records that it was shown. */
export function useWordOfDay(): UseQueryResult<WordDetail | null> {
    const databases = useDatabases();
    const today = useToday();
    const query = useQuery({
        queryKey: ["word-of-day", today],
        queryFn: async () => getWordDetail(databases, await getWordOfDay(databases, today)),
        meta: { tables: ["user_entries", "words_of_day"] },
    });
    // Recording the word that is already shown changes no query's result, so it invalidates none.
    const { mutate } = useWriteMutation([], (word: WordKey) => recordWordOfDay(databases.user, today, word));

    useEffect(() => {
        if (query.data) {
            mutate(query.data);
        }
    }, [mutate, query.data]);

    return query;
}
