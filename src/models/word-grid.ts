import type { MatchedForm } from "@/models/lookup";

export const GRID_SIZES = [4, 5, 6, 7, 8];

/** `letters` are lowercase, row by row. A cell index is an index into them. */
export type Board = { gridSize: number; letters: string[] };

/** The cell indexes that spell a word, in order. */
export type CellPath = number[];

/** A spelling that the grid accepts. `form` is null when `text` is the headword. */
export type GridWord = { text: string; headword: string; form: MatchedForm | null; frequencyRank: number };
export type BoardWord = GridWord & { path: CellPath };

/** Equal keys give equal boards. */
export type PuzzleKey = { gridSize: number; seed: number };

/** A board with every word that it holds. */
export type Puzzle = { board: Board; words: BoardWord[] };

export type GameScore = { gridSize: number; score: number; durationSec: number; playedAt: string };

/** `foundTexts` are newest first. */
export type FinishedGame = Pick<GameScore, "durationSec" | "playedAt"> & { foundTexts: string[] };
