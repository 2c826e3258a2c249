import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import IconButton from "@/components/controls/IconButton";
import AppText from "@/components/ui/AppText";
import AttemptFeedback from "@/components/word-grid/AttemptFeedback";
import type { Attempt, GameAction } from "@/domain/word-grid/game-state";

type SelectionBarProps = {
    text: string;
    isDragging: boolean;
    lastAttempt: Attempt | null;
    onAction: (action: GameAction) => void;
};

/** The selected letters, or the outcome of the last attempt. Its height is fixed, so the board never moves. */
export default function SelectionBar({ text, isDragging, lastAttempt, onAction }: SelectionBarProps): ReactNode {
    const { t } = useTranslation("games");
    const hasButtons = text !== "" && !isDragging;

    return (
        <View className="mt-1 h-14 flex-row items-center">
            {hasButtons && (
                <IconButton icon="close" label={t("grid.clearWord")} onPress={() => onAction({ type: "clear" })} />
            )}
            <View aria-live="polite" testID="selection" className="flex-1 items-center">
                {text !== "" && (
                    <AppText
                        variant="headwordMedium"
                        color="accent"
                        numberOfLines={1}
                        ellipsizeMode="head"
                        maxFontSizeMultiplier={1.2}
                        className="tracking-[2px]"
                    >
                        {text.toUpperCase()}
                    </AppText>
                )}
                {lastAttempt !== null && <AttemptFeedback attempt={lastAttempt} />}
                {text === "" && lastAttempt === null && (
                    <AppText variant="chip" color="muted" maxFontSizeMultiplier={1.1} className="text-center">
                        {t("grid.prompt")}
                    </AppText>
                )}
            </View>
            {hasButtons && (
                <IconButton
                    icon="checkmark"
                    color="accent"
                    label={t("grid.submitWord")}
                    onPress={() => onAction({ type: "submit" })}
                    className="bg-accent-soft"
                />
            )}
        </View>
    );
}
