import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { useTheme } from "@/context/theme-context";

const FIXED_LINE_COUNT = 13.5;
const MAX_LINE_COUNT = 17;

type InstantBodyProps = {
    /** Keeps the sentence or the search field above from moving while the content changes. */
    hasFixedHeight: boolean;
    children: ReactNode;
};

/** The scrolling part of the window, low enough to leave the text behind it in view. */
export default function InstantBody({ hasFixedHeight, children }: InstantBodyProps): ReactNode {
    const { lineHeight } = useTheme().typography.body;
    const size = hasFixedHeight
        ? { height: FIXED_LINE_COUNT * lineHeight }
        : { maxHeight: MAX_LINE_COUNT * lineHeight };

    return (
        <ScrollView
            style={[{ flexGrow: 0 }, size]}
            contentContainerClassName="gap-2.5 px-4 pb-3 pt-1"
            keyboardShouldPersistTaps="handled"
        >
            {children}
        </ScrollView>
    );
}
