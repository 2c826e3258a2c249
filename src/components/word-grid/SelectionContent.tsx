import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import AppText from "@/components/ui/AppText";
import AttemptFeedback from "@/components/word-grid/AttemptFeedback";
import type { Attempt } from "@/domain/word-grid/game-state";

type SelectionContentProps = { text: string; lastAttempt: Attempt | null };

/** The outcome of the last attempt, the selected letters, or a prompt while there is neither. */
export default function SelectionContent({ text, lastAttempt }: SelectionContentProps): ReactNode {
    const { t } = useTranslation("games");

    if (lastAttempt !== null) {
        return <AttemptFeedback attempt={lastAttempt} />;
    }
    if (text === "") {
        return (
            <AppText variant="chip" color="muted" maxFontSizeMultiplier={1.1} className="text-center">
                {t("grid.prompt")}
            </AppText>
        );
    }
    return (
        <AppText
            accessibilityLiveRegion="polite"
            variant="headwordMedium"
            color="accent"
            numberOfLines={1}
            ellipsizeMode="head"
            maxFontSizeMultiplier={1.2}
            className="tracking-[2px]"
        >
            {text.toUpperCase()}
        </AppText>
    );
}
