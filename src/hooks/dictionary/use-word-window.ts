import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useMutation, useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";

import { useDatabases } from "@/context/runtime-context";
import type { Language } from "@/models/language";
import {
    extendWordWindow,
    loadWordWindow,
    recenterWordWindow,
    type WordWindow,
} from "@/storage/words/word-window-storage";

type WordWindowState = {
    query: UseQueryResult<WordWindow>;
    extendWindow: () => void;
    recenterWindow: (firstVisibleIndex: number) => void;
};

/** Holds the slice of the alphabetical word list around `anchor`, and moves it as the user scrolls. */
export function useWordWindow(lang: Language, anchor: string): WordWindowState {
    const databases = useDatabases();
    const queryClient = useQueryClient();
    const isFocused = useIsFocused();
    const queryKey = ["word-window", lang, anchor];

    const query = useQuery({
        queryKey,
        queryFn: () => loadWordWindow(databases, lang, anchor),
        meta: { tables: ["user_entries"] },
        placeholderData: keepPreviousData,
        structuralSharing: false,
        // A cached window may have been scrolled away from its anchor.
        gcTime: 0,
        enabled: isFocused,
    });

    const { mutate: moveWindow } = useMutation({
        mutationFn: async (getNextWindow: (wordWindow: WordWindow) => Promise<WordWindow>) => {
            const wordWindow = queryClient.getQueryData<WordWindow>(queryKey);
            const nextWindow = wordWindow && (await getNextWindow(wordWindow));
            if (nextWindow !== wordWindow && queryClient.getQueryData(queryKey) === wordWindow) {
                queryClient.setQueryData(queryKey, nextWindow);
            }
        },
    });

    return {
        query,
        extendWindow: () => moveWindow((wordWindow) => extendWordWindow(databases, wordWindow)),
        recenterWindow: (index) => moveWindow((wordWindow) => recenterWordWindow(databases, wordWindow, index)),
    };
}
