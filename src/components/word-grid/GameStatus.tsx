import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import NumberTile from "@/components/ui/NumberTile";
import { formatDuration } from "@/utils/duration";

type GameStatusProps = { elapsedSec: number; score: number; isCompact: boolean; action?: ReactNode };

/** The timer and the live score, followed by `action`. */
export default function GameStatus({ elapsedSec, score, isCompact, action }: GameStatusProps): ReactNode {
    const { t } = useTranslation("games");
    const metrics = [
        { icon: "time-outline", label: t("grid.time"), value: formatDuration(elapsedSec) },
        { icon: "trophy-outline", label: t("grid.score"), value: String(score) },
    ] as const;

    return (
        <View className={`flex-row ${isCompact ? "gap-2" : "gap-3"}`}>
            {metrics.map(({ icon, label, value }) =>
                isCompact ? (
                    <View
                        key={icon}
                        accessible
                        aria-label={`${label}: ${value}`}
                        className="flex-1 flex-row flex-wrap content-center items-center justify-center gap-x-1.5 rounded-card bg-card"
                    >
                        <Icon name={icon} size={18} />
                        <AppText variant="button" maxFontSizeMultiplier={1.2} style={{ fontVariant: ["tabular-nums"] }}>
                            {value}
                        </AppText>
                    </View>
                ) : (
                    <NumberTile key={icon} label={label} value={value} />
                ),
            )}
            {action}
        </View>
    );
}
