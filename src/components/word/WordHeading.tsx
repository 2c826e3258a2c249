import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import Badge from "@/components/ui/Badge";
import { describeForm } from "@/components/word/describe-form";
import Pronunciation from "@/components/word/Pronunciation";
import SpeakButton from "@/components/word/SpeakButton";
import { joinPronunciations } from "@/domain/text/pronunciation";
import { useFittedTextStyle } from "@/hooks/use-fitted-text-style";
import type { MatchedForm } from "@/models/lookup";
import type { WordDetail } from "@/models/word-detail";
import { getHeadwordVariant } from "@/styles/typography";

/** The gutters and the speak button. */
const HORIZONTAL_INSET = 92;

type WordHeadingProps = { word: WordDetail; form?: MatchedForm | null; isCompact?: boolean };

/** The headword with its pronunciation, language, level and the form that led to it. */
export default function WordHeading({ word, form, isCompact = false }: WordHeadingProps): ReactNode {
    const { t } = useTranslation("word");
    const headwordVariant = isCompact ? "headwordMedium" : getHeadwordVariant(word.headword);
    const headwordStyle = useFittedTextStyle(word.headword, headwordVariant, HORIZONTAL_INSET);
    const variants = word.variants.map(({ headword, labels }) =>
        labels.length === 0 ? headword : `${headword} (${labels.map((label) => t(`labels.${label}`)).join(", ")})`,
    );

    const details = (
        <View className="max-w-full flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Pronunciation ipa={joinPronunciations(word.entries.flatMap((entry) => entry.senses)) ?? word.ipa} />
            <View className="max-w-full flex-row flex-wrap gap-x-2 gap-y-1">
                <Badge label={t(`languages.${word.lang}`, { ns: "common" })} />
                {!isCompact && word.level !== null && <Badge label={word.level} />}
                {!isCompact && word.isImportant && <Badge label={t("important")} color="accent" />}
            </View>
        </View>
    );

    return (
        <View className={isCompact ? "" : "gap-1"}>
            <View className="flex-row items-start gap-3">
                <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5 self-center">
                    <AppText role="heading" variant={headwordVariant} className="max-w-full" style={headwordStyle}>
                        {word.headword}
                    </AppText>
                    {isCompact && details}
                </View>
                <SpeakButton word={word} />
            </View>
            {!isCompact && details}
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
    );
}
