import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";

type LineTranslationProps = { translation: string | undefined; isFetching: boolean; isError: boolean };

/** The online translation of a line, or the state of its request; nothing before the first request. */
export default function LineTranslation({ translation, isFetching, isError }: LineTranslationProps): ReactNode {
    const { t } = useTranslation(["fileTranslator", "common"]);

    if (translation !== undefined || isFetching) {
        return (
            <View className="mb-1.5 border-l-2 border-accent pl-2.5">
                <AppText variant="example" color={isFetching ? "muted" : "foreground"}>
                    {translation ?? t("online.translating")}
                </AppText>
            </View>
        );
    }
    return (
        isError && (
            <AppText role="alert" variant="detail" color="error" className="mb-1.5">
                {t("common:offline")}
            </AppText>
        )
    );
}
