import type { ReactNode } from "react";
import { FlatList, Keyboard, View } from "react-native";

import MemoizedRow from "@/components/home/MemoizedRow";
import ListSeparator from "@/components/ui/ListSeparator";
import SectionLabel from "@/components/ui/SectionLabel";
import { useDeferredWindowSize } from "@/hooks/dictionary/use-deferred-window-size";
import { useListScrollReport } from "@/hooks/dictionary/use-list-scroll-report";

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
    const reportScroll = useListScrollReport();
    const windowSize = useDeferredWindowSize(7);

    function renderDivider(index: number): ReactNode {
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

    return (
        <FlatList
            testID={testID}
            data={items}
            keyExtractor={getKey}
            renderItem={({ item, index }) => (
                <>
                    {renderDivider(index)}
                    <MemoizedRow item={item} renderRow={renderRow} />
                </>
            )}
            windowSize={windowSize}
            onScroll={reportScroll}
            scrollEventThrottle={16}
            onEndReached={onEndReached}
            keyboardShouldPersistTaps="handled"
            onScrollBeginDrag={Keyboard.dismiss}
        />
    );
}
