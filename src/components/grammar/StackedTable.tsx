import type { ReactNode } from "react";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";

type StackedTableProps = { header: ReactNode[]; rows: ReactNode[][] };

/** A table in one column: each cell stands under the name of its column. */
export default function StackedTable({ header, rows }: StackedTableProps): ReactNode {
    return (
        <View role="table" className="rounded-card border border-border">
            {rows.map((cells, rowIndex) => (
                <View
                    key={rowIndex}
                    accessible
                    role="row"
                    className={`gap-1.5 p-3.5 ${rowIndex === 0 ? "" : "border-t border-border"}`}
                >
                    {cells.map((cell, columnIndex) => (
                        <View key={columnIndex} role="cell">
                            <AppText variant="caption" color="muted">
                                {header[columnIndex]}
                            </AppText>
                            <AppText variant="detail">{cell}</AppText>
                        </View>
                    ))}
                </View>
            ))}
        </View>
    );
}
