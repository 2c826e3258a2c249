import { useEffect, useState } from "react";
import { Keyboard, type ScrollViewProps } from "react-native";

import { type ScrollHandler, useListScrollReport } from "@/hooks/dictionary/use-list-scroll-report";

/** Fills the list on a small phone, or below the suggestions. Any further visible rows follow the first layout. */
const INITIAL_ROW_COUNT = 5;
/** In viewports. Most lists are replaced or left without being scrolled, so rows outside the viewport wait. */
const WINDOW_SIZES = { mounting: 1, idle: 3, scrolling: 9 };
/** Longer than the interval between two keystrokes, each of which replaces the list. */
const IDLE_DELAY_MS = 600;

type HomeListProps = ScrollViewProps & { initialNumToRender: number; windowSize: number; onScroll: ScrollHandler };

/** Returns the virtualization, scroll and keyboard props of a Home list that opens at `initialOffset`. */
export function useHomeListProps(initialOffset = 0): HomeListProps {
    const reportScroll = useListScrollReport();
    const [windowSize, setWindowSize] = useState(WINDOW_SIZES.mounting);

    useEffect(() => {
        const timeoutId = setTimeout(() => setWindowSize((size) => Math.max(size, WINDOW_SIZES.idle)), IDLE_DELAY_MS);
        return () => clearTimeout(timeoutId);
    }, []);

    const handleScroll: ScrollHandler = (event) => {
        reportScroll(event);
        // Android rounds the offset to whole pixels.
        if (Math.abs(event.nativeEvent.contentOffset.y - initialOffset) > 1) {
            setWindowSize(WINDOW_SIZES.scrolling);
        }
    };

    return {
        initialNumToRender: INITIAL_ROW_COUNT,
        windowSize,
        onScroll: handleScroll,
        onScrollBeginDrag: Keyboard.dismiss,
        scrollEventThrottle: 16,
        keyboardShouldPersistTaps: "handled",
    };
}
