import type { GlossedToken } from "@/domain/glossing/glossed-token";
import { LEVELS } from "@/models/level";

/** A long text starts with a word from its first lines. */
const MAX_CANDIDATE_COUNT = 25;
const UNKNOWN_WORD_SCORE = -1;
const UNGRADED_WORD_SCORE = LEVELS.length;
const PHRASE_SCORE = LEVELS.length + 1;

function scoreDifficulty({ word }: GlossedToken): number {
    if (word === null) {
        return UNKNOWN_WORD_SCORE;
    }
    if (word.headword.includes(" ")) {
        return PHRASE_SCORE;
    }
    return word.level === null ? UNGRADED_WORD_SCORE : LEVELS.indexOf(word.level);
}

/** Selects the token at `offset`, or without one the first phrase or else the hardest word. */
export function selectToken(tokens: GlossedToken[], offset?: number): GlossedToken | undefined {
    if (offset !== undefined) {
        return tokens.find((token) => token.end > offset) ?? tokens.at(-1);
    }
    const scores = tokens.slice(0, MAX_CANDIDATE_COUNT).map(scoreDifficulty);
    return tokens[scores.indexOf(Math.max(...scores))];
}
