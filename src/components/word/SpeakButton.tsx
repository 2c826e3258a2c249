import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import IconButton from "@/components/controls/IconButton";
import { useServices } from "@/context/runtime-context";
import { useShowToast } from "@/context/toast-context";
import type { WordKey } from "@/models/word";

type SpeakButtonProps = { word: WordKey };

/** Speaks a word in the device's voice for its language, or says that none is installed. */
export default function SpeakButton({ word: { headword, lang } }: SpeakButtonProps): ReactNode {
    const { t } = useTranslation("word");
    const { speech } = useServices();
    const showToast = useShowToast();

    function handleFailure(): void {
        showToast({ message: t("speech.failed") });
    }

    function handleResult(result: "started" | "noVoice"): void {
        if (result === "noVoice") {
            showToast({
                message: t(`speech.noVoice.${lang}`),
                action: { label: t("speech.install"), onPress: () => speech.openVoiceSettings().catch(handleFailure) },
            });
        }
    }

    return (
        <IconButton
            icon="volume-high"
            color="accent"
            label={t("speech.label", { headword })}
            onPress={() => speech.speak(headword, lang).then(handleResult, handleFailure)}
            className="bg-accent-soft"
        />
    );
}
