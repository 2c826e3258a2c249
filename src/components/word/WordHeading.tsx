import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import Badge from "@/components/ui/Badge";
import { describeForm } from "@/components/word/describe-form";
import SpeakButton from "@/components/word/SpeakButton";
import type { MatchedForm } from "@/models/lookup";
import type { WordDetail } from "@/models/word-detail";

const MAX_LARGE_HEADWORD_LENGTH = 13;

type WordHeadingProps = { word: WordDetail; form?: MatchedForm | null; isCompact?: boolean };

/** The headword with its pronunciation, language, level and the form that led to it. */
export default function WordHeading({ word, form, isCompact = false }: WordHeadingProps): ReactNode {
    const { t } = useTranslation("word");
    const { t: tCommon } = useTranslation();
    const isLarge = !isCompact && word.headword.length <= MAX_LARGE_HEADWORD_LENGTH;
    const variants = word.variants.map(({ headword, labels }) =>
        labels.length === 0 ? headword : `${headword} (${labels.map((label) => t(`labels.${label}`)).join(", ")})`,
    );

    return (
        <View className="flex-row items-start gap-3">
            <View className="flex-1 gap-1">
                <View className={isCompact ? "flex-row flex-wrap items-center gap-x-2.5" : "gap-1"}>
                    <AppText
                        className="max-w-full"
                        role="heading"
                        variant={isLarge ? "headwordLarge" : "headwordMedium"}
                    >
                        {word.headword}
                    </AppText>
                    <View className="max-w-full flex-row flex-wrap items-center gap-x-2 gap-y-1">
                        {word.ipa !== null && <AppText variant="mono" color="muted">{`/${word.ipa}/`}</AppText>}
                        <Badge label={tCommon(`languages.${word.lang}`)} />
                        {!isCompact && word.level !== null && <Badge label={word.level} />}
                        {!isCompact && word.isImportant && <Badge label={t("important")} color="accent" />}
                    </View>
                </View>
                {form && (
                    <AppText
                        variant={form.isNegated ? "detailStrong" : "detail"}
                        color={form.isNegated ? "error" : "muted"}
                    >
                        {describeForm(t, form, word.headword)}
                    </AppText>
                )}
                {!isCompact && variants.length > 0 && (
                    <AppText variant="detail" color="muted">
                        {t("variants", { variants: variants.join(", ") })}
                    </AppText>
                )}
            </View>
            <SpeakButton word={word} />
        </View>
    );
}
