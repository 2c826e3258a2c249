import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";

/** A drawing of Android's text selection menu with Slovko in it, above a selected word. */
export default function SelectionMenuPreview(): ReactNode {
    const { t } = useTranslation(["fileTranslator", "common"]);

    return (
        <View aria-hidden className="items-center gap-2 bg-accent-soft p-4">
            <View className="flex-row flex-wrap justify-center gap-x-5 rounded-sheet border border-border bg-background px-5 py-2">
                <AppText variant="chip" color="muted">
                    {t("otherApps.preview.copy")}
                </AppText>
                <AppText variant="chip" color="muted">
                    {t("common:actions.share")}
                </AppText>
                <AppText variant="chip" color="accent">
                    {t("common:appName")}
                </AppText>
            </View>
            <View className="flex-row flex-wrap justify-center gap-x-1">
                <AppText>{t("otherApps.preview.textBefore")}</AppText>
                <View className="rounded bg-accent px-1">
                    <AppText color="on-accent">{t("otherApps.preview.word")}</AppText>
                </View>
                <AppText>{t("otherApps.preview.textAfter")}</AppText>
            </View>
        </View>
    );
}
