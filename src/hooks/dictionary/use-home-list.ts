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

function flattenPages<Item>({ pages }: InfiniteData<Item[]>): Item[] {
    return pages.flat();
}

/** Pages through one of Home's lists, filtered by the search field. A hidden tab runs no query. */
export function useHomeList<Item>({
    queryKey,
    tables,
    listPage,
}: HomeListOptions<Item>): UseInfiniteQueryResult<Item[]> {
    const databases = useDatabases();
    const { query: filter } = useHomeSearch();
    const isFocused = useIsFocused();

    return useInfiniteQuery({
        queryKey: [...queryKey, filter],
        queryFn: ({ pageParam: offset }) => listPage(databases, { filter, offset, limit: PAGE_SIZE }),
        initialPageParam: 0,
        getNextPageParam: (lastPage, pages) => (lastPage.length < PAGE_SIZE ? undefined : pages.length * PAGE_SIZE),
        select: flattenPages,
        meta: { tables },
        placeholderData: keepPreviousData,
        enabled: isFocused,
    });
}
