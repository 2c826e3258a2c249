import { type Dispatch, useEffect, useReducer } from "react";

import { useServices } from "@/context/runtime-context";
import { type GameAction, type GameState, INITIAL_GAME_STATE, reduceGameState } from "@/domain/word-grid/game-state";
import type { Puzzle } from "@/models/word-grid";

/** Holds the selection and found words of a game on `puzzle`, with haptics for each letter and attempt. */
export function useGridGame(puzzle: Puzzle): [GameState, Dispatch<GameAction>] {
    const { haptics } = useServices();
    const [state, dispatch] = useReducer(
        (previousState: GameState, action: GameAction) => reduceGameState(puzzle, previousState, action),
        INITIAL_GAME_STATE,
    );
    const { path, lastAttempt } = state;

    useEffect(() => {
        if (path.length > 0) {
            haptics.playSelection();
        }
    }, [haptics, path]);

    useEffect(() => {
        if (lastAttempt?.outcome === "accepted") {
            haptics.playSuccess();
        } else if (lastAttempt !== null) {
            haptics.playError();
        }
    }, [haptics, lastAttempt]);

    return [state, dispatch];
}
