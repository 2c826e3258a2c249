import type { ReactNode } from "react";

type MemoizedRowProps<Item> = { item: Item; renderRow: (item: Item) => ReactNode };

/** Lets React Compiler cache a row, because `FlatList` calls `renderItem` for every mounted row when it renders. */
export default function MemoizedRow<Item>({ item, renderRow }: MemoizedRowProps<Item>): ReactNode {
    // The compiler skips a function that has neither JSX nor a hook call.
    return <>{renderRow(item)}</>;
}
