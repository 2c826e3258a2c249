import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import ResultFooter from "@/components/learn/ResultFooter";
import CardsSkeleton from "@/components/skeletons/CardsSkeleton";
import WordListSkeleton from "@/components/skeletons/WordListSkeleton";
import QueryView from "@/components/ui/QueryView";
import Screen from "@/components/ui/Screen";
import ScreenScrollView from "@/components/ui/ScreenScrollView";
import GridScoreSummary from "@/components/word-grid/GridScoreSummary";
import GridWordReview from "@/components/word-grid/GridWordReview";
import { useServices } from "@/context/runtime-context";
import { useGameScores } from "@/hooks/games/use-game-scores";
import { usePuzzle } from "@/hooks/games/use-puzzle";
import type { RootScreenProps } from "@/navigation/root-routes";

const SKELETON_ROWS = [{ height: 140 }, { height: 84, columnCount: 2 }];

/** The score, the best scores, and the missed and found words of a finished game. */
export default function WordGridResultScreen({ route, navigation }: RootScreenProps<"WordGridResult">): ReactNode {
    const { t } = useTranslation(["games", "common"]);
    const { random } = useServices();
    const { gridSize, game } = route.params;
    const scoresQuery = useGameScores();
    const puzzleQuery = usePuzzle(route.params);

    function handlePlayAgain(): void {
        navigation.replace("WordGridRun", { gridSize, seed: random.createSeed() });
    }

    return (
        <Screen kind="modal" title={t("grid.result.title")}>
            <ScreenScrollView>
                <QueryView query={scoresQuery} skeleton={<CardsSkeleton rows={SKELETON_ROWS} />}>
                    {({ bestScoresBySize }) => (
                        <GridScoreSummary gridSize={gridSize} game={game} bestScores={bestScoresBySize.get(gridSize)} />
                    )}
                </QueryView>
                <QueryView query={puzzleQuery} skeleton={<WordListSkeleton />}>
                    {(puzzle) => <GridWordReview puzzle={puzzle} foundTexts={game.foundTexts} />}
                </QueryView>
            </ScreenScrollView>
            <ResultFooter
                primaryAction={{ label: t("playAgain"), onPress: handlePlayAgain }}
                secondaryAction={{ label: t("common:actions.done"), onPress: () => navigation.goBack() }}
            />
        </Screen>
    );
}
