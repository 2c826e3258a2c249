import type { ReactNode } from "react";
import { View } from "react-native";

import Skeleton from "@/components/skeletons/Skeleton";

type CardsSkeletonProps = { rows: { height: number; columnCount?: number }[] };

/** Stands in for a screen of cards; `rows` gives their layout. */
export default function CardsSkeleton({ rows }: CardsSkeletonProps): ReactNode {
    return (
        <Skeleton>
            <View className="gap-3 p-4">
                {rows.map(({ height, columnCount = 1 }, rowIndex) => (
                    <View key={rowIndex} className="flex-row gap-3" style={{ height }}>
                        {Array.from({ length: columnCount }, (_, columnIndex) => (
                            <View key={columnIndex} className="flex-1 rounded-card bg-card" />
                        ))}
                    </View>
                ))}
            </View>
        </Skeleton>
    );
}
