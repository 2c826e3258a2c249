import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import IconButton from "@/components/controls/IconButton";
import { useFavoriteToggle } from "@/hooks/dictionary/use-favorites";
import type { WordKey } from "@/models/word";

type FavoriteButtonProps = { word: WordKey; sentence?: string };

/** The star that adds a word to the favorites or removes it. `sentence` is saved with the favorite. */
export default function FavoriteButton({ word, sentence }: FavoriteButtonProps): ReactNode {
    const { t } = useTranslation("word");
    const { isFavorite, toggleFavorite } = useFavoriteToggle(word, sentence);

    return isFavorite ? (
        <IconButton icon="star" color="star" label={t("removeFavorite")} onPress={toggleFavorite} />
    ) : (
        <IconButton icon="star-outline" label={t("addFavorite")} onPress={toggleFavorite} />
    );
}
