import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { LineChart } from "react-native-gifted-charts";

import AxisLabel, { AXIS_FONT_SIZE } from "@/components/stats/AxisLabel";
import ChartCard from "@/components/stats/ChartCard";
import { useTheme } from "@/context/theme-context";
import { getAxisMaximum } from "@/domain/stats/axis";
import { useFormatAxisDate } from "@/hooks/use-format-axis-date";
import type { PeriodCount } from "@/storage/stats/stats-storage";

const CHART_HEIGHT = 120;
const SECTION_COUNT = 2;
const Y_AXIS_WIDTH = 34;
const EDGE_SPACING = 2;
const AREA_OPACITY = 0.14;

type LookupChartProps = { days: PeriodCount[] };

/** A line chart of the lookups on each of `days`, the last of which is today. */
export default function LookupChart({ days }: LookupChartProps): ReactNode {
    const { t } = useTranslation(["stats", "common"]);
    const { colors, typography } = useTheme();
    const { fontScale } = useWindowDimensions();
    const formatAxisDate = useFormatAxisDate();
    const counts = days.map(({ count }) => count);

    return (
        <ChartCard title={t("lookupsPerDay")} emptyMessage={t("noLookups")} counts={days}>
            {(width) => (
                <>
                    <LineChart
                        areaChart
                        disableScroll
                        hideDataPoints
                        // Otherwise the chart runs four seconds of invisible animations on the JavaScript thread.
                        animationDuration={0}
                        data={counts.map((value) => ({ value }))}
                        width={width - Y_AXIS_WIDTH}
                        height={CHART_HEIGHT}
                        spacing={(width - Y_AXIS_WIDTH - 2 * EDGE_SPACING) / (days.length - 1)}
                        initialSpacing={EDGE_SPACING}
                        endSpacing={0}
                        maxValue={getAxisMaximum(Math.max(...counts), SECTION_COUNT)}
                        noOfSections={SECTION_COUNT}
                        showFractionalValues={false}
                        color={colors.accent}
                        startFillColor={colors.accent}
                        endFillColor={colors.accent}
                        startOpacity={AREA_OPACITY}
                        endOpacity={AREA_OPACITY}
                        rulesType="solid"
                        rulesColor={colors.border}
                        xAxisColor={colors.border}
                        xAxisLabelsHeight={0}
                        yAxisThickness={0}
                        yAxisLabelWidth={Y_AXIS_WIDTH}
                        yAxisTextStyle={{
                            color: colors.muted,
                            fontFamily: typography.caption.fontFamily,
                            fontSize: AXIS_FONT_SIZE / fontScale,
                        }}
                    />
                    {/* The library's own date labels are as narrow as the gap between two days. */}
                    <View className="flex-row justify-between" style={{ marginLeft: Y_AXIS_WIDTH }}>
                        <AxisLabel>{formatAxisDate(days[0].start)}</AxisLabel>
                        <AxisLabel>{formatAxisDate(days[Math.floor(days.length / 2)].start)}</AxisLabel>
                        <AxisLabel>{t("common:days.today")}</AxisLabel>
                    </View>
                </>
            )}
        </ChartCard>
    );
}
