const DAY_MS = 86_400_000;

/** Steps of this share of the list keep the words of nearby days far apart in the alphabet. */
const GOLDEN_RATIO_CONJUGATE = 0.618;

function getGreatestCommonDivisor(first: number, second: number): number {
    return second === 0 ? first : getGreatestCommonDivisor(second, first % second);
}

/** Returns the index of the word for `dateKey` (YYYY-MM-DD). No index repeats within `wordCount` days. */
export function getWordOfDayIndex(dateKey: string, wordCount: number): number {
    let stride = Math.round(wordCount * GOLDEN_RATIO_CONJUGATE);
    while (getGreatestCommonDivisor(stride, wordCount) !== 1) {
        stride += 1;
    }
    const dayNumber = Math.abs(Date.parse(dateKey) / DAY_MS);
    return (dayNumber * stride) % wordCount;
}
