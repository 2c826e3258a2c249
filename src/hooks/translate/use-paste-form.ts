import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { useServices } from "@/context/runtime-context";
import { useShowToast } from "@/context/toast-context";
import { type PastedTextError, validatePastedText } from "@/domain/documents/document-reading";
import { useLeaveConfirmation } from "@/hooks/use-leave-confirmation";
import { useRootNavigation } from "@/navigation/use-root-navigation";

/** Android lays out a text field's whole content at once, so a longer clip bypasses the field. */
const MAX_EDITABLE_CLIP_LENGTH = 20_000;

type PasteForm = {
    text: string;
    error: PastedTextError | undefined;
    changeText: (text: string) => void;
    pasteClipboard: () => Promise<void>;
    submitText: (text: string) => void;
};

/** Holds the text to gloss, and opens the File Translator with it once it is valid. */
export function usePasteForm(): PasteForm {
    const { t } = useTranslation("fileTranslator");
    const { clipboard } = useServices();
    const navigation = useRootNavigation();
    const showToast = useShowToast();
    const [text, setText] = useState("");
    const [isSubmitted, setIsSubmitted] = useState(false);
    const [error, setError] = useState<PastedTextError>();
    useLeaveConfirmation(text.trim() !== "" && !isSubmitted, "discardChanges");

    function changeText(newText: string): void {
        setText(newText);
        setIsSubmitted(false);
        setError(undefined);
    }

    function submitText(submittedText: string): void {
        const validationError = validatePastedText(submittedText);
        setError(validationError);
        if (validationError === undefined) {
            setIsSubmitted(true);
            Keyboard.dismiss();
            navigation.navigate("FileTranslator", { text: submittedText, title: t("paste.documentTitle") });
        }
    }

    async function pasteClipboard(): Promise<void> {
        const clipText = await clipboard.readText().catch(() => null);
        if (clipText === null) {
            showToast({ message: t("paste.emptyClipboard") });
        } else if (clipText.length > MAX_EDITABLE_CLIP_LENGTH) {
            submitText(clipText);
        } else {
            changeText(clipText);
        }
    }

    return { text, error, changeText, pasteClipboard, submitText };
}
