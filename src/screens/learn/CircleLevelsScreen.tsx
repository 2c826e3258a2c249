import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import LevelOverview from "@/components/circle-quiz/LevelOverview";
import CardsSkeleton from "@/components/skeletons/CardsSkeleton";
import QueryView from "@/components/ui/QueryView";
import Screen from "@/components/ui/Screen";
import { useShowToast } from "@/context/toast-context";
import { useCircleLevels } from "@/hooks/games/use-circle-levels";
import type { LevelState } from "@/models/circle-level";
import type { RootScreenProps } from "@/navigation/root-routes";

const SKELETON_ROWS = [{ height: 84, columnCount: 2 }, { height: 40, columnCount: 5 }, { height: 440 }];

/** The circle quiz's level map. */
export default function CircleLevelsScreen({ navigation }: RootScreenProps<"CircleLevels">): ReactNode {
    const { t } = useTranslation("games");
    const showToast = useShowToast();
    const query = useCircleLevels();

    function handleSelect(level: LevelState): void {
        if (!level.isUnlocked) {
            showToast({ message: t("circle.unlockHint", { levelNumber: level.levelNumber - 1 }) });
            return;
        }
        navigation.navigate("CircleRun", { level });
    }

    return (
        <Screen title={t("circle.title")}>
            <QueryView query={query} skeleton={<CardsSkeleton rows={SKELETON_ROWS} />}>
                {(levels) => <LevelOverview levels={levels} onSelect={handleSelect} />}
            </QueryView>
        </Screen>
    );
}
