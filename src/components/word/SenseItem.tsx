import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import Badge from "@/components/ui/Badge";
import ExampleText from "@/components/word/ExampleText";
import Pronunciation from "@/components/word/Pronunciation";
import TranslationsText from "@/components/word/TranslationsText";
import { useTheme } from "@/context/theme-context";
import type { Sense } from "@/models/word-detail";

type SenseItemProps = { sense: Sense; number: number; showsPronunciation: boolean };

/** One numbered meaning: translations, labels, definition and examples. */
export default function SenseItem({ sense, number, showsPronunciation }: SenseItemProps): ReactNode {
    const { t } = useTranslation("word");
    const { body } = useTheme().typography;

    return (
        <View className="flex-row gap-1.5">
            <AppText variant="detail" color="muted" style={{ lineHeight: body.lineHeight, minWidth: body.fontSize }}>
                {number}
            </AppText>
            <View className="flex-1 gap-1">
                <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
                    {showsPronunciation && <Pronunciation ipa={sense.ipa} />}
                    <TranslationsText translations={sense.translations} />
                    {sense.labels.map((label) => (
                        <Badge key={label} label={t(`labels.${label}`)} />
                    ))}
                </View>
                {sense.definition !== null && (
                    <AppText variant="detail" color="muted">
                        {sense.definition}
                    </AppText>
                )}
                {sense.examples.map((example) => (
                    <ExampleText key={example.text} example={example} />
                ))}
            </View>
        </View>
    );
}
