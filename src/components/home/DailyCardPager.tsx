import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import WordOfDayCard from "@/components/home/WordOfDayCard";
import DailyQuoteCard from "@/components/quotes/DailyQuoteCard";
import Card from "@/components/ui/Card";
import { useWordOfDay } from "@/hooks/dictionary/use-word-of-day";
import { useSetting } from "@/hooks/use-settings";
import { GUTTER } from "@/styles/layout";

const CARD_GAP = 10;
const NEXT_CARD_VISIBLE_WIDTH = 40;

/** The word of the day and the quote of the day, side by side in one pager. */
export default function DailyCardPager(): ReactNode {
    const { width } = useWindowDimensions();
    const { data: word, isPending } = useWordOfDay();
    const hasWordCard = useSetting("wodHome") && (isPending || Boolean(word));
    const cardWidth = width - GUTTER - (hasWordCard ? CARD_GAP + NEXT_CARD_VISIBLE_WIDTH : GUTTER);

    return (
        <View className="pb-1">
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
                snapToInterval={cardWidth + CARD_GAP}
                decelerationRate="fast"
                contentContainerStyle={{ gap: CARD_GAP, paddingHorizontal: GUTTER }}
            >
                {hasWordCard && (
                    <View style={{ width: cardWidth }}>
                        {word ? <WordOfDayCard word={word} /> : <Card className="min-h-[104px] grow" />}
                    </View>
                )}
                <View style={{ width: cardWidth }}>
                    <DailyQuoteCard />
                </View>
            </ScrollView>
        </View>
    );
}
