import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import AppText from "@/components/ui/AppText";
import SectionLabel from "@/components/ui/SectionLabel";
import FavoriteButton from "@/components/word/FavoriteButton";
import Pronunciation from "@/components/word/Pronunciation";
import { useOpenWord } from "@/hooks/dictionary/use-open-word";
import type { WordDetail } from "@/models/word-detail";

type WordOfDayCardProps = { word: WordDetail };

/** Today's word with its pronunciation, first meaning and star. */
export default function WordOfDayCard({ word }: WordOfDayCardProps): ReactNode {
    const { t } = useTranslation("dictionary");
    const openWord = useOpenWord();
    const meanings = word.entries[0].senses[0].translations.map(({ text }) => text).join(", ");

    return (
        <View className="grow">
            <Pressable
                role="button"
                aria-label={`${t("wordOfDay")}: ${word.headword}, ${meanings}`}
                onPress={() => openWord(word)}
                className="grow rounded-card border border-dashed border-accent bg-card p-3.5 active:opacity-70"
            >
                <SectionLabel>{t("wordOfDay")}</SectionLabel>
                <View className="mt-1 flex-row flex-wrap items-baseline gap-x-2.5">
                    <AppText variant="headwordMedium" className="max-w-full">
                        {word.headword}
                    </AppText>
                    <Pronunciation ipa={word.ipa} />
                </View>
                <AppText variant="detail" numberOfLines={1}>
                    {meanings}
                </AppText>
            </Pressable>
            <View className="absolute right-0 top-0">
                <FavoriteButton word={word} />
            </View>
        </View>
    );
}
