import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import TextButton from "@/components/controls/TextButton";
import AppText from "@/components/ui/AppText";
import { useLineTranslation } from "@/hooks/translate/use-line-translation";
import type { Language } from "@/models/language";

type LineTranslationProps = { text: string; lang: Language };

/** The button that sends one line to the online service, and then its translation. */
export default function LineTranslation({ text, lang }: LineTranslationProps): ReactNode {
    const { t } = useTranslation(["fileTranslator", "common"]);
    const { data: translation, isFetching, isError, refetch } = useLineTranslation(text, lang);

    if (translation !== undefined) {
        return (
            <View aria-live="polite" className="mt-2.5 border-l-2 border-accent pl-2.5">
                <AppText variant="example">{translation}</AppText>
            </View>
        );
    }
    return (
        <View aria-live="polite" className="-mb-3.5 min-h-12 flex-row items-center justify-end gap-3">
            {isError && !isFetching && (
                <AppText role="alert" variant="detail" color="error" className="flex-1 py-2">
                    {t("common:offline")}
                </AppText>
            )}
            {isFetching ? (
                <AppText variant="chip" color="muted">
                    {t("online.translating")}
                </AppText>
            ) : (
                <TextButton label={t("online.translate")} onPress={() => refetch()} />
            )}
        </View>
    );
}
