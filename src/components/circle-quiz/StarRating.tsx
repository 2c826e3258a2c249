import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Icon from "@/components/ui/Icon";
import { MAX_STAR_COUNT } from "@/domain/circle-quiz/reveal";

type StarRatingProps = { starCount: number; size: number; className?: string };

/** Three stars, of which the first `starCount` are filled. */
export default function StarRating({ starCount, size, className = "" }: StarRatingProps): ReactNode {
    const { t } = useTranslation("games");

    return (
        <View
            accessible
            role="img"
            aria-label={t("circle.starCount", { starCount })}
            className={`flex-row ${className}`}
            style={{ gap: size / 8 }}
        >
            {Array.from({ length: MAX_STAR_COUNT }, (_, index) =>
                index < starCount ? (
                    <Icon key={index} name="star" color="star" size={size} />
                ) : (
                    <Icon key={index} name="star-outline" size={size} />
                ),
            )}
        </View>
    );
}
