import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, Keyboard, View } from "react-native";

import WordListSkeleton from "@/components/skeletons/WordListSkeleton";
import EmptyState from "@/components/ui/EmptyState";
import ListSeparator from "@/components/ui/ListSeparator";
import QueryView from "@/components/ui/QueryView";
import SectionLabel from "@/components/ui/SectionLabel";
import { useHomeSearch } from "@/context/home-search-context";
import { useListScrollReport } from "@/hooks/dictionary/use-list-scroll-report";

type PagedListProps<Item> = {
    testID: string;
    query: UseInfiniteQueryResult<Item[]>;
    getKey: (item: Item, index: number) => string;
    renderRow: (item: Item) => ReactNode;
    /** Consecutive items with the same title form a section. */
    getSectionTitle?: (item: Item) => string;
    /** Shown beside the first section's title. */
    headerAction?: ReactNode;
    /** Shown when the list is empty although nothing is typed. */
    emptyState: ReactNode;
};

/** One of Home's filtered lists, with its loading, error and empty states. */
export default function PagedList<Item>({
    testID,
    query,
    getKey,
    renderRow,
    getSectionTitle,
    headerAction,
    emptyState,
}: PagedListProps<Item>): ReactNode {
    const { t } = useTranslation("dictionary");
    const search = useHomeSearch();
    const reportScroll = useListScrollReport();

    function renderDivider(items: Item[], index: number): ReactNode {
        const title = getSectionTitle?.(items[index]);
        if (title === undefined || (index > 0 && title === getSectionTitle?.(items[index - 1]))) {
            return index > 0 && <ListSeparator />;
        }
        return (
            <View className="min-h-10 flex-row items-center justify-between pl-4">
                <SectionLabel className="shrink">{title}</SectionLabel>
                {index === 0 && headerAction}
            </View>
        );
    }

    function renderItems(items: Item[]): ReactNode {
        if (items.length === 0 && search.query === "") {
            return emptyState;
        }
        if (items.length === 0) {
            const action = { label: t("noListMatch.action"), onPress: search.clearSearchField };
            return <EmptyState icon="search-outline" title={t("noListMatch.title")} action={action} />;
        }
        return (
            <FlatList
                key={search.query}
                testID={testID}
                data={items}
                keyExtractor={getKey}
                renderItem={({ item, index }) => (
                    <>
                        {renderDivider(items, index)}
                        {renderRow(item)}
                    </>
                )}
                windowSize={7}
                onScroll={reportScroll}
                scrollEventThrottle={16}
                onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
                keyboardShouldPersistTaps="handled"
                onScrollBeginDrag={Keyboard.dismiss}
            />
        );
    }

    return (
        <QueryView query={query} skeleton={<WordListSkeleton />}>
            {renderItems}
        </QueryView>
    );
}
