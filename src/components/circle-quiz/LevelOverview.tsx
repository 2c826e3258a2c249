import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import LevelMap from "@/components/circle-quiz/LevelMap";
import Button from "@/components/controls/Button";
import DifficultyPicker from "@/components/learn/DifficultyPicker";
import Banner from "@/components/ui/Banner";
import NumberTile from "@/components/ui/NumberTile";
import ScreenFooter from "@/components/ui/ScreenFooter";
import ScreenScrollView from "@/components/ui/ScreenScrollView";
import { findCurrentLevel } from "@/domain/circle-quiz/level-progress";
import { MAX_STAR_COUNT } from "@/domain/circle-quiz/reveal";
import type { LevelState } from "@/models/circle-level";
import type { Difficulty } from "@/models/level";
import { sum } from "@/utils/collections";

type LevelOverviewProps = { levels: LevelState[]; onSelect: (level: LevelState) => void };

/** The overall progress, and the map of one difficulty: that of the current level until another is selected. */
export default function LevelOverview({ levels, onSelect }: LevelOverviewProps): ReactNode {
    const { t } = useTranslation("games");
    const [selectedDifficulty, setSelectedDifficulty] = useState<Difficulty | null>(null);
    const currentLevel = findCurrentLevel(levels);
    const difficulty = selectedDifficulty ?? (currentLevel ?? levels[levels.length - 1]).difficulty;
    const completedCount = levels.filter((level) => level.bestStars > 0).length;
    const starCount = sum(levels.map((level) => level.bestStars));

    function handleSelect(level: LevelState): void {
        if (level === currentLevel) {
            setSelectedDifficulty(null);
        }
        onSelect(level);
    }

    return (
        <>
            <ScreenScrollView>
                {completedCount === 0 ? (
                    <Banner tone="info" title={t("howToPlay")} message={t("circle.rules")} />
                ) : (
                    <View className="flex-row gap-3">
                        <NumberTile
                            value={String(completedCount)}
                            label={t("circle.levels", { totalCount: levels.length })}
                        />
                        <NumberTile
                            value={String(starCount)}
                            label={t("circle.stars", { totalCount: levels.length * MAX_STAR_COUNT })}
                        />
                    </View>
                )}
                {!currentLevel && <Banner tone="success" message={t("circle.allCompleted")} />}
                <View className="gap-4">
                    <DifficultyPicker value={difficulty} onChange={setSelectedDifficulty} />
                    <LevelMap
                        levels={levels.filter((level) => level.difficulty === difficulty)}
                        onSelect={handleSelect}
                    />
                </View>
            </ScreenScrollView>
            {currentLevel && (
                <ScreenFooter>
                    <Button
                        icon="play"
                        label={t("circle.playLevel", { levelNumber: currentLevel.levelNumber })}
                        onPress={() => handleSelect(currentLevel)}
                    />
                </ScreenFooter>
            )}
        </>
    );
}
