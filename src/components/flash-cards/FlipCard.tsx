import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import CardBack from "@/components/flash-cards/CardBack";
import CardFace from "@/components/flash-cards/CardFace";
import { formatFront } from "@/components/flash-cards/format-front";
import PromptWord from "@/components/learn/PromptWord";
import AppText from "@/components/ui/AppText";
import PartOfSpeechLabel from "@/components/word/PartOfSpeechLabel";
import type { FlashCard } from "@/models/flash-card";

const RATINGS = ["known", "unknown"] as const;

type FlipCardProps = { card: FlashCard; isFlipped: boolean; onFlip: () => void; onRate: (isKnown: boolean) => void };

/** A card that a tap turns over. Screen readers get the two swipes as actions. */
export default function FlipCard({ card, isFlipped, onFlip, onRate }: FlipCardProps): ReactNode {
    const { t } = useTranslation("learn");
    const [mainEntry] = card.entries;
    const isReversed = card.frontLang !== card.lang;
    const frontText = formatFront(card);
    const backTexts = [card.headword, ...card.entries.map((entry) => entry.meanings.join(", ")), card.example?.text];

    return (
        <Pressable
            testID="flash-card"
            role="button"
            aria-label={isFlipped ? backTexts.filter(Boolean).join("; ") : frontText}
            aria-live="polite"
            accessibilityHint={t("flashCards.flipHint")}
            accessibilityActions={RATINGS.map((name) => ({ name, label: t(`flashCards.${name}`) }))}
            onAccessibilityAction={({ nativeEvent }) => onRate(nativeEvent.actionName === "known")}
            onPress={() => onFlip()}
            className="active:opacity-80"
        >
            <CardFace side="back" isVisible={isFlipped}>
                <CardBack card={card} />
            </CardFace>
            <CardFace side="front" isVisible={!isFlipped}>
                <PartOfSpeechLabel pos={mainEntry.pos} />
                <PromptWord text={frontText} ipa={isReversed ? null : card.ipa} />
                <AppText variant="caption" color="muted" className="mt-3">
                    {t("flashCards.flipHint")}
                </AppText>
            </CardFace>
        </Pressable>
    );
}
