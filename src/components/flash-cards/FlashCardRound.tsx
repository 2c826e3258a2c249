import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import IconButton from "@/components/controls/IconButton";
import CardReview from "@/components/flash-cards/CardReview";
import { formatFront } from "@/components/flash-cards/format-front";
import RoundSummary from "@/components/flash-cards/RoundSummary";
import RunProgress from "@/components/learn/RunProgress";
import Screen from "@/components/ui/Screen";
import { useCardRatings } from "@/hooks/learn/use-card-ratings";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useLeaveConfirmation } from "@/hooks/use-leave-confirmation";
import type { Deck, FlashCard } from "@/models/flash-card";

type FlashCardRoundProps = { cards: FlashCard[]; source: Deck["source"] };

/** Shows `cards` one at a time and then their summary, from which the last rating can still be undone. */
export default function FlashCardRound({ cards, source }: FlashCardRoundProps): ReactNode {
    const { t } = useTranslation("learn");
    const { ratings, failureCount, rateCard, undoRating } = useCardRatings(cards, source);
    const cardIndex = ratings.length;
    const isFinished = cardIndex === cards.length;
    const progress = { position: cardIndex + 1, totalCount: cards.length };
    useLeaveConfirmation(!isFinished, "leaveRun");
    useAnnouncement(
        isFinished ? undefined : t("flashCards.announcement", { ...progress, front: formatFront(cards[cardIndex]) }),
    );

    const undoButton = (
        <IconButton
            icon="arrow-undo-outline"
            label={t("flashCards.undo")}
            isDisabled={cardIndex === 0}
            onPress={undoRating}
        />
    );

    if (isFinished) {
        return (
            <Screen kind="modal" title={t("result.title")} actions={undoButton}>
                <RoundSummary
                    knownCards={cards.filter((_, index) => ratings[index].isKnown)}
                    unknownCards={cards.filter((_, index) => !ratings[index].isKnown)}
                />
            </Screen>
        );
    }

    return (
        <Screen kind="modal" title={t("position", progress)} actions={undoButton}>
            <RunProgress completedCount={cardIndex} totalCount={cards.length} />
            {/* `failureCount` in the key brings back a card that was swiped away but not saved. */}
            <CardReview key={`${cardIndex} ${failureCount}`} card={cards[cardIndex]} onRate={rateCard} />
        </Screen>
    );
}
