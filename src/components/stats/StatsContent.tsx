import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import SettingsRow from "@/components/controls/SettingsRow";
import FavoriteChart from "@/components/stats/FavoriteChart";
import LookupChart from "@/components/stats/LookupChart";
import TestResultRow from "@/components/stats/TestResultRow";
import EmptyState from "@/components/ui/EmptyState";
import NumberTile from "@/components/ui/NumberTile";
import RowGroup from "@/components/ui/RowGroup";
import ScreenScrollView from "@/components/ui/ScreenScrollView";
import Section from "@/components/ui/Section";
import { useRootNavigation } from "@/navigation/use-root-navigation";
import type { Stats } from "@/storage/stats/stats-storage";
import { sum } from "@/utils/collections";

type StatsContentProps = { stats: Stats };

/** Summary tiles, charts and recent tests, or an invitation when every figure is zero. */
export default function StatsContent({ stats }: StatsContentProps): ReactNode {
    const { t } = useTranslation("stats");
    const navigation = useRootNavigation();
    const { lookupsPerDay, favoritesPerWeek, favoriteCount, knownWordCount, testAverage, recentTests } = stats;
    const lookupCount = sum(lookupsPerDay.map(({ count }) => count));

    if (lookupCount + favoriteCount + knownWordCount + recentTests.length === 0) {
        return (
            <EmptyState
                icon="stats-chart-outline"
                title={t("empty.title")}
                message={t("empty.message")}
                action={{
                    label: t("empty.action"),
                    onPress: () => navigation.navigate("Tabs", { screen: "Dictionary" }),
                }}
            />
        );
    }

    return (
        <ScreenScrollView>
            <View className="gap-2.5">
                <View className="flex-row gap-2.5">
                    <NumberTile value={String(lookupCount)} label={t("tiles.lookups")} />
                    <NumberTile value={String(favoriteCount)} label={t("tiles.favorites")} />
                </View>
                <View className="flex-row gap-2.5">
                    <NumberTile value={String(knownWordCount)} label={t("tiles.knownWords")} />
                    <NumberTile
                        value={testAverage === null ? "–" : t("percent", { value: testAverage })}
                        label={t("tiles.testAverage")}
                    />
                </View>
                <LookupChart days={lookupsPerDay} />
                <FavoriteChart weeks={favoritesPerWeek} />
            </View>
            <Section title={t("recentTests")}>
                <RowGroup>
                    {recentTests.map((result) => (
                        <TestResultRow key={result.startedAt} result={result} />
                    ))}
                    {recentTests.length === 0 && (
                        <SettingsRow
                            icon="checkmark-done"
                            label={t("takeTest")}
                            onPress={() => navigation.navigate("TestSetup")}
                        />
                    )}
                </RowGroup>
            </Section>
        </ScreenScrollView>
    );
}
