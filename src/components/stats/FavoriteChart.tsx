import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { BarChart } from "react-native-gifted-charts";

import AxisLabel from "@/components/stats/AxisLabel";
import ChartCard from "@/components/stats/ChartCard";
import { useTheme } from "@/context/theme-context";
import { useFormatAxisDate } from "@/hooks/use-format-axis-date";
import type { PeriodCount } from "@/storage/stats/stats-storage";

const CHART_HEIGHT = 120;
const BAR_SPACING = 18;
/** Leaves room for the label above the tallest bar. */
const HEADROOM_FACTOR = 1.15;

type FavoriteChartProps = { weeks: PeriodCount[] };

/** A bar chart of the favorites added in each of `weeks`, labelled with their Mondays. */
export default function FavoriteChart({ weeks }: FavoriteChartProps): ReactNode {
    const { t } = useTranslation("stats");
    const { colors } = useTheme();
    const formatAxisDate = useFormatAxisDate();
    const counts = weeks.map(({ count }) => count);

    return (
        <ChartCard title={t("favoritesPerWeek")} emptyMessage={t("noFavorites")} counts={weeks}>
            {(width) => (
                <>
                    <BarChart
                        disablePress
                        disableScroll
                        hideRules
                        hideYAxisText
                        animationDuration={0}
                        data={counts.map((value) => ({
                            value,
                            topLabelComponent: () => <AxisLabel className="mb-0.5">{value}</AxisLabel>,
                        }))}
                        width={width - BAR_SPACING}
                        height={CHART_HEIGHT}
                        barWidth={width / weeks.length - BAR_SPACING}
                        spacing={BAR_SPACING}
                        initialSpacing={0}
                        endSpacing={0}
                        maxValue={Math.max(1, ...counts) * HEADROOM_FACTOR}
                        noOfSections={1}
                        frontColor={colors.star}
                        barBorderTopLeftRadius={6}
                        barBorderTopRightRadius={6}
                        xAxisColor={colors.border}
                        xAxisLabelsHeight={0}
                        yAxisThickness={0}
                        yAxisLabelWidth={BAR_SPACING / 2}
                    />
                    <View className="flex-row">
                        {weeks.map(({ start }) => (
                            <AxisLabel key={start.getTime()} className="flex-1 text-center">
                                {formatAxisDate(start)}
                            </AxisLabel>
                        ))}
                    </View>
                </>
            )}
        </ChartCard>
    );
}
