import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import NumberTile from "@/components/ui/NumberTile";
import { formatDuration } from "@/utils/duration";

/** In a lower window, full-size tiles would take their height from the board. */
const MIN_WINDOW_HEIGHT_FOR_TILES = 840;

type GameStatusProps = { elapsedSec: number; score: number };

/** The timer and the live score. */
export default function GameStatus({ elapsedSec, score }: GameStatusProps): ReactNode {
    const { t } = useTranslation("games");
    const isCompact = useWindowDimensions().height < MIN_WINDOW_HEIGHT_FOR_TILES;
    const metrics = [
        { icon: "time-outline", label: t("grid.time"), value: formatDuration(elapsedSec) },
        { icon: "trophy-outline", label: t("grid.score"), value: String(score) },
    ] as const;

    return (
        <View className="flex-row gap-3">
            {metrics.map(({ icon, label, value }) =>
                isCompact ? (
                    <View
                        key={icon}
                        accessible
                        aria-label={`${label}: ${value}`}
                        className="flex-1 flex-row items-center justify-center gap-2 rounded-card bg-card py-1.5"
                    >
                        <Icon name={icon} size={18} />
                        <AppText variant="button" style={{ fontVariant: ["tabular-nums"] }}>
                            {value}
                        </AppText>
                    </View>
                ) : (
                    <NumberTile key={icon} label={label} value={value} />
                ),
            )}
        </View>
    );
}
