import type { Box, Point } from "@/models/geometry";

/** Returns the index of the box nearest to `point`. Among overlapping boxes, as in a tilted photo, the center decides. */
export function findNearestBoxIndex(boxes: Box[], point: Point): number | undefined {
    const candidates = boxes.map(({ x, y, width, height }, index) => {
        const deltaX = Math.abs(point.x - x - width / 2);
        const deltaY = Math.abs(point.y - y - height / 2);
        const edgeDistance = Math.hypot(Math.max(0, deltaX - width / 2), Math.max(0, deltaY - height / 2));
        return { index, edgeDistance, centerDistance: Math.hypot(deltaX / width, deltaY / height) };
    });
    candidates.sort(
        (left, right) => left.edgeDistance - right.edgeDistance || left.centerDistance - right.centerDistance,
    );
    return candidates.at(0)?.index;
}
