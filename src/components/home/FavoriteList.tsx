import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import IconButton from "@/components/controls/IconButton";
import PagedList from "@/components/home/PagedList";
import EmptyState from "@/components/ui/EmptyState";
import WordRow from "@/components/word/WordRow";
import { useHomeSearch } from "@/context/home-search-context";
import { useRemoveFavorite } from "@/hooks/dictionary/use-favorites";
import { useHomeList } from "@/hooks/dictionary/use-home-list";
import { useOpenWord } from "@/hooks/dictionary/use-open-word";
import { serializeWordKey } from "@/models/word";
import { listFavorites } from "@/storage/user/favorite-storage";

/** The starred words, newest first. Removing one can be undone. */
export default function FavoriteList(): ReactNode {
    const { t } = useTranslation("dictionary");
    const query = useHomeList({
        queryKey: ["favorites"],
        tables: ["favorites", "user_entries"],
        listPage: listFavorites,
    });
    const { focusSearchField } = useHomeSearch();
    const openWord = useOpenWord();
    const removeFavorite = useRemoveFavorite();

    return (
        <PagedList
            testID="favorites-list"
            query={query}
            getKey={serializeWordKey}
            renderRow={(item) => (
                <WordRow
                    word={item}
                    onPress={() => openWord(item)}
                    action={
                        <IconButton
                            icon="star"
                            color="star"
                            size={20}
                            label={t("favorites.remove", { headword: item.headword })}
                            onPress={() => removeFavorite(item)}
                        />
                    }
                />
            )}
            emptyState={
                <EmptyState
                    icon="star-outline"
                    title={t("favorites.empty")}
                    action={{ label: t("search.start"), onPress: focusSearchField }}
                />
            }
        />
    );
}
