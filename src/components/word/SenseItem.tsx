import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import Badge from "@/components/ui/Badge";
import ExampleText from "@/components/word/ExampleText";
import TranslationLink from "@/components/word/TranslationLink";
import { useTheme } from "@/context/theme-context";
import type { Sense } from "@/models/word-detail";

type SenseItemProps = { sense: Sense; number: number; onOpenTranslation?: (headword: string) => void };

/** One numbered meaning: translations, labels, definition and examples. */
export default function SenseItem({ sense, number, onOpenTranslation }: SenseItemProps): ReactNode {
    const { t } = useTranslation("word");
    const { body } = useTheme().typography;

    return (
        <View className="flex-row gap-1.5">
            <AppText variant="detail" color="muted" style={{ lineHeight: body.lineHeight, minWidth: body.fontSize }}>
                {number}
            </AppText>
            <View className="flex-1 gap-1">
                <View className="flex-row flex-wrap items-center gap-x-1.5">
                    {sense.translations.map((translation, index) => (
                        <TranslationLink
                            key={index}
                            translation={translation}
                            isLast={index === sense.translations.length - 1}
                            onPress={onOpenTranslation && (() => onOpenTranslation(translation.text))}
                        />
                    ))}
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
