import type { ReactNode } from "react";
import { FlatList } from "react-native";

import MemoizedRow from "@/components/home/MemoizedRow";
import RowDivider from "@/components/home/RowDivider";
import { useHomeListProps } from "@/hooks/dictionary/use-home-list-props";

export type SectionedListProps<Item> = {
    testID: string;
    items: Item[];
    getKey: (item: Item, index: number) => string;
    renderRow: (item: Item) => ReactNode;
    /** Consecutive items with the same title form a section. */
    getSectionTitle?: (item: Item) => string;
    /** Shown beside the first section's title. */
    headerAction?: ReactNode;
    onEndReached: () => void;
};

/** A virtualized list with a section title or a hairline above each row. */
export default function SectionedList<Item>({
    testID,
    items,
    getKey,
    renderRow,
    getSectionTitle,
    headerAction,
    onEndReached,
}: SectionedListProps<Item>): ReactNode {
    const listProps = useHomeListProps();

    return (
        <FlatList
            {...listProps}
            testID={testID}
            data={items}
            keyExtractor={getKey}
            renderItem={({ item, index }) => (
                <>
                    <RowDivider
                        item={item}
                        previousItem={items[index - 1]}
                        getSectionTitle={getSectionTitle}
                        action={index === 0 && headerAction}
                    />
                    <MemoizedRow item={item} renderRow={renderRow} />
                </>
            )}
            onEndReached={onEndReached}
        />
    );
}
