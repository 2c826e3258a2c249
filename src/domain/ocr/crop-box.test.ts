import { array, assert, constantFrom, integer, property, record } from "fast-check";

import { CORNERS, createFullBox, moveBox, moveCorner } from "@/domain/ocr/crop-box";

const IMAGE = { width: 1000, height: 2000 };
const BOX = { x: 100, y: 200, width: 500, height: 600 };

test.each([
    ["topLeft", { x: 110, y: 220, width: 490, height: 580 }],
    ["topRight", { x: 100, y: 220, width: 510, height: 580 }],
    ["bottomLeft", { x: 110, y: 200, width: 490, height: 620 }],
    ["bottomRight", { x: 100, y: 200, width: 510, height: 620 }],
] as const)("moving %s keeps the opposite corner", (corner, expected) => {
    expect(moveCorner(BOX, corner, { x: 10, y: 20 }, IMAGE)).toEqual(expected);
});

test("a moved box stops at the edges with its size intact", () => {
    expect(moveBox(BOX, { x: 5000, y: -5000 }, IMAGE)).toEqual({ ...BOX, x: 500, y: 0 });
});

test("any sequence of drags leaves a non-empty box inside the image", () => {
    const distance = integer({ min: -3000, max: 3000 });
    assert(
        property(array(record({ corner: constantFrom(...CORNERS, null), x: distance, y: distance })), (drags) => {
            const { x, y, width, height } = drags.reduce(
                (box, drag) => (drag.corner ? moveCorner(box, drag.corner, drag, IMAGE) : moveBox(box, drag, IMAGE)),
                createFullBox(IMAGE),
            );
            expect(Math.min(x, y, IMAGE.width - x - width, IMAGE.height - y - height)).toBeGreaterThanOrEqual(0);
            expect(Math.min(width, height)).toBeGreaterThan(0);
        }),
        { seed: 1 },
    );
});
