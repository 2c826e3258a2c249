import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import StackedTable from "@/components/grammar/StackedTable";
import AppText from "@/components/ui/AppText";
import { useTheme } from "@/context/theme-context";
import { useContentWidth } from "@/hooks/use-content-width";

const CELL_PADDING = 8;

/** Fits a word of about twelve letters. */
const MIN_TEXT_WIDTH_EM = 6.5;

type LessonTableProps = { header: ReactNode[]; rows: ReactNode[][] };

/** A table of equal columns. When large text makes them too narrow, its rows are stacked instead. */
export default function LessonTable({ header, rows }: LessonTableProps): ReactNode {
    const { typography } = useTheme();
    const { fontScale } = useWindowDimensions();
    const textWidth = useContentWidth() / header.length - 2 * CELL_PADDING;

    if (textWidth < typography.detail.fontSize * fontScale * MIN_TEXT_WIDTH_EM) {
        return <StackedTable header={header} rows={rows} />;
    }

    return (
        <View role="table" className="overflow-hidden rounded-card border border-border">
            {[header, ...rows].map((cells, rowIndex) => (
                <View
                    key={rowIndex}
                    accessible
                    role="row"
                    className={`flex-row ${rowIndex === 0 ? "bg-card" : "border-t border-border"}`}
                >
                    {cells.map((cell, columnIndex) => (
                        <AppText
                            key={columnIndex}
                            role={rowIndex === 0 ? "columnheader" : "cell"}
                            variant={rowIndex === 0 ? "detailStrong" : "detail"}
                            color={rowIndex === 0 ? "muted" : "foreground"}
                            style={{ flex: 1, padding: CELL_PADDING }}
                        >
                            {cell}
                        </AppText>
                    ))}
                </View>
            ))}
        </View>
    );
}
