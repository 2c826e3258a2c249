import { useWindowDimensions } from "react-native";

import { GUTTER } from "@/styles/layout";

const MAX_WIDTH = 480;

/** Returns the window's width inside the gutters, at most 480 dp on a tablet. */
export function useContentWidth(): number {
    return Math.min(MAX_WIDTH, useWindowDimensions().width - 2 * GUTTER);
}
