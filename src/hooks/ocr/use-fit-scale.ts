import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

import type { Size } from "@/models/geometry";

/** Returns the scale at which `image` fits, inside `padding`, the view that gets `handleLayout`; 0 before layout. */
export function useFitScale(
    image: Size,
    padding: number,
): { scale: number; handleLayout: (event: LayoutChangeEvent) => void } {
    const [{ width, height }, setViewSize] = useState<Size>({ width: 0, height: 0 });
    const scale = Math.min((width - 2 * padding) / image.width, (height - 2 * padding) / image.height);
    return { scale: Math.max(0, scale), handleLayout: (event) => setViewSize(event.nativeEvent.layout) };
}
