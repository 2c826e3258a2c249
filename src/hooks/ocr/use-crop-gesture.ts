import { Gesture, type PanGesture } from "react-native-gesture-handler";
import { type SharedValue, useSharedValue } from "react-native-reanimated";

import { type Corner, moveBox, moveCorner } from "@/domain/ocr/crop-box";
import type { Box, Size } from "@/models/geometry";

/** `box` is in the pixels of an image of `imageSize`, which is drawn at `scale`. */
export type CropState = { box: SharedValue<Box>; imageSize: Size; scale: number };

/** Creates the drag that moves one `corner` of the crop, or the whole crop when `corner` is null. */
export function useCropGesture({ box, imageSize, scale }: CropState, corner: Corner | null): PanGesture {
    const origin = useSharedValue<{ box: Box; x: number; y: number } | null>(null);

    // Window coordinates from the first touch, because a translation omits the distance covered before activation.
    return Gesture.Pan()
        .minDistance(1)
        .onBegin(({ absoluteX, absoluteY }) => {
            origin.set({ box: box.get(), x: absoluteX, y: absoluteY });
        })
        .onUpdate(({ absoluteX, absoluteY }) => {
            const start = origin.get();
            if (start === null) {
                return;
            }
            const delta = { x: (absoluteX - start.x) / scale, y: (absoluteY - start.y) / scale };
            box.set(corner ? moveCorner(start.box, corner, delta, imageSize) : moveBox(start.box, delta, imageSize));
        });
}
