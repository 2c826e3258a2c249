import type { Size } from "@/models/geometry";

export const MAX_STAR_COUNT = 3;
export const FINAL_STEP = 10;

const STEP_DURATION_SEC = 3;
const FIRST_TWO_STAR_STEP = 3;
const FIRST_ONE_STAR_STEP = 6;

/** Returns how often the circle has grown after `elapsedSec`, from 0 to 10. */
export function getRevealStep(elapsedSec: number): number {
    return Math.min(FINAL_STEP, Math.floor(elapsedSec / STEP_DURATION_SEC));
}

/** Returns the seconds from `elapsedSec` to the next step, from 3 down to 1, or null after the final step. */
export function getSecondsToNextStep(elapsedSec: number): number | null {
    return getRevealStep(elapsedSec) === FINAL_STEP ? null : STEP_DURATION_SEC - (elapsedSec % STEP_DURATION_SEC);
}

/** Returns the circle's radius: 10% of the container's half-diagonal for each step. */
export function getRevealRadius(step: number, container: Size): number {
    return (Math.hypot(container.width, container.height) * step) / (2 * FINAL_STEP);
}

/** Returns the stars that a right guess at `step` earns. */
export function getStarCount(step: number): number {
    if (step < FIRST_TWO_STAR_STEP) {
        return MAX_STAR_COUNT;
    }
    return step < FIRST_ONE_STAR_STEP ? 2 : 1;
}

/** Lists the letters of `word`, spread evenly over the container, with null for each whose center is still hidden. */
export function listVisibleLetters(word: string, step: number): (string | null)[] {
    return Array.from(word, (letter, index) => {
        const relativeDistance = Math.abs(2 * index + 1 - word.length) / word.length;
        return relativeDistance < step / FINAL_STEP ? letter : null;
    });
}

/** Tests whether `guess` is `word`, ignoring case and surrounding spaces. */
export function isCorrectGuess(guess: string, word: string): boolean {
    return guess.trim().toLowerCase() === word.toLowerCase();
}
