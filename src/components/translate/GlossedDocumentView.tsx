import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Chip from "@/components/controls/Chip";
import DocumentOptions from "@/components/translate/DocumentOptions";
import PassageList from "@/components/translate/PassageList";
import VocabularyList from "@/components/translate/VocabularyList";
import type { GlossedDocument } from "@/domain/documents/document";
import { isWordVisible } from "@/domain/glossing/gloss-format";
import { useSetting } from "@/hooks/use-settings";

type GlossedDocumentViewProps = { glossedDocument: GlossedDocument; encoding?: string };

/** A document's lines and its vocabulary, as two tabs. */
export default function GlossedDocumentView({ glossedDocument, encoding }: GlossedDocumentViewProps): ReactNode {
    const { t } = useTranslation("fileTranslator");
    const hideEasyWords = useSetting("hideEasyWords");
    const [isVocabularyShown, setIsVocabularyShown] = useState(false);
    const { lang, passages, vocabulary } = glossedDocument;
    const visibleVocabulary = vocabulary.filter(({ word }) => isWordVisible(word, hideEasyWords));

    return (
        <>
            <View role="tablist" className="flex-row flex-wrap gap-x-2 px-4 pt-1">
                <Chip
                    role="tab"
                    label={t("views.lines", { count: passages.length })}
                    isSelected={!isVocabularyShown}
                    onPress={() => setIsVocabularyShown(false)}
                />
                <Chip
                    role="tab"
                    label={t("views.vocabulary", { count: visibleVocabulary.length })}
                    isSelected={isVocabularyShown}
                    onPress={() => setIsVocabularyShown(true)}
                />
            </View>
            <DocumentOptions lang={lang} encoding={encoding} />
            <View className="flex-1">
                {/* The lines stay mounted under the vocabulary, which keeps their scroll offset. */}
                <View aria-hidden={isVocabularyShown} className="flex-1">
                    <PassageList passages={passages} lang={lang} />
                </View>
                {isVocabularyShown && (
                    <View className="absolute inset-0 bg-background">
                        <VocabularyList
                            items={visibleVocabulary}
                            hasHiddenItems={visibleVocabulary.length < vocabulary.length}
                            onShowLines={() => setIsVocabularyShown(false)}
                        />
                    </View>
                )}
            </View>
        </>
    );
}
