import { getAxisMaximum } from "@/domain/stats/axis";

test.each([
    [0, 2],
    [3, 4],
    [17, 20],
    [28, 30],
    [30, 30],
    [101, 120],
    [5000, 5000],
])("a maximum of %i gives an axis of two sections up to %i", (maxValue, expected) => {
    expect(getAxisMaximum(maxValue, 2)).toBe(expected);
});
