import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import ThemedTextInput from "@/components/controls/ThemedTextInput";

const MAX_WORD_LENGTH = 24;

type WordInputProps = { value: string; onChange: (text: string) => void; onSubmit: () => void };

/** The field for typing a word instead of selecting its letters. */
export default function WordInput({ value, onChange, onSubmit }: WordInputProps): ReactNode {
    const { t } = useTranslation("games");

    return (
        <ThemedTextInput
            aria-label={t("grid.wordLabel")}
            placeholder={t("grid.wordLabel")}
            value={value}
            onChangeText={onChange}
            onSubmitEditing={() => onSubmit()}
            autoFocus
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
            maxLength={MAX_WORD_LENGTH}
            maxFontSizeMultiplier={1.2}
            className="h-12 self-stretch rounded-card border border-accent bg-card px-3.5 py-0"
        />
    );
}
