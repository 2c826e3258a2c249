import { useNavigationState } from "@react-navigation/native";
import { useEffect } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";

import { useHomeSearch } from "@/context/home-search-context";

/** Exceeds the height of the daily cards, so that the room they give up cannot scroll the list back to its start. */
const SCROLLED_OFFSET = 240;

export type ScrollHandler = (event: NativeSyntheticEvent<NativeScrollEvent>) => void;

/** Returns the `onScroll` handler with which one of Home's lists collapses and restores the daily cards. */
export function useListScrollReport(): ScrollHandler {
    const { query, setIsListScrolled } = useHomeSearch();
    const selectedTabIndex = useNavigationState((state) => state.index);

    useEffect(() => setIsListScrolled(false), [query, selectedTabIndex, setIsListScrolled]);

    return ({ nativeEvent: { contentOffset } }) => {
        if (contentOffset.y <= 0 || contentOffset.y > SCROLLED_OFFSET) {
            setIsListScrolled(contentOffset.y > 0);
        }
    };
}
