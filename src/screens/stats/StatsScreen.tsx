import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import CardsSkeleton from "@/components/skeletons/CardsSkeleton";
import StatsContent from "@/components/stats/StatsContent";
import QueryView from "@/components/ui/QueryView";
import Screen from "@/components/ui/Screen";
import { useDailyQuery } from "@/hooks/use-daily-query";
import { getStats } from "@/storage/stats/stats-storage";

const TILE_ROW = { height: 83, columnCount: 2 };
const SKELETON_ROWS = [TILE_ROW, TILE_ROW, { height: 204 }, { height: 204 }];

/** The user's lookups, favorites and test results over time. */
export default function StatsScreen(): ReactNode {
    const { t } = useTranslation();
    const query = useDailyQuery("stats", getStats);

    return (
        <Screen kind="tab" title={t("tabs.Stats")}>
            <QueryView query={query} skeleton={<CardsSkeleton rows={SKELETON_ROWS} />}>
                {(stats) => <StatsContent stats={stats} />}
            </QueryView>
        </Screen>
    );
}
