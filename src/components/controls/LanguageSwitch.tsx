import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import AppText from "@/components/ui/AppText";
import { type Language, LANGUAGES } from "@/models/language";

type LanguageSwitchProps = {
    value: Language;
    onChange: (lang: Language) => void;
    /** Read by screen readers. The default names the word lists. */
    labels?: Record<Language, string>;
};

/** The EN and SK segments that choose a language. */
export default function LanguageSwitch({ value, onChange, labels }: LanguageSwitchProps): ReactNode {
    const { t } = useTranslation("dictionary");

    return (
        <View role="radiogroup" className="flex-row rounded-full border border-border bg-card">
            {LANGUAGES.map((lang) => (
                <Pressable
                    key={lang}
                    role="radio"
                    aria-label={labels?.[lang] ?? t(`browse.${lang}`)}
                    aria-checked={lang === value}
                    onPress={() => onChange(lang)}
                    className="h-12 w-12 p-1 active:opacity-60"
                >
                    <View
                        className={`flex-1 items-center justify-center rounded-full ${lang === value ? "bg-accent" : "bg-card"}`}
                    >
                        <AppText
                            variant="label"
                            color={lang === value ? "on-accent" : "muted"}
                            allowFontScaling={false}
                        >
                            {lang.toUpperCase()}
                        </AppText>
                    </View>
                </Pressable>
            ))}
        </View>
    );
}
