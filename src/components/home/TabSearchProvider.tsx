import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { HomeSearchContext, useHomeSearch } from "@/context/home-search-context";

type TabSearchProviderProps = { children: ReactNode };

/** Passes the search state to one Home tab only while it is focused, so that a keystroke renders no hidden list. */
export default function TabSearchProvider({ children }: TabSearchProviderProps): ReactNode {
    const search = useHomeSearch();
    const isFocused = useIsFocused();
    const [tabSearch, setTabSearch] = useState(search);

    if (isFocused && tabSearch !== search) {
        setTabSearch(search);
    }
    return <HomeSearchContext value={tabSearch}>{children}</HomeSearchContext>;
}
