import { type ReactNode, useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import RowGroup from "@/components/ui/RowGroup";
import ScreenScrollView from "@/components/ui/ScreenScrollView";
import Section from "@/components/ui/Section";
import EntryCard from "@/components/word/EntryCard";
import FalseFriendCard from "@/components/word/FalseFriendCard";
import WordHeading from "@/components/word/WordHeading";
import WordRow from "@/components/word/WordRow";
import { useRecordWordView } from "@/hooks/dictionary/use-history";
import { useOpenWord } from "@/hooks/dictionary/use-open-word";
import type { MatchedForm } from "@/models/lookup";
import type { WordDetail } from "@/models/word-detail";

const INITIAL_ENTRY_COUNT = 2;

type WordDetailContentProps = { word: WordDetail; form?: MatchedForm | null };

/** A whole dictionary entry. Showing it adds the word to the history. */
export default function WordDetailContent({ word, form }: WordDetailContentProps): ReactNode {
    const { t } = useTranslation("word");
    const openWord = useOpenWord();
    useRecordWordView(word);
    // The top of a long entry is shown first, and the rest renders at a lower priority.
    const isComplete = useDeferredValue(true, false);
    const entries = isComplete ? word.entries : word.entries.slice(0, INITIAL_ENTRY_COUNT);

    return (
        <ScreenScrollView>
            <View className="gap-3">
                <WordHeading word={word} form={form} />
                {word.falseFriend && <FalseFriendCard falseFriend={word.falseFriend} />}
                {entries.map((entry) => (
                    <EntryCard key={entry.pos} entry={entry} lang={word.lang} onOpenWord={openWord} />
                ))}
            </View>
            {isComplete && word.phrases.length > 0 && (
                <Section title={t("phrases")}>
                    <RowGroup>
                        {word.phrases.map((phrase) => (
                            <WordRow key={phrase.headword} word={phrase} onPress={() => openWord(phrase)} />
                        ))}
                    </RowGroup>
                </Section>
            )}
        </ScreenScrollView>
    );
}
