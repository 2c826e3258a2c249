import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import IconBadge from "@/components/ui/IconBadge";
import RowGroup from "@/components/ui/RowGroup";
import Section from "@/components/ui/Section";
import BestScoreRow from "@/components/word-grid/BestScoreRow";
import type { GameScore } from "@/models/word-grid";

type BestScoreListProps = { gridSize: number; scores?: GameScore[]; highlightedPlayedAt?: string };

/** The best `scores` of one board size, highest first. */
export default function BestScoreList({ gridSize, scores = [], highlightedPlayedAt }: BestScoreListProps): ReactNode {
    const { t } = useTranslation("games");

    return (
        <Section title={t("grid.bestScores", { gridSize })}>
            {scores.length === 0 ? (
                <Card className="flex-row items-center gap-3">
                    <IconBadge icon="trophy" color="star" />
                    <AppText variant="detail" color="muted" className="flex-1">
                        {t("grid.noScores")}
                    </AppText>
                </Card>
            ) : (
                <RowGroup>
                    {scores.map((gameScore, index) => (
                        <BestScoreRow
                            key={gameScore.playedAt}
                            rank={index + 1}
                            gameScore={gameScore}
                            isHighlighted={gameScore.playedAt === highlightedPlayedAt}
                        />
                    ))}
                </RowGroup>
            )}
        </Section>
    );
}
