import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

/** A flat, padded surface. */
export default function Card({ className = "", ...props }: ViewProps): ReactNode {
    return <View className={`rounded-card bg-card p-3.5 ${className}`} {...props} />;
}
