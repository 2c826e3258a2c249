import { useRoute } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import FilterChip from "@/components/controls/FilterChip";
import PagedList from "@/components/home/PagedList";
import Badge from "@/components/ui/Badge";
import EmptyState from "@/components/ui/EmptyState";
import WordRow from "@/components/word/WordRow";
import { useHomeList } from "@/hooks/dictionary/use-home-list";
import { useOpenWord } from "@/hooks/dictionary/use-open-word";
import { type Category, type Collection, COLLECTION_CATEGORIES } from "@/models/collection";
import { IMPORTANT_LEVELS, type Level } from "@/models/level";
import { listCollectionItems } from "@/storage/words/collection-storage";

/** The bundled list that the current Home tab is named after, with its filters. */
export default function CollectionList(): ReactNode {
    const { t } = useTranslation("dictionary");
    const collection = useRoute().name as Collection;
    const isImportant = collection === "important";
    const [category, setCategory] = useState<Category | null>(null);
    const [level, setLevel] = useState<Level | null>(null);
    const openWord = useOpenWord();
    const query = useHomeList({
        queryKey: ["collection", collection, category, level],
        tables: ["user_entries"],
        listPage: (databases, request) => listCollectionItems(databases, { ...request, collection, category, level }),
    });

    function handleResetFilters(): void {
        setCategory(null);
        setLevel(null);
    }

    return (
        <View className="flex-1">
            <View>
                <ScrollView
                    horizontal
                    showsHorizontalScrollIndicator={false}
                    keyboardShouldPersistTaps="handled"
                    contentContainerClassName="gap-2 px-4"
                >
                    {isImportant && (
                        <FilterChip
                            {...t("filters.level", { returnObjects: true })}
                            options={IMPORTANT_LEVELS.map((value) => ({ value, label: value }))}
                            value={level}
                            onChange={setLevel}
                        />
                    )}
                    <FilterChip
                        {...t(isImportant ? "filters.topic" : "filters.category", { returnObjects: true })}
                        options={COLLECTION_CATEGORIES[collection].map((value) => ({
                            value,
                            label: t(`categories.${value}`),
                        }))}
                        value={category}
                        onChange={setCategory}
                    />
                </ScrollView>
            </View>
            <PagedList
                key={`${category}:${level}`}
                testID={`${collection}-list`}
                query={query}
                getKey={(item, index) => `${index}:${item.headword}`}
                getSectionTitle={isImportant ? undefined : (item) => t(`categories.${item.category}`)}
                renderRow={(item) => (
                    <WordRow
                        word={item}
                        note={item.note}
                        badge={isImportant && item.level !== null && <Badge label={item.level} />}
                        onPress={() => openWord(item)}
                    />
                )}
                emptyState={
                    <EmptyState
                        icon="funnel-outline"
                        title={t("filters.empty")}
                        action={{ label: t("filters.reset"), onPress: handleResetFilters }}
                    />
                }
            />
        </View>
    );
}
