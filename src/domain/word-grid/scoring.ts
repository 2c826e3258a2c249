import { sum } from "@/utils/collections";

export const MIN_WORD_LENGTH = 3;
const BONUS_DURATION_SEC = 120;

const UNSCORED_LETTER_COUNT = 2;
const POINTS_PER_LETTER = 10;

/** Returns the points of one found word. */
export function scoreWord(text: string): number {
    return (text.length - UNSCORED_LETTER_COUNT) * POINTS_PER_LETTER;
}

/** Returns the points of `texts` without the time bonus. */
export function scoreWords(texts: string[]): number {
    return sum(texts.map(scoreWord));
}

/** Returns the bonus for finishing after `durationSec`. */
export function getTimeBonus(durationSec: number): number {
    return Math.max(0, BONUS_DURATION_SEC - durationSec);
}

/** Returns the final score; null for a game without a found word, which is not scored. */
export function scoreGame(foundTexts: string[], durationSec: number): number | null {
    return foundTexts.length === 0 ? null : scoreWords(foundTexts) + getTimeBonus(durationSec);
}
