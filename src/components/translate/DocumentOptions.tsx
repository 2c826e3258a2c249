import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import SwitchTrack from "@/components/controls/SwitchTrack";
import AppText from "@/components/ui/AppText";
import { useSetting, useUpdateSettings } from "@/hooks/use-settings";
import type { Language } from "@/models/language";

type DocumentOptionsProps = { lang: Language; encoding?: string };

/** The direction and encoding of a document, beside the switch that hides easy words. */
export default function DocumentOptions({ lang, encoding }: DocumentOptionsProps): ReactNode {
    const { t } = useTranslation("fileTranslator");
    const hideEasyWords = useSetting("hideEasyWords");
    const updateSettings = useUpdateSettings();
    const direction = t(`directions.${lang}`);

    return (
        <View className="flex-row items-center gap-3 px-4 pb-1">
            <AppText variant="caption" color="muted" className="flex-1 py-1">
                {encoding === undefined ? direction : `${direction}\n${encoding.toUpperCase()}`}
            </AppText>
            <Pressable
                role="switch"
                aria-label={t("hideEasyWords")}
                aria-checked={hideEasyWords}
                onPress={() => updateSettings({ hideEasyWords: !hideEasyWords })}
                className="min-h-12 max-w-[55%] flex-row items-center gap-2 active:opacity-60"
            >
                <AppText variant="chip" color="accent" className="shrink text-right">
                    {t("hideEasyWords")}
                </AppText>
                <SwitchTrack value={hideEasyWords} />
            </Pressable>
        </View>
    );
}
