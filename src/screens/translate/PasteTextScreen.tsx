import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/controls/Button";
import TextField from "@/components/controls/TextField";
import FormScrollView from "@/components/ui/FormScrollView";
import Screen from "@/components/ui/Screen";
import { usePasteForm } from "@/hooks/translate/use-paste-form";

/** Takes pasted or typed text for the File Translator. */
export default function PasteTextScreen(): ReactNode {
    const { t } = useTranslation(["fileTranslator", "common"]);
    const { text, error, changeText, pasteClipboard, submitText } = usePasteForm();

    return (
        <Screen title={t("sources.paste.label")}>
            <FormScrollView>
                <TextField
                    multiline
                    label={t("paste.field")}
                    placeholder={t("paste.placeholder")}
                    value={text}
                    error={error && t(`paste.errors.${error}`)}
                    autoCorrect={false}
                    onChangeText={changeText}
                    className="h-44"
                />
                <Button label={t("paste.submit")} onPress={() => submitText(text)} />
                <Button
                    variant="secondary"
                    icon={text === "" ? "clipboard-outline" : "backspace-outline"}
                    label={t(text === "" ? "paste.readClipboard" : "common:actions.clearText")}
                    onPress={text === "" ? pasteClipboard : () => changeText("")}
                    className="-mt-2.5"
                />
            </FormScrollView>
        </Screen>
    );
}
