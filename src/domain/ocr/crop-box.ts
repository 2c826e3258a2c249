import type { Box, Point, Size } from "@/models/geometry";
import { clampValue } from "@/utils/clamp";

export const CORNERS = ["topLeft", "topRight", "bottomLeft", "bottomRight"] as const;
export type Corner = (typeof CORNERS)[number];

/** The least share of each side of the image that a crop keeps. */
const MIN_CROP_RATIO = 0.08;

/** Returns the signs of the direction from `corner` to the center of its box. */
export function getInwardDirection(corner: Corner): Point {
    "worklet";
    return { x: corner.endsWith("Left") ? 1 : -1, y: corner.startsWith("top") ? 1 : -1 };
}

/** Returns the box that covers all of `image`. */
export function createFullBox({ width, height }: Size): Box {
    return { x: 0, y: 0, width, height };
}

/** Moves `box` by `delta`, as far as it stays inside `image`. */
export function moveBox(box: Box, delta: Point, image: Size): Box {
    "worklet";
    return {
        ...box,
        x: clampValue(box.x + delta.x, 0, image.width - box.width),
        y: clampValue(box.y + delta.y, 0, image.height - box.height),
    };
}

function resizeInterval(start: number, length: number, isStartMoved: boolean, delta: number, limit: number): number[] {
    "worklet";
    const minLength = limit * MIN_CROP_RATIO;
    if (!isStartMoved) {
        return [start, clampValue(length + delta, minLength, limit - start)];
    }
    const end = start + length;
    const nextStart = clampValue(start + delta, 0, end - minLength);
    return [nextStart, end - nextStart];
}

/** Moves one `corner` of `box` by `delta`. The box stays inside `image` and keeps a minimum size. */
export function moveCorner(box: Box, corner: Corner, delta: Point, image: Size): Box {
    "worklet";
    const direction = getInwardDirection(corner);
    const [x, width] = resizeInterval(box.x, box.width, direction.x > 0, delta.x, image.width);
    const [y, height] = resizeInterval(box.y, box.height, direction.y > 0, delta.y, image.height);
    return { x, y, width, height };
}

/** Converts `box` from image pixels to the position of a view over the image drawn at `scale`. */
export function toViewFrame(box: Box, scale: number): Size & { left: number; top: number } {
    "worklet";
    return { left: box.x * scale, top: box.y * scale, width: box.width * scale, height: box.height * scale };
}
