import { type ReactNode, useEffect, useLayoutEffect, useRef, useState } from "react";
import { FlatList, type NativeScrollEvent, type NativeSyntheticEvent, useWindowDimensions } from "react-native";

import MemoizedRow from "@/components/home/MemoizedRow";
import ListSeparator, { SEPARATOR_HEIGHT } from "@/components/ui/ListSeparator";
import WordRow from "@/components/word/WordRow";
import { useTheme } from "@/context/theme-context";
import { useHomeListProps } from "@/hooks/dictionary/use-home-list-props";
import { useOpenWord } from "@/hooks/dictionary/use-open-word";
import type { WordSummary } from "@/models/word";
import type { WordWindow } from "@/storage/words/word-window-storage";

const ROW_PADDING = 16;
const SCROLL_IDLE_DELAY_MS = 120;

type WordWindowListProps = {
    wordWindow: WordWindow;
    onEndReached: () => void;
    /** Rows above the viewport change only once scrolling stops, because correcting the offset ends a fling. */
    onScrollIdle: (firstVisibleIndex: number) => void;
};

/** Shows a word window from its anchor, and keeps the visible rows still when rows above them come or go. */
export default function WordWindowList({ wordWindow, onEndReached, onScrollIdle }: WordWindowListProps): ReactNode {
    const { words, anchorIndex } = wordWindow;
    const { headword, detail } = useTheme().typography;
    const { fontScale } = useWindowDimensions();
    const openWord = useOpenWord();
    const rowHeight = Math.ceil((headword.lineHeight + detail.lineHeight) * fontScale) + ROW_PADDING;
    const itemHeight = rowHeight + SEPARATOR_HEIGHT;

    const [initialScrollIndex] = useState(anchorIndex);
    const listProps = useHomeListProps(initialScrollIndex * itemHeight);
    const listRef = useRef<FlatList>(null);
    const scrollOffsetRef = useRef(anchorIndex * itemHeight);
    const previousAnchorIndexRef = useRef(anchorIndex);
    const idleTimeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

    useLayoutEffect(() => {
        const addedRowCount = anchorIndex - previousAnchorIndexRef.current;
        previousAnchorIndexRef.current = anchorIndex;
        if (addedRowCount !== 0) {
            scrollOffsetRef.current += addedRowCount * itemHeight;
            listRef.current?.scrollToOffset({ offset: scrollOffsetRef.current, animated: false });
        }
    }, [anchorIndex, itemHeight]);

    useEffect(() => () => clearTimeout(idleTimeoutRef.current), []);

    function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
        listProps.onScroll(event);
        scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
        const firstVisibleIndex = Math.round(scrollOffsetRef.current / itemHeight);
        clearTimeout(idleTimeoutRef.current);
        idleTimeoutRef.current = setTimeout(() => onScrollIdle(firstVisibleIndex), SCROLL_IDLE_DELAY_MS);
    }

    function renderRow(word: WordSummary): ReactNode {
        return <WordRow word={word} height={rowHeight} onPress={() => openWord(word)} />;
    }

    return (
        <FlatList
            {...listProps}
            ref={listRef}
            testID="word-list"
            data={words}
            keyExtractor={(word) => word.headword}
            renderItem={({ item }) => <MemoizedRow item={item} renderRow={renderRow} />}
            ItemSeparatorComponent={ListSeparator}
            getItemLayout={(_, index) => ({ index, length: itemHeight, offset: index * itemHeight })}
            initialScrollIndex={initialScrollIndex}
            onEndReached={onEndReached}
            onEndReachedThreshold={3}
            onScroll={handleScroll}
            showsVerticalScrollIndicator={false}
            contentContainerClassName="pb-16"
        />
    );
}
