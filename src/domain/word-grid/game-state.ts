import { getNearestCell } from "@/domain/word-grid/geometry";
import { MIN_WORD_LENGTH } from "@/domain/word-grid/scoring";
import { applyDrag, applyTap, findPath, spellPath } from "@/domain/word-grid/selection";
import type { Point } from "@/models/geometry";
import type { CellPath, Puzzle } from "@/models/word-grid";

export type Attempt = {
    text: string;
    path: CellPath;
    outcome: "accepted" | "duplicate" | "tooShort" | "notOnBoard" | "unknown";
};

export type GameState = {
    path: CellPath;
    /** The last reported pointer position. */
    pointer: Point;
    isDragging: boolean;
    /** The content of the word input; null while it is closed. `path` spells it, or is empty if no path does. */
    typedText: string | null;
    /** Newest first. */
    foundTexts: string[];
    /** Null once the next selection has begun. */
    lastAttempt: Attempt | null;
};

export type GameAction =
    | { type: "pointerDown" | "dragMove"; point: Point }
    | { type: "tap"; cellIndex: number }
    | { type: "input"; text: string }
    | { type: "dragStart" | "submit" | "clear" };

export const INITIAL_GAME_STATE: GameState = {
    path: [],
    pointer: { x: 0, y: 0 },
    isDragging: false,
    typedText: null,
    foundTexts: [],
    lastAttempt: null,
};

function normalizeInput(typedText: string): string {
    return typedText.trim().toLowerCase();
}

function classifyAttempt(puzzle: Puzzle, { path, foundTexts }: GameState, text: string): Attempt["outcome"] {
    if (text.length < MIN_WORD_LENGTH) {
        return "tooShort";
    }
    if (path.length === 0) {
        return "notOnBoard";
    }
    if (foundTexts.includes(text)) {
        return "duplicate";
    }
    return puzzle.words.some((word) => word.text === text) ? "accepted" : "unknown";
}

function clearSelection(state: GameState): GameState {
    return { ...state, path: [], isDragging: false, typedText: null };
}

function selectPath(state: GameState, path: CellPath): GameState {
    return { ...state, path, typedText: null, lastAttempt: null };
}

function submitSelection(puzzle: Puzzle, state: GameState): GameState {
    const { path, typedText, foundTexts } = state;
    const text = typedText === null ? spellPath(puzzle.board, path) : normalizeInput(typedText);
    // Backtracking to the first letter cancels a drag.
    if (text === "" || (state.isDragging && path.length === 1)) {
        return clearSelection(state);
    }
    const outcome = classifyAttempt(puzzle, state, text);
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
            return { ...selectPath(state, [getNearestCell(state.pointer, gridSize)]), isDragging: true };
        case "dragMove":
            return {
                ...state,
                path: applyDrag(state.path, state.pointer, action.point, gridSize),
                pointer: action.point,
            };
        case "tap":
            return selectPath(state, applyTap(state.path, action.cellIndex, gridSize));
        case "input":
            return {
                ...selectPath(state, findPath(puzzle.board, normalizeInput(action.text)) ?? []),
                typedText: action.text,
            };
        case "submit":
            return submitSelection(puzzle, state);
        case "clear":
            return clearSelection(state);
    }
}
