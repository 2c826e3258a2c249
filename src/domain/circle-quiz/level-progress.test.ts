import { applyProgress, findCurrentLevel } from "./level-progress";

const LEVEL_CONTENT = {
    difficulty: "A1",
    word: "cat",
    textBefore: "A ",
    textAfter: ".",
    translation: "Mačka.",
} as const;
const LEVELS = [1, 2, 3, 4].map((levelNumber) => ({ ...LEVEL_CONTENT, levelNumber }));

function completeLevels(levelNumbers: number[]) {
    const progress = levelNumbers.map((levelNumber) => ({ levelNumber, bestStars: 1 }));
    return applyProgress(LEVELS, progress);
}

test.each([
    { completed: [], expected: [1] },
    { completed: [1, 2], expected: [1, 2, 3] },
    { completed: [3], expected: [1, 3, 4] },
    { completed: [99], expected: [1] },
])("completing $completed unlocks $expected", ({ completed, expected }) => {
    const unlockedLevels = completeLevels(completed).filter((level) => level.isUnlocked);

    expect(unlockedLevels.map((level) => level.levelNumber)).toEqual(expected);
});

test("the current level is the first without stars", () => {
    expect(findCurrentLevel(completeLevels([1, 3]))?.levelNumber).toBe(2);
});

test("there is no current level once all are completed", () => {
    expect(findCurrentLevel(completeLevels([1, 2, 3, 4]))).toBeUndefined();
});
