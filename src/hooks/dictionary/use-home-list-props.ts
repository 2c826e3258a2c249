import { useEffect, useState } from "react";
import { type FlatListProps, Keyboard } from "react-native";

/** Fills the list on a small phone, or below the suggestions. Any further visible rows follow the first layout. */
const INITIAL_ROW_COUNT = 5;
/** In viewports. Most lists are replaced or left without being scrolled, so rows outside the viewport wait. */
const WINDOW_SIZES = { mounting: 1, idle: 3, scrolling: 9 };
/** Longer than the interval between two keystrokes, each of which replaces the list. */
const IDLE_DELAY_MS = 600;

type HomeListProps = Pick<
    FlatListProps<unknown>,
    "initialNumToRender" | "windowSize" | "onScrollBeginDrag" | "scrollEventThrottle" | "keyboardShouldPersistTaps"
>;

/** Returns the virtualization and keyboard props that Home's lists share. */
export function useHomeListProps(): HomeListProps {
    const [windowSize, setWindowSize] = useState(WINDOW_SIZES.mounting);

    useEffect(() => {
        const timeoutId = setTimeout(() => setWindowSize((size) => Math.max(size, WINDOW_SIZES.idle)), IDLE_DELAY_MS);
        return () => clearTimeout(timeoutId);
    }, []);

    function handleScrollBeginDrag(): void {
        Keyboard.dismiss();
        setWindowSize(WINDOW_SIZES.scrolling);
    }

    return {
        initialNumToRender: INITIAL_ROW_COUNT,
        windowSize,
        onScrollBeginDrag: handleScrollBeginDrag,
        scrollEventThrottle: 16,
        keyboardShouldPersistTaps: "handled",
    };
}
