import type { ReactNode } from "react";
import { View } from "react-native";

type ProgressBarProps = { value: number; max: number; label: string };

/** A thin bar filled to `value` of `max`. `label` is read by screen readers. */
export default function ProgressBar({ value, max, label }: ProgressBarProps): ReactNode {
    const percent = max === 0 ? 0 : Math.round((value * 100) / max);

    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            className="h-1.5 overflow-hidden rounded-full bg-border"
        >
            <View className="h-full rounded-full bg-accent" style={{ width: `${percent}%` }} />
        </View>
    );
}
