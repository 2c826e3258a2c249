import { useDeferredValue } from "react";

export type QueryState<Data> = { data: Data | undefined; isError: boolean; refetch: () => unknown };

/** Renders new data of `query` at a priority that yields to input. A query's own update cannot be interrupted. */
export function useDeferredQuery<Data>({ data, isError, refetch }: QueryState<Data>): QueryState<Data> {
    return { data: useDeferredValue(data), isError, refetch };
}
