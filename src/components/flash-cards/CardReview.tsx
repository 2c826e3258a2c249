import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import Button from "@/components/controls/Button";
import ButtonPair from "@/components/controls/ButtonPair";
import TextButton from "@/components/controls/TextButton";
import FlipCard from "@/components/flash-cards/FlipCard";
import SwipeableCard from "@/components/flash-cards/SwipeableCard";
import AppText from "@/components/ui/AppText";
import ScreenFooter from "@/components/ui/ScreenFooter";
import SpeakButton from "@/components/word/SpeakButton";
import { useOpenWord } from "@/hooks/dictionary/use-open-word";
import type { FlashCard } from "@/models/flash-card";

type CardReviewProps = { card: FlashCard; onRate: (isKnown: boolean) => void };

/** One card of a round. The rating buttons appear once its back has been seen. */
export default function CardReview({ card, onRate }: CardReviewProps): ReactNode {
    const { t } = useTranslation("learn");
    const openWord = useOpenWord();
    const [flipCount, setFlipCount] = useState(0);
    const isRevealed = flipCount > 0;

    function handleFlip(): void {
        setFlipCount(flipCount + 1);
    }

    return (
        <>
            <ScrollView contentContainerClassName="grow justify-center gap-3 p-4">
                <SwipeableCard onSwipe={onRate}>
                    <FlipCard card={card} isFlipped={flipCount % 2 === 1} onFlip={handleFlip} onRate={onRate} />
                </SwipeableCard>
                <View className="min-h-12 flex-row items-center justify-center gap-4">
                    {(isRevealed || card.frontLang === card.lang) && <SpeakButton word={card} />}
                    {isRevealed && <TextButton label={t("openEntry")} onPress={() => openWord(card)} />}
                </View>
                <AppText variant="caption" color="muted" className="text-center">
                    {t("flashCards.swipeHint")}
                </AppText>
            </ScrollView>
            <ScreenFooter>
                {isRevealed ? (
                    <ButtonPair
                        secondary={{ label: t("flashCards.unknown"), onPress: () => onRate(false) }}
                        primary={{ label: t("flashCards.known"), onPress: () => onRate(true) }}
                    />
                ) : (
                    <Button label={t("flashCards.showAnswer")} onPress={handleFlip} />
                )}
            </ScreenFooter>
        </>
    );
}
