import { getNearestCell, type Point } from "@/domain/word-grid/geometry";
import { MIN_WORD_LENGTH } from "@/domain/word-grid/scoring";
import { applyDrag, applyTap, spellPath } from "@/domain/word-grid/selection";
import type { CellPath, Puzzle } from "@/models/word-grid";

export type Attempt = { text: string; path: CellPath; outcome: "accepted" | "duplicate" | "tooShort" | "unknown" };

export type GameState = {
    path: CellPath;
    /** The last reported pointer position. */
    pointer: Point;
    isDragging: boolean;
    /** Newest first. */
    foundTexts: string[];
    /** Null once the next selection has begun. */
    lastAttempt: Attempt | null;
};

export type GameAction =
    | { type: "pointerDown" | "dragMove"; point: Point }
    | { type: "tap"; cellIndex: number }
    | { type: "dragStart" | "submit" | "clear" };

export const INITIAL_GAME_STATE: GameState = {
    path: [],
    pointer: { x: 0, y: 0 },
    isDragging: false,
    foundTexts: [],
    lastAttempt: null,
};

function classifyAttempt(puzzle: Puzzle, foundTexts: string[], text: string): Attempt["outcome"] {
    if (text.length < MIN_WORD_LENGTH) {
        return "tooShort";
    }
    if (foundTexts.includes(text)) {
        return "duplicate";
    }
    return puzzle.words.some((word) => word.text === text) ? "accepted" : "unknown";
}

function clearSelection(state: GameState): GameState {
    return { ...state, path: [], isDragging: false };
}

function submitSelection(puzzle: Puzzle, state: GameState): GameState {
    const { path, foundTexts } = state;
    // Backtracking to the first letter cancels a drag.
    if (state.isDragging && path.length === 1) {
        return clearSelection(state);
    }
    const text = spellPath(puzzle.board, path);
    const outcome = classifyAttempt(puzzle, foundTexts, text);
    return {
        ...clearSelection(state),
        foundTexts: outcome === "accepted" ? [text, ...foundTexts] : foundTexts,
        lastAttempt: { text, path, outcome },
    };
}

/** Returns the state of a game on `puzzle` after `action`. */
export function reduceGameState(puzzle: Puzzle, state: GameState, action: GameAction): GameState {
    const { gridSize } = puzzle.board;
    switch (action.type) {
        case "pointerDown":
            return { ...state, pointer: action.point };
        case "dragStart":
            return { ...state, path: [getNearestCell(state.pointer, gridSize)], isDragging: true, lastAttempt: null };
        case "dragMove":
            return {
                ...state,
                path: applyDrag(state.path, state.pointer, action.point, gridSize),
                pointer: action.point,
            };
        case "tap":
            return { ...state, path: applyTap(state.path, action.cellIndex, gridSize), lastAttempt: null };
        case "submit":
            return submitSelection(puzzle, state);
        case "clear":
            return clearSelection(state);
    }
}
