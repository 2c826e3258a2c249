import { calculateScore } from "@/domain/study/score";

test.each([
    [4, 5, 80],
    [23, 40, 58],
    [1, 3, 33],
    [2, 3, 67],
    [0, 0, 0],
])("%i of %i scores %i", (correctCount, totalCount, expected) => {
    expect(calculateScore(correctCount, totalCount)).toBe(expected);
});
