import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import IconButton from "@/components/controls/IconButton";
import SelectionContent from "@/components/word-grid/SelectionContent";
import WordInput from "@/components/word-grid/WordInput";
import type { GameAction, GameState } from "@/domain/word-grid/game-state";
import { spellPath } from "@/domain/word-grid/selection";
import type { Board } from "@/models/word-grid";

type SelectionBarProps = { board: Board; state: GameState; onAction: (action: GameAction) => void };

/** The word that is being selected or typed, between its buttons. The height is fixed, so the board never moves. */
export default function SelectionBar({ board, state, onAction }: SelectionBarProps): ReactNode {
    const { t } = useTranslation("games");
    const { path, typedText, isDragging, lastAttempt } = state;
    const canSubmit = typedText !== null || (path.length > 0 && !isDragging);

    function handleInput(text: string): void {
        onAction({ type: "input", text });
    }

    function handleSubmit(): void {
        onAction({ type: "submit" });
    }

    return (
        <View className="h-16 flex-row items-center gap-2">
            <View className="w-12">
                {canSubmit && (
                    <IconButton
                        icon="backspace-outline"
                        label={t("grid.clearWord")}
                        onPress={() => onAction({ type: "clear" })}
                    />
                )}
            </View>
            <View testID="selection" className="flex-1 items-center">
                {typedText === null ? (
                    <SelectionContent text={spellPath(board, path)} lastAttempt={lastAttempt} />
                ) : (
                    <WordInput value={typedText} onChange={handleInput} onSubmit={handleSubmit} />
                )}
            </View>
            {canSubmit ? (
                <IconButton
                    icon="checkmark"
                    color="accent"
                    label={t("grid.submitWord")}
                    onPress={handleSubmit}
                    className="bg-accent-soft"
                />
            ) : (
                <IconButton
                    icon="create-outline"
                    label={t("grid.typeWord")}
                    isDisabled={isDragging}
                    onPress={() => handleInput("")}
                />
            )}
        </View>
    );
}
