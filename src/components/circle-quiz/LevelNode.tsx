import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import StarRating from "@/components/circle-quiz/StarRating";
import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import type { LevelState } from "@/models/circle-level";

export const NODE_DIAMETER = 56;

type LevelNodeProps = { level: LevelState; onPress: () => void };

/** One level on the map: a lock, or its number over its best stars. */
export default function LevelNode({
    level: { levelNumber, bestStars, isUnlocked },
    onPress,
}: LevelNodeProps): ReactNode {
    const { t } = useTranslation("games");
    const isCompleted = bestStars > 0;
    const status = isUnlocked ? t("circle.starCount", { starCount: bestStars }) : t("circle.locked");
    const unlockedClassName = isCompleted ? "border-accent bg-accent-soft" : "border-accent bg-accent";

    return (
        <Pressable
            role="button"
            aria-label={`${t("circle.level", { levelNumber })}, ${status}`}
            onPress={() => onPress()}
            className="items-center gap-1 active:opacity-70"
        >
            <View
                className={`items-center justify-center rounded-full border-2 ${isUnlocked ? unlockedClassName : "border-border bg-card"}`}
                style={{ width: NODE_DIAMETER, height: NODE_DIAMETER }}
            >
                {isUnlocked ? (
                    <AppText
                        variant="button"
                        color={isCompleted ? "foreground" : "on-accent"}
                        maxFontSizeMultiplier={1.2}
                    >
                        {levelNumber}
                    </AppText>
                ) : (
                    <Icon name="lock-closed" size={18} />
                )}
            </View>
            {isCompleted && (
                <View aria-hidden>
                    <StarRating starCount={bestStars} size={14} />
                </View>
            )}
        </Pressable>
    );
}
