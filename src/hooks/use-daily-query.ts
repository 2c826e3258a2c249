import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useRuntime } from "@/context/runtime-context";
import { useToday } from "@/hooks/use-today";
import { USER_TABLES } from "@/models/user-table";
import type { Databases } from "@/storage/database";

/** Reads a summary of all user data that also changes at midnight. It is refreshed only while its screen is shown. */
export function useDailyQuery<Data>(
    name: string,
    read: (databases: Databases, now: Date) => Promise<Data>,
): UseQueryResult<Data> {
    const { databases, services } = useRuntime();
    const today = useToday();
    const isFocused = useIsFocused();

    return useQuery({
        queryKey: [name, today],
        queryFn: () => read(databases, services.clock.getNow()),
        meta: { tables: [...USER_TABLES] },
        placeholderData: keepPreviousData,
        subscribed: isFocused,
    });
}
