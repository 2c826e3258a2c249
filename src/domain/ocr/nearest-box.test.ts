import { findNearestBoxIndex } from "@/domain/ocr/nearest-box";

const BOXES = [
    { x: 0, y: 0, width: 200, height: 20 },
    { x: 210, y: 0, width: 10, height: 20 },
    { x: 0, y: 12, width: 100, height: 20 },
];

test.each([
    ["inside the end of a long box, beside a short one", { x: 198, y: 10 }, 0],
    ["in the gap between two boxes", { x: 207, y: 10 }, 1],
    ["in the margin", { x: 20, y: 300 }, 2],
    ["in the upper part of an overlap", { x: 70, y: 13 }, 0],
    ["in the lower part of an overlap", { x: 70, y: 19 }, 2],
])("finds the box for a point %s", (_description, point, expectedIndex) => {
    expect(findNearestBoxIndex(BOXES, point)).toBe(expectedIndex);
});
