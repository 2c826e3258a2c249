import { type GameAction, INITIAL_GAME_STATE, reduceGameState } from "./game-state";

const PUZZLE = {
    board: { gridSize: 2, letters: [..."catx"] },
    words: [{ text: "cat", headword: "cat", form: null, frequencyRank: 1, path: [0, 1, 2] }],
};
const DRAG_CAT: GameAction[] = [
    { type: "pointerDown", point: { x: 0.05, y: 0.05 } },
    { type: "dragStart" },
    { type: "dragMove", point: { x: 1.5, y: 0.5 } },
    { type: "dragMove", point: { x: 0.5, y: 1.5 } },
];

function applyActions(actions: GameAction[]) {
    return actions.reduce((state, action) => reduceGameState(PUZZLE, state, action), INITIAL_GAME_STATE);
}

function createSubmission(path: number[]): GameAction[] {
    return [...path.map((cellIndex): GameAction => ({ type: "tap", cellIndex })), { type: "submit" }];
}

test.each([
    { path: [0, 1, 2], outcome: "accepted", foundTexts: ["cat"] },
    { path: [1, 2], outcome: "tooShort", foundTexts: [] },
    { path: [0, 3, 2], outcome: "unknown", foundTexts: [] },
])("the path $path is $outcome", ({ path, outcome, foundTexts }) => {
    expect(applyActions(createSubmission(path))).toMatchObject({ path: [], foundTexts, lastAttempt: { outcome } });
});

test("a word counts once", () => {
    const state = applyActions([...createSubmission([0, 1, 2]), ...createSubmission([0, 1, 2])]);

    expect(state).toMatchObject({ foundTexts: ["cat"], lastAttempt: { outcome: "duplicate" } });
});

test("a drag starts anywhere in its first cell and replaces a tapped selection", () => {
    expect(applyActions([{ type: "tap", cellIndex: 3 }, ...DRAG_CAT]).path).toEqual([0, 1, 2]);
});

test("a cancelled drag submits nothing", () => {
    expect(applyActions([...DRAG_CAT, { type: "clear" }])).toMatchObject({ path: [], foundTexts: [] });
});

test("a drag that ends on its first letter is no attempt", () => {
    expect(applyActions([...DRAG_CAT.slice(0, 2), { type: "submit" }]).lastAttempt).toBeNull();
});

test.each([
    { text: " CAT ", outcome: "accepted" },
    { text: "at", outcome: "tooShort" },
    { text: "cxt", outcome: "unknown" },
    { text: "dog", outcome: "notOnBoard" },
    { text: "tact", outcome: "notOnBoard" },
])("the typed text '$text' is $outcome", ({ text, outcome }) => {
    const state = applyActions([{ type: "input", text }, { type: "submit" }]);

    expect(state).toMatchObject({ typedText: null, lastAttempt: { outcome } });
});

test("a dragged word does not count again when it is typed", () => {
    const state = applyActions([...DRAG_CAT, { type: "submit" }, { type: "input", text: "cat" }, { type: "submit" }]);

    expect(state).toMatchObject({ foundTexts: ["cat"], lastAttempt: { outcome: "duplicate" } });
});

test("a blank input is no attempt", () => {
    expect(applyActions([{ type: "input", text: " " }, { type: "submit" }])).toEqual(INITIAL_GAME_STATE);
});

test("a tap closes the input and extends the typed path", () => {
    const state = applyActions([
        { type: "input", text: "ca" },
        { type: "tap", cellIndex: 2 },
    ]);

    expect(state).toMatchObject({ path: [0, 1, 2], typedText: null });
});
