import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import AddVocabularyButton from "@/components/translate/AddVocabularyButton";
import VocabularyRow from "@/components/translate/VocabularyRow";
import EmptyState from "@/components/ui/EmptyState";
import ListSeparator from "@/components/ui/ListSeparator";
import ScreenFooter from "@/components/ui/ScreenFooter";
import type { VocabularyItem } from "@/domain/documents/document";
import { sortVocabulary } from "@/domain/documents/vocabulary";
import { useUpdateSettings } from "@/hooks/use-settings";
import { serializeWordKey } from "@/models/word";

type VocabularyListProps = { items: VocabularyItem[]; hasHiddenItems: boolean; onShowLines: () => void };

/** The distinct words and phrases of a document, most frequent first. */
export default function VocabularyList({ items, hasHiddenItems, onShowLines }: VocabularyListProps): ReactNode {
    const { t } = useTranslation("fileTranslator");
    const updateSettings = useUpdateSettings();

    if (items.length === 0 && hasHiddenItems) {
        return (
            <EmptyState
                icon="happy-outline"
                title={t("vocabulary.onlyEasyWords")}
                action={{ label: t("vocabulary.showAll"), onPress: () => updateSettings({ hideEasyWords: false }) }}
            />
        );
    }
    if (items.length === 0) {
        const action = { label: t("vocabulary.showLines"), onPress: onShowLines };
        return <EmptyState icon="search-outline" title={t("vocabulary.noWords")} action={action} />;
    }
    const sortedItems = sortVocabulary(items);
    return (
        <>
            <FlatList
                testID="vocabulary-list"
                data={sortedItems}
                keyExtractor={(item) => serializeWordKey(item.word)}
                renderItem={({ item }) => <VocabularyRow item={item} />}
                ItemSeparatorComponent={ListSeparator}
                windowSize={5}
            />
            <ScreenFooter>
                <AddVocabularyButton items={sortedItems} />
            </ScreenFooter>
        </>
    );
}
