import { useDeferredValue } from "react";

export type QueryState<Data> = { data: Data | undefined; isError: boolean; refetch: () => unknown };

/** Renders the first data of a query at once, and later data at a priority that yields to input. */
export function useDeferredQuery<Data>({ data, isError, refetch }: QueryState<Data>): QueryState<Data> {
    return { data: useDeferredValue(data) ?? data, isError, refetch };
}
