import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import { useFormatDay } from "@/hooks/use-format-day";
import type { GameScore } from "@/models/word-grid";
import { formatDuration } from "@/utils/duration";

type BestScoreRowProps = { rank: number; gameScore: GameScore; isHighlighted: boolean };

/** One of the best scores: its rank, points, duration and day. */
export default function BestScoreRow({ rank, gameScore, isHighlighted }: BestScoreRowProps): ReactNode {
    const { t } = useTranslation("games");
    const formatDay = useFormatDay();
    const duration = formatDuration(gameScore.durationSec);
    const day = formatDay(new Date(gameScore.playedAt));

    return (
        <View
            accessible
            aria-label={t("grid.scoreRow", { rank, score: gameScore.score, duration, day })}
            className={`min-h-12 flex-row items-center gap-3 px-4 py-2 ${isHighlighted ? "bg-accent-soft" : "bg-card"}`}
        >
            <View className="min-w-6 items-center">
                {rank === 1 ? (
                    <Icon name="trophy" color="star" />
                ) : (
                    <AppText variant="chip" color="muted">
                        {rank}
                    </AppText>
                )}
            </View>
            <AppText variant="bodyStrong">{gameScore.score}</AppText>
            <AppText variant="caption" color={isHighlighted ? "foreground" : "muted"} className="flex-1 text-right">
                {`${isHighlighted ? t("grid.thisGame") : day} · ${duration}`}
            </AppText>
        </View>
    );
}
