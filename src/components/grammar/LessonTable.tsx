import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import AppText from "@/components/ui/AppText";
import { useTheme } from "@/context/theme-context";

const CELL_PADDING = 8;

/** Fits a word of about twelve letters. */
const MIN_TEXT_WIDTH_EM = 6.3;

type LessonTableProps = { header: ReactNode[]; rows: ReactNode[][] };

/** A table of equal columns that fills the width, and scrolls sideways only when large text needs more. */
export default function LessonTable({ header, rows }: LessonTableProps): ReactNode {
    const { typography } = useTheme();
    const { fontScale } = useWindowDimensions();
    const minColumnWidth = typography.detail.fontSize * fontScale * MIN_TEXT_WIDTH_EM + 2 * CELL_PADDING;

    return (
        <View className="overflow-hidden rounded-card border border-border">
            <ScrollView
                horizontal
                persistentScrollbar
                contentContainerStyle={{ flexGrow: 1, width: header.length * minColumnWidth }}
            >
                <View role="table" className="flex-1">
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
            </ScrollView>
        </View>
    );
}
