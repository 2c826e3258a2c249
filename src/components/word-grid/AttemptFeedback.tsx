import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import { OUTCOME_STYLES } from "@/components/word-grid/board-style";
import type { Attempt } from "@/domain/word-grid/game-state";
import { scoreWord } from "@/domain/word-grid/scoring";
import { useAnnouncement } from "@/hooks/use-announcement";

type AttemptFeedbackProps = { attempt: Attempt };

/** A submitted word over its points, or over the reason why it earned none. */
export default function AttemptFeedback({ attempt: { text, outcome } }: AttemptFeedbackProps): ReactNode {
    const { t } = useTranslation("games");
    const { color, icon } = OUTCOME_STYLES[outcome];
    const message = t(`grid.outcomes.${outcome}`, { points: scoreWord(text) });
    useAnnouncement(`${text}: ${message}`);

    return (
        <>
            <AppText
                variant="button"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
                className="tracking-[2px]"
            >
                {text.toUpperCase()}
            </AppText>
            <View className="flex-row items-center gap-1">
                <Icon name={icon} color={color} size={16} />
                <AppText variant="chip" color={color} maxFontSizeMultiplier={1.1}>
                    {message}
                </AppText>
            </View>
        </>
    );
}
