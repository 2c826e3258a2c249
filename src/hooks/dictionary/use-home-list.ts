import { useIsFocused } from "@react-navigation/native";
import {
    type InfiniteData,
    keepPreviousData,
    useInfiniteQuery,
    type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import { useHomeSearch } from "@/context/home-search-context";
import { useDatabases } from "@/context/runtime-context";
import type { UserTable } from "@/models/user-table";
import type { Databases } from "@/storage/database";
import type { PageRequest } from "@/storage/page-request";

const PAGE_SIZE = 40;

type HomeListOptions<Item> = {
    queryKey: unknown[];
    tables: UserTable[];
    listPage: (databases: Databases, request: PageRequest) => Promise<Item[]>;
};

/** `filter` is the text that `items` match. It lags behind the search field while the next items load. */
export type FilteredItems<Item> = { filter: string; items: Item[] };

function flattenPages<Item>({ pages }: InfiniteData<FilteredItems<Item>>): FilteredItems<Item> {
    return { filter: pages[0].filter, items: pages.flatMap((page) => page.items) };
}

/** Pages through one of Home's lists, filtered by the search field. A hidden tab runs no query. */
export function useHomeList<Item>({
    queryKey,
    tables,
    listPage,
}: HomeListOptions<Item>): UseInfiniteQueryResult<FilteredItems<Item>> {
    const databases = useDatabases();
    const { query: filter } = useHomeSearch();
    const isFocused = useIsFocused();

    return useInfiniteQuery({
        queryKey: [...queryKey, filter],
        queryFn: async ({ pageParam: offset }) => ({
            filter,
            items: await listPage(databases, { filter, offset, limit: PAGE_SIZE }),
        }),
        initialPageParam: 0,
        getNextPageParam: ({ items }, pages) => (items.length < PAGE_SIZE ? undefined : pages.length * PAGE_SIZE),
        select: flattenPages,
        meta: { tables },
        placeholderData: keepPreviousData,
        enabled: isFocused,
    });
}
