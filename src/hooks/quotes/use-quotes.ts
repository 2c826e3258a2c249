import { type UseMutationResult, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useDatabases, useRuntime } from "@/context/runtime-context";
import type { QuoteDraft } from "@/domain/quotes/quote-form";
import { useWriteMutation } from "@/hooks/use-write-mutation";
import type { Quote } from "@/models/quote";
import { listBundledQuotes } from "@/storage/dictionary/bundled-quote-storage";
import { deleteUserQuote, listUserQuotes, saveUserQuote } from "@/storage/user/user-quote-storage";

/** Loads the user's quotes followed by the bundled ones. */
export function useQuotes(): UseQueryResult<Quote[]> {
    const { dictionary, user } = useDatabases();
    return useQuery({
        queryKey: ["quotes"],
        queryFn: async () => {
            const [userQuotes, bundledQuotes] = await Promise.all([
                listUserQuotes(user),
                listBundledQuotes(dictionary),
            ]);
            return [...userQuotes.map((quote) => ({ ...quote, kind: "user" as const })), ...bundledQuotes];
        },
        meta: { tables: ["user_quotes"] },
    });
}

/** Saves a draft under `quoteId`, or without it as a new quote. */
export function useSaveQuote(quoteId: string | undefined): UseMutationResult<void, Error, QuoteDraft> {
    const { databases, services } = useRuntime();
    return useWriteMutation(["user_quotes"], (draft: QuoteDraft) =>
        saveUserQuote(databases.user, {
            ...draft,
            id: quoteId ?? services.random.createUuid(),
            updatedAt: services.clock.getNow().toISOString(),
        }),
    );
}

/** Deletes one of the user's quotes by id. */
export function useDeleteQuote(): UseMutationResult<void, Error, string> {
    const { user } = useDatabases();
    return useWriteMutation(["user_quotes"], (quoteId: string) => deleteUserQuote(user, quoteId));
}
