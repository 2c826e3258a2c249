import {
    getRevealRadius,
    getRevealStep,
    getSecondsToNextStep,
    getStarCount,
    isCorrectGuess,
    listVisibleLetters,
} from "./reveal";

test.each([
    [0, 0],
    [2, 0],
    [3, 1],
    [29, 9],
    [30, 10],
    [500, 10],
])("after %i s the circle is at step %i", (elapsedSec, expectedStep) => {
    expect(getRevealStep(elapsedSec)).toBe(expectedStep);
});

test.each([
    [0, 0],
    [1, 25],
    [10, 250],
])("at step %i the radius in a 400×300 container is %i", (step, expectedRadius) => {
    expect(getRevealRadius(step, { width: 400, height: 300 })).toBe(expectedRadius);
});

test("the countdown restarts with each step", () => {
    expect([0, 1, 2, 3].map(getSecondsToNextStep)).toEqual([3, 2, 1, 3]);
});

test("the countdown ends with the final step", () => {
    expect([29, 30].map(getSecondsToNextStep)).toEqual([1, null]);
});

test("steps 0 to 2 earn three stars, 3 to 5 two, and the rest one", () => {
    expect(Array.from({ length: 11 }, (_, step) => getStarCount(step))).toEqual([3, 3, 3, 2, 2, 2, 1, 1, 1, 1, 1]);
});

test.each([
    [0, "_____"],
    [1, "__u__"],
    [5, "_ous_"],
    [10, "house"],
])("step %i shows %s", (step, expectedLetters) => {
    const letters = listVisibleLetters("house", step).map((letter) => letter ?? "_");

    expect(letters.join("")).toBe(expectedLetters);
});

test("a guess may differ in case and surrounding spaces", () => {
    expect(isCorrectGuess("  HoUse\u00a0", "house")).toBe(true);
});

test.each(["", "hous", "houses", "ho use"])("%j is not a guess of house", (guess) => {
    expect(isCorrectGuess(guess, "house")).toBe(false);
});
