import { assert, double, property, record } from "fast-check";

import { toPixelBox } from "@/services/pixel-box";

const image = { uri: "file:///photo.jpg", width: 300, height: 200 };

test("rounds a box that lies inside the image", () => {
    expect(toPixelBox({ x: 1.4, y: 2.6, width: 99.5, height: 50 }, image)).toEqual({
        x: 1,
        y: 3,
        width: 100,
        height: 50,
    });
});

test("turns any box into a non-empty box inside the image", () => {
    const coordinate = double({ min: -500, max: 500, noNaN: true });
    const boxes = record({ x: coordinate, y: coordinate, width: coordinate, height: coordinate });
    assert(
        property(boxes, (box) => {
            const { x, y, width, height } = toPixelBox(box, image);
            expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
            expect(Math.min(width, height)).toBeGreaterThanOrEqual(1);
            expect(x + width).toBeLessThanOrEqual(image.width);
            expect(y + height).toBeLessThanOrEqual(image.height);
        }),
        { seed: 1 },
    );
});
