import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/controls/Button";
import CardsSkeleton from "@/components/skeletons/CardsSkeleton";
import QueryView from "@/components/ui/QueryView";
import Screen from "@/components/ui/Screen";
import ScreenFooter from "@/components/ui/ScreenFooter";
import ScreenScrollView from "@/components/ui/ScreenScrollView";
import BestScoreList from "@/components/word-grid/BestScoreList";
import GridRules from "@/components/word-grid/GridRules";
import GridSizePicker from "@/components/word-grid/GridSizePicker";
import { useServices } from "@/context/runtime-context";
import { useGameScores } from "@/hooks/games/use-game-scores";
import type { RootScreenProps } from "@/navigation/root-routes";

const DEFAULT_GRID_SIZE = 5;
const SKELETON_ROWS = [{ height: 110, columnCount: 5 }, { height: 100 }, { height: 200 }];

/** The word grid's board sizes, best scores and rules. */
export default function WordGridSetupScreen({ navigation }: RootScreenProps<"WordGridSetup">): ReactNode {
    const { t } = useTranslation("games");
    const { random } = useServices();
    const query = useGameScores();
    const [selectedSize, setSelectedSize] = useState<number | null>(null);
    const gridSize = selectedSize ?? query.data?.lastGridSize ?? DEFAULT_GRID_SIZE;

    function handlePlay(): void {
        navigation.navigate("WordGridRun", { gridSize, seed: random.createSeed() });
    }

    return (
        <Screen title={t("grid.title")}>
            <QueryView query={query} skeleton={<CardsSkeleton rows={SKELETON_ROWS} />}>
                {({ bestScoresBySize }) => (
                    <ScreenScrollView>
                        <GridSizePicker value={gridSize} onChange={setSelectedSize} />
                        <BestScoreList gridSize={gridSize} scores={bestScoresBySize.get(gridSize)} />
                        <GridRules />
                    </ScreenScrollView>
                )}
            </QueryView>
            <ScreenFooter>
                <Button icon="play" label={t("grid.play")} onPress={handlePlay} />
            </ScreenFooter>
        </Screen>
    );
}
