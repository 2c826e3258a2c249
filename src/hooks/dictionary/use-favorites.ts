import { type UseMutationResult, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useRuntime } from "@/context/runtime-context";
import { useWriteMutation } from "@/hooks/use-write-mutation";
import type { WordKey } from "@/models/word";
import {
    addFavorites,
    type Favorite,
    getFavorite,
    type NewFavorite,
    removeFavorite,
} from "@/storage/user/favorite-storage";

function useFavorite({ lang, headword }: WordKey): UseQueryResult<Favorite | null> {
    const { databases } = useRuntime();
    return useQuery({
        queryKey: ["favorite", lang, headword],
        queryFn: () => getFavorite(databases.user, { lang, headword }),
        meta: { tables: ["favorites"] },
    });
}

/** Saves words as favorites. The result is the count of those that were new. */
export function useAddFavorites(): UseMutationResult<number, Error, NewFavorite[]> {
    const { databases, services } = useRuntime();
    return useWriteMutation(["favorites"], (favorites: NewFavorite[]) =>
        addFavorites(databases.user, favorites, services.clock.getNow()),
    );
}

/** Removes a word from the favorites. */
export function useRemoveFavorite(): UseMutationResult<void, Error, WordKey> {
    const { databases } = useRuntime();
    return useWriteMutation(["favorites"], (word: WordKey) => removeFavorite(databases.user, word));
}

/** Puts a removed favorite back with its sentence and date. */
export function useRestoreFavorite(): UseMutationResult<number, Error, Favorite> {
    const { databases } = useRuntime();
    return useWriteMutation(["favorites"], (favorite: Favorite) =>
        addFavorites(databases.user, [favorite], new Date(favorite.addedAt)),
    );
}

/** Returns the star of `word`. `sentence` is saved with it when the star is set. */
export function useFavoriteToggle(
    word: WordKey,
    sentence: string | null = null,
): { isFavorite: boolean; toggleFavorite: () => void } {
    const isFavorite = Boolean(useFavorite(word).data);
    const addMutation = useAddFavorites();
    const removeMutation = useRemoveFavorite();

    function toggleFavorite(): void {
        if (isFavorite) {
            removeMutation.mutate(word);
        } else {
            addMutation.mutate([{ ...word, sentence }]);
        }
    }

    return { isFavorite, toggleFavorite };
}
