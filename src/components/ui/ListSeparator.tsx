import type { ReactNode } from "react";
import { View } from "react-native";

export const SEPARATOR_HEIGHT = 1;

/** The inset hairline between two rows. */
export default function ListSeparator(): ReactNode {
    return <View className="mx-4 bg-border" style={{ height: SEPARATOR_HEIGHT }} />;
}
