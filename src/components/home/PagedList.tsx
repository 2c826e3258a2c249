import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import SectionedList, { type SectionedListProps } from "@/components/home/SectionedList";
import WordListSkeleton from "@/components/skeletons/WordListSkeleton";
import EmptyState from "@/components/ui/EmptyState";
import QueryView from "@/components/ui/QueryView";
import { useHomeSearch } from "@/context/home-search-context";
import type { FilteredItems } from "@/hooks/dictionary/use-home-list";
import { useDeferredQuery } from "@/hooks/use-deferred-query";

type PagedListProps<Item> = Omit<SectionedListProps<Item>, "items" | "onEndReached"> & {
    query: UseInfiniteQueryResult<FilteredItems<Item>>;
    /** Shown when the list is empty although nothing is typed. */
    emptyState: ReactNode;
};

/** One of Home's filtered lists, with its loading, error and empty states. */
export default function PagedList<Item>({ query, emptyState, ...listProps }: PagedListProps<Item>): ReactNode {
    const { t } = useTranslation("dictionary");
    const { clearSearchField } = useHomeSearch();
    const { hasNextPage, fetchNextPage } = query;
    const deferredQuery = useDeferredQuery(query);

    function handleEndReached(): void {
        if (hasNextPage) {
            void fetchNextPage({ cancelRefetch: false });
        }
    }

    function renderItems({ filter, items }: FilteredItems<Item>): ReactNode {
        if (items.length === 0 && filter === "") {
            return emptyState;
        }
        if (items.length === 0) {
            const action = { label: t("noListMatch.action"), onPress: clearSearchField };
            return <EmptyState icon="search-outline" title={t("noListMatch.title")} action={action} />;
        }
        return <SectionedList key={filter} {...listProps} items={items} onEndReached={handleEndReached} />;
    }

    return (
        <QueryView query={deferredQuery} skeleton={<WordListSkeleton />}>
            {renderItems}
        </QueryView>
    );
}
