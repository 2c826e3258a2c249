import type { UseMutationResult } from "@tanstack/react-query";
import { useEffect } from "react";

import { useRuntime } from "@/context/runtime-context";
import { useWriteMutation } from "@/hooks/use-write-mutation";
import type { WordKey } from "@/models/word";
import { clearHistory, deleteHistoryItem, recordWordView } from "@/storage/user/history-storage";

/** Adds a word to the history when the caller mounts and whenever the word changes. */
export function useRecordWordView({ lang, headword }: WordKey): void {
    const { databases, services } = useRuntime();
    const { mutate } = useWriteMutation(["history"], (word: WordKey) =>
        recordWordView(databases.user, word, services.clock.getNow()),
    );

    useEffect(() => mutate({ lang, headword }), [mutate, lang, headword]);
}

/** Deletes the history row with the given id. */
export function useDeleteHistoryItem(): UseMutationResult<void, Error, number> {
    const { databases } = useRuntime();
    return useWriteMutation(["history"], (id: number) => deleteHistoryItem(databases.user, id));
}

/** Deletes the whole history. */
export function useClearHistory(): UseMutationResult<void, Error, void> {
    const { databases } = useRuntime();
    return useWriteMutation(["history"], () => clearHistory(databases.user));
}
