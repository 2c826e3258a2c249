import { createContext } from "react";

import { useRequiredContext } from "@/context/use-required-context";
import type { Language } from "@/models/language";

export type HomeSearch = {
    /** The most recent text whose lookup has finished, so that it always agrees with `lang`. */
    query: string;
    lang: Language | null;
    focusSearchField: () => void;
    clearSearchField: () => void;
    /** Reports whether the visible list is scrolled away from its start, which collapses the daily cards. */
    setIsListScrolled: (isListScrolled: boolean) => void;
};

export const HomeSearchContext = createContext<HomeSearch | null>(null);

/** Returns the state of Home's search field, which its tabs follow. */
export function useHomeSearch(): HomeSearch {
    return useRequiredContext(HomeSearchContext, "HomeScreen");
}
