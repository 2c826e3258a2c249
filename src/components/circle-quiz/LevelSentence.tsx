import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatSpokenSentence } from "@/components/circle-quiz/format-spoken-sentence";
import AppText from "@/components/ui/AppText";
import type { CircleLevel } from "@/models/circle-level";

const BLANK = "_____";

type LevelSentenceProps = { level: CircleLevel; isWordShown: boolean };

/** A level's sentence, with its word or a blank, over the Slovak translation. */
export default function LevelSentence({ level, isWordShown }: LevelSentenceProps): ReactNode {
    const { t } = useTranslation("games");
    const { textBefore, word, textAfter, translation } = level;

    return (
        <View className="gap-1">
            <AppText
                variant="title"
                aria-label={isWordShown ? undefined : formatSpokenSentence(level, t)}
                className="text-center"
            >
                {textBefore}
                <AppText variant="title" color="accent">
                    {isWordShown ? word : BLANK}
                </AppText>
                {textAfter}
            </AppText>
            <AppText variant="detail" color="muted" className="text-center">
                {translation}
            </AppText>
        </View>
    );
}
