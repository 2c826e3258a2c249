import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { useTheme } from "@/context/theme-context";

/** An entry with two senses, and the default five suggestions. */
const FIXED_LINE_COUNTS = { entry: 14, suggestions: 16 };
const MAX_LINE_COUNT = 17;

type InstantBodyProps = {
    /** Keeps the sentence or the search field above from moving while the content changes. */
    fixedHeight?: keyof typeof FIXED_LINE_COUNTS;
    children: ReactNode;
};

/** The scrolling part of the window, low enough to leave the text behind it in view. */
export default function InstantBody({ fixedHeight, children }: InstantBodyProps): ReactNode {
    const { lineHeight } = useTheme().typography.body;
    const size = fixedHeight
        ? { height: FIXED_LINE_COUNTS[fixedHeight] * lineHeight }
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
