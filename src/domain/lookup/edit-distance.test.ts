import * as fc from "fast-check";

import { createDistanceMeasure, getSpellingDistance } from "@/domain/lookup/edit-distance";

test.each(["leter", "lettre", "lettar", "ketter"])("the common error %s costs less than an arbitrary one", (typed) => {
    expect(getSpellingDistance(typed, "letter")).toBeLessThan(getSpellingDistance("lextter", "letter"));
});

test("a reused, bounded measure gives the exact distance within its bound", () => {
    const word = fc.stringMatching(/^[abest]{0,7}$/);
    const property = fc.property(word, fc.array(word), (typed, expectedWords) => {
        const measure = createDistanceMeasure(typed);
        const distances = expectedWords.map((expected) => getSpellingDistance(typed, expected));
        expect(expectedWords.map((expected, index) => measure(expected, distances[index]))).toEqual(distances);
    });
    fc.assert(property, { seed: 1 });
});
