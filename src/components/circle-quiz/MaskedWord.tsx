import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from "react-native-reanimated";

import WordCover from "@/components/circle-quiz/WordCover";
import AppText from "@/components/ui/AppText";
import { getRevealRadius, listVisibleLetters } from "@/domain/circle-quiz/reveal";
import { useAnnouncement } from "@/hooks/use-announcement";

const GROWTH_DURATION_MS = 400;
const MAX_LETTER_WIDTH_EM = 1.1;
const MAX_FONT_SIZE_TO_HEIGHT = 0.55;
const MASK_STYLE = {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
} as const;

type MaskedWordProps = { word: string; step: number; countdownSec: number | null };

/** `word` behind a cover, visible only inside a centered circle that grows with `step`. */
export default function MaskedWord({ word, step, countdownSec }: MaskedWordProps): ReactNode {
    const { t } = useTranslation("games");
    const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
    const targetRadius = getRevealRadius(step, { width, height });
    const radius = useDerivedValue(() => withTiming(targetRadius, { duration: GROWTH_DURATION_MS }));
    const circleStyle = useAnimatedStyle(() => ({
        width: 2 * radius.get(),
        height: 2 * radius.get(),
        borderRadius: radius.get(),
    }));
    const fontSize = Math.min(width / (word.length * MAX_LETTER_WIDTH_EM), height * MAX_FONT_SIZE_TO_HEIGHT);
    const letters = listVisibleLetters(word, step);
    const label = t("circle.hiddenWord", { letters: letters.map((letter) => letter ?? t("circle.blank")).join(", ") });
    // A live region would also speak on each tick of the countdown inside it.
    useAnnouncement(letters.some((letter) => letter !== null) ? label : undefined);

    return (
        <View
            accessible
            role="img"
            aria-label={label}
            onLayout={(event) => setSize(event.nativeEvent.layout)}
            className="flex-1 items-center justify-center overflow-hidden rounded-dialog bg-accent"
        >
            <WordCover letterCount={word.length} width={width} height={height} countdownSec={countdownSec} />
            {fontSize > 0 && (
                <Animated.View aria-hidden testID="circle-mask" style={[MASK_STYLE, circleStyle]}>
                    <View className="flex-row items-center bg-card" style={{ width, height }}>
                        {Array.from(word, (letter, index) => (
                            <AppText
                                key={index}
                                variant="headwordLarge"
                                allowFontScaling={false}
                                className="flex-1 text-center"
                                style={{ fontSize, lineHeight: fontSize * 1.4 }}
                            >
                                {letter.toUpperCase()}
                            </AppText>
                        ))}
                    </View>
                </Animated.View>
            )}
        </View>
    );
}
