import type { Box } from "@/models/geometry";
import type { ImageFile } from "@/models/recognized-text";
import { clampValue } from "@/utils/clamp";

function roundIntoRange(value: number, minimum: number, maximum: number): number {
    return clampValue(Math.round(value), minimum, maximum);
}

/** Rounds `box` to whole pixels inside `image`. The native crop rejects an empty or overflowing rectangle. */
export function toPixelBox(box: Box, image: ImageFile): Box {
    const x = roundIntoRange(box.x, 0, image.width - 1);
    const y = roundIntoRange(box.y, 0, image.height - 1);
    return {
        x,
        y,
        width: roundIntoRange(box.width, 1, image.width - x),
        height: roundIntoRange(box.height, 1, image.height - y),
    };
}
