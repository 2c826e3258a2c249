import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import Badge from "@/components/ui/Badge";
import Card from "@/components/ui/Card";
import PartOfSpeechLabel from "@/components/word/PartOfSpeechLabel";
import RelatedWords from "@/components/word/RelatedWords";
import SenseItem from "@/components/word/SenseItem";
import SenseLink from "@/components/word/SenseLink";
import { hasSeveralPronunciations, joinPronunciations } from "@/domain/text/pronunciation";
import { getOtherLanguage, type Language } from "@/models/language";
import type { WordKey } from "@/models/word";
import type { Entry } from "@/models/word-detail";

type EntryCardProps = { entry: Entry; lang: Language; onOpenWord: (word: WordKey) => void };

/** One part of speech of a word: its forms, numbered senses, synonyms and antonyms. */
export default function EntryCard({ entry, lang, onOpenWord }: EntryCardProps): ReactNode {
    const { t } = useTranslation("word");
    const grammar = [...entry.grammarMarks.map((mark) => t(`grammarMarks.${mark}`)), ...entry.forms].join(" · ");
    const showsPronunciation = hasSeveralPronunciations(entry.senses);

    function handleOpenRelatedWord(headword: string): void {
        onOpenWord({ lang, headword });
    }

    return (
        <Card className="gap-3">
            <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-0.5">
                <View className="max-w-full flex-row flex-wrap items-center gap-x-2">
                    <PartOfSpeechLabel pos={entry.pos} ipa={joinPronunciations(entry.senses)} />
                    {entry.source !== "bundled" && <Badge label={t(`sources.${entry.source}`)} color="accent" />}
                </View>
                {grammar !== "" && (
                    <AppText variant="detail" color="muted" className="max-w-full">
                        {grammar}
                    </AppText>
                )}
            </View>
            <View className="-mx-3.5 -my-1.5">
                {entry.senses.map((sense, index) => (
                    <SenseLink
                        key={index}
                        translations={sense.translations}
                        lang={getOtherLanguage(lang)}
                        onOpenWord={onOpenWord}
                    >
                        <SenseItem sense={sense} number={index + 1} showsPronunciation={showsPronunciation} />
                    </SenseLink>
                ))}
            </View>
            <RelatedWords label={t("synonyms")} headwords={entry.synonyms} onOpen={handleOpenRelatedWord} />
            <RelatedWords label={t("antonyms")} headwords={entry.antonyms} onOpen={handleOpenRelatedWord} />
        </Card>
    );
}
