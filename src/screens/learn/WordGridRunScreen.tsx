import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import CardsSkeleton from "@/components/skeletons/CardsSkeleton";
import QueryView from "@/components/ui/QueryView";
import Screen from "@/components/ui/Screen";
import GridGame from "@/components/word-grid/GridGame";
import { usePuzzle } from "@/hooks/games/use-puzzle";
import { useLeaveConfirmation } from "@/hooks/use-leave-confirmation";
import type { FinishedGame } from "@/models/word-grid";
import type { RootScreenProps } from "@/navigation/root-routes";

const SKELETON_ROWS = [{ height: 80, columnCount: 2 }, { height: 32 }, { height: 340 }];

/** One game of the word grid. Its timer starts once the board is shown. */
export default function WordGridRunScreen({ route, navigation }: RootScreenProps<"WordGridRun">): ReactNode {
    const { t } = useTranslation("games");
    const query = usePuzzle(route.params);
    const skipLeaveConfirmation = useLeaveConfirmation(query.isSuccess, "leaveRun");

    function handleFinish(game: FinishedGame): void {
        skipLeaveConfirmation();
        navigation.replace("WordGridResult", { ...route.params, game });
    }

    return (
        <Screen kind="modal" title={t("grid.title")}>
            <QueryView query={query} skeleton={<CardsSkeleton rows={SKELETON_ROWS} />}>
                {(puzzle) => <GridGame puzzle={puzzle} onFinish={handleFinish} />}
            </QueryView>
        </Screen>
    );
}
