import { type ReactNode, useState } from "react";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import SectionLabel from "@/components/ui/SectionLabel";
import { useFormatDay } from "@/hooks/use-format-day";
import type { PeriodCount } from "@/storage/stats/stats-storage";

type ChartCardProps = {
    title: string;
    /** Replaces the chart when every count is zero. */
    emptyMessage: string;
    counts: PeriodCount[];
    children: (width: number) => ReactNode;
};

/** A titled card that measures the width for its chart. Screen readers get the nonzero `counts` instead. */
export default function ChartCard({ title, emptyMessage, counts, children }: ChartCardProps): ReactNode {
    const formatDay = useFormatDay();
    const [width, setWidth] = useState(0);
    const descriptions = counts
        .filter(({ count }) => count > 0)
        .map(({ start, count }) => `${formatDay(start)}: ${count}`);

    return (
        <Card className="gap-2">
            <SectionLabel>{title}</SectionLabel>
            {descriptions.length === 0 ? (
                <AppText variant="detail" color="muted">
                    {emptyMessage}
                </AppText>
            ) : (
                <View
                    accessible
                    role="img"
                    aria-label={[title, ...descriptions].join("; ")}
                    onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
                    className="min-h-36"
                >
                    {width > 0 && <View aria-hidden>{children(width)}</View>}
                </View>
            )}
        </Card>
    );
}
