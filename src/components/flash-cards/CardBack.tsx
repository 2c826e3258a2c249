import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import PromptWord from "@/components/learn/PromptWord";
import AppText from "@/components/ui/AppText";
import SectionLabel from "@/components/ui/SectionLabel";
import ExampleText from "@/components/word/ExampleText";
import PartOfSpeechLabel from "@/components/word/PartOfSpeechLabel";
import type { FlashCard } from "@/models/flash-card";

type CardBackProps = { card: FlashCard };

/** The word, its main meanings and a sentence with it. */
export default function CardBack({ card: { headword, ipa, entries, example } }: CardBackProps): ReactNode {
    const { t } = useTranslation("learn");

    return (
        <>
            <PromptWord text={headword} ipa={ipa} />
            {entries.map(({ pos, meanings, ipa: entryIpa }) => (
                <View key={pos} className="items-center gap-0.5 self-stretch">
                    <PartOfSpeechLabel pos={pos} ipa={entryIpa} />
                    <AppText variant="title" className="self-stretch text-center">
                        {meanings.join(", ")}
                    </AppText>
                </View>
            ))}
            {example && (
                <View className="mt-1 gap-1.5 self-stretch rounded-card bg-background p-3">
                    {example.isSaved && <SectionLabel>{t("flashCards.savedSentence")}</SectionLabel>}
                    <ExampleText example={example} />
                </View>
            )}
        </>
    );
}
