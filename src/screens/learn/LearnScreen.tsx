import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import ActivitySections from "@/components/learn/ActivitySections";
import StudyDirectionRow from "@/components/learn/StudyDirectionRow";
import TodayCard from "@/components/learn/TodayCard";
import CardsSkeleton from "@/components/skeletons/CardsSkeleton";
import QueryView from "@/components/ui/QueryView";
import Screen from "@/components/ui/Screen";
import ScreenScrollView from "@/components/ui/ScreenScrollView";
import { useCreateRoundOptions } from "@/hooks/learn/use-flash-cards";
import { useDailyQuery } from "@/hooks/use-daily-query";
import { useRootNavigation } from "@/navigation/use-root-navigation";
import { getLearnOverview } from "@/storage/study/learn-overview-storage";

const TILE_ROW = { height: 124, columnCount: 2 };
const SKELETON_ROWS = [{ height: 160 }, TILE_ROW, TILE_ROW, TILE_ROW];

/** Today's review, the streak and the way into every learning activity. */
export default function LearnScreen(): ReactNode {
    const { t } = useTranslation();
    const navigation = useRootNavigation();
    const query = useDailyQuery("learn-overview", getLearnOverview);
    const createRoundOptions = useCreateRoundOptions();

    return (
        <Screen kind="tab" title={t("tabs.Learn")}>
            <QueryView query={query} skeleton={<CardsSkeleton rows={SKELETON_ROWS} />}>
                {(overview) => (
                    <ScreenScrollView>
                        <TodayCard
                            overview={overview}
                            onReview={() => navigation.navigate("FlashCardRun", createRoundOptions({ source: "due" }))}
                            onLearn={() =>
                                navigation.navigate("FlashCardSetup", {
                                    source: overview.hasNewFavorites ? "favorites" : "important",
                                })
                            }
                        />
                        <ActivitySections overview={overview} />
                        <StudyDirectionRow />
                    </ScreenScrollView>
                )}
            </QueryView>
        </Screen>
    );
}
