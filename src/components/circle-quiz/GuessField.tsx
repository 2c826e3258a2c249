import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import Button from "@/components/controls/Button";
import TextField from "@/components/controls/TextField";
import type { CircleRun } from "@/hooks/games/use-circle-run";

const MAX_GUESS_LENGTH = 30;

type GuessFieldProps = { run: CircleRun; letterCount: number };

/** The input for guesses. It keeps the keyboard open after an incorrect one. */
export default function GuessField({ run, letterCount }: GuessFieldProps): ReactNode {
    const { t } = useTranslation("games");
    const error = run.incorrectGuess === null ? undefined : t("circle.incorrectGuess", { guess: run.incorrectGuess });

    function handleSubmit(): void {
        // TextField announces `error` only when it changes.
        if (error !== undefined && run.guess.trim() === run.incorrectGuess) {
            AccessibilityInfo.announceForAccessibility(error);
        }
        run.submitGuess();
    }

    return (
        <TextField
            label={t("circle.guessLabel", { count: letterCount })}
            error={error}
            value={run.guess}
            onChangeText={run.setGuess}
            onSubmitEditing={handleSubmit}
            autoFocus
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="go"
            submitBehavior="submit"
            maxLength={MAX_GUESS_LENGTH}
            accessory={<Button label={t("circle.check")} isDisabled={run.guess.trim() === ""} onPress={handleSubmit} />}
        />
    );
}
