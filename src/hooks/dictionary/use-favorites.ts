import { type UseMutationResult, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useRuntime } from "@/context/runtime-context";
import { useShowToast } from "@/context/toast-context";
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

/** Returns a function that removes a favorite, and offers to put it back with its sentence and date. */
export function useRemoveFavorite(): (favorite: Favorite) => void {
    const { t } = useTranslation("dictionary");
    const { databases } = useRuntime();
    const showToast = useShowToast();
    const { mutate: restoreFavorite } = useWriteMutation(["favorites"], (favorite: Favorite) =>
        addFavorites(databases.user, [favorite], new Date(favorite.addedAt)),
    );

    return useWriteMutation(["favorites"], async (favorite: Favorite) => {
        await removeFavorite(databases.user, favorite);
        showToast({
            message: t("favorites.removed", { headword: favorite.headword }),
            action: { label: t("favorites.undo"), onPress: () => restoreFavorite(favorite) },
        });
    }).mutate;
}

/** Returns the star of `word`. `sentence` is saved with it when the star is set. */
export function useFavoriteToggle(
    word: WordKey,
    sentence: string | null = null,
): { isFavorite: boolean; toggleFavorite: () => void } {
    const { data: favorite } = useFavorite(word);
    const addMutation = useAddFavorites();
    const removeWithUndo = useRemoveFavorite();

    function toggleFavorite(): void {
        if (favorite) {
            removeWithUndo(favorite);
        } else {
            addMutation.mutate([{ ...word, sentence }]);
        }
    }

    return { isFavorite: Boolean(favorite), toggleFavorite };
}
