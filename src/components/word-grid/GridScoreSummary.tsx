import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import ResultHeader from "@/components/learn/ResultHeader";
import IconBadge from "@/components/ui/IconBadge";
import NumberTile from "@/components/ui/NumberTile";
import BestScoreList from "@/components/word-grid/BestScoreList";
import { getTimeBonus, scoreGame, scoreWords } from "@/domain/word-grid/scoring";
import type { FinishedGame, GameScore } from "@/models/word-grid";
import { formatDuration } from "@/utils/duration";

const BADGE_SIZE = 72;

type GridScoreSummaryProps = { gridSize: number; game: FinishedGame; bestScores?: GameScore[] };

/** The score of `game`, its two parts, and its rank among the `bestScores` of its board size. */
export default function GridScoreSummary({ gridSize, game, bestScores }: GridScoreSummaryProps): ReactNode {
    const { t } = useTranslation("games", { keyPrefix: "grid.result" });
    const { foundTexts, durationSec, playedAt } = game;
    const score = scoreGame(foundTexts, durationSec);
    const isBest = bestScores?.[0].playedAt === playedAt;

    if (score === null) {
        return (
            <ResultHeader
                graphic={<IconBadge icon="search" size={BADGE_SIZE} />}
                title={t("unscored")}
                message={t("unscoredMessage")}
            />
        );
    }
    return (
        <>
            <ResultHeader
                graphic={
                    <IconBadge icon={isBest ? "trophy" : "flag"} color={isBest ? "star" : "accent"} size={BADGE_SIZE} />
                }
                title={t("points", { count: score })}
                message={
                    isBest ? t("newBest", { gridSize }) : t("best", { gridSize, score: bestScores?.[0].score ?? score })
                }
            />
            <View className="flex-row gap-3">
                <NumberTile value={String(scoreWords(foundTexts))} label={t("wordPoints")} />
                <NumberTile
                    value={`+${getTimeBonus(durationSec)}`}
                    label={t("timeBonus", { duration: formatDuration(durationSec) })}
                />
            </View>
            <BestScoreList gridSize={gridSize} scores={bestScores} highlightedPlayedAt={playedAt} />
        </>
    );
}
