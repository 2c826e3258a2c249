import type { ReactNode } from "react";
import { View } from "react-native";

import Skeleton from "@/components/skeletons/Skeleton";

const HEADWORD_WIDTHS = [96, 72, 120, 84, 108, 64, 132, 88];

/** Stands in for a list of word rows. */
export default function WordListSkeleton(): ReactNode {
    return (
        <Skeleton>
            {HEADWORD_WIDTHS.map((width) => (
                <View key={width} className="mx-4 h-16 justify-center gap-2.5 border-b border-border">
                    <View className="h-4 rounded bg-border" style={{ width }} />
                    <View className="h-3 rounded bg-card" style={{ width: width * 2 }} />
                </View>
            ))}
        </Skeleton>
    );
}
