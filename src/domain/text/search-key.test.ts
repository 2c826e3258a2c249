import * as fc from "fast-check";

import { toSearchKey } from "@/domain/text/search-key";

test.each([
    ["  Šťastie ", "stastie"],
    ["O’Clock", "o'clock"],
    ["well-known", "well known"],
    ["„easy come,  easy go“", "easy come easy go"],
    ["%", "%"],
])("the key of %j is %j", (text, expected) => {
    expect(toSearchKey(text)).toBe(expected);
});

test("canonically equivalent texts have the same key", () => {
    fc.assert(
        fc.property(fc.string({ unit: "grapheme" }), (text) => {
            expect(toSearchKey(text.normalize("NFD"))).toBe(toSearchKey(text.normalize("NFC")));
        }),
        { seed: 1 },
    );
});
