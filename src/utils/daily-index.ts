import { millisecondsInDay } from "date-fns/constants";

/** A stride of this fraction of the list keeps the indexes of nearby days far apart. */
const GOLDEN_RATIO_CONJUGATE = 0.618;

function getGreatestCommonDivisor(first: number, second: number): number {
    return second === 0 ? first : getGreatestCommonDivisor(second, first % second);
}

/** Returns the list index for `dateKey` (YYYY-MM-DD). No index repeats within `itemCount` days. */
export function getDailyIndex(dateKey: string, itemCount: number): number {
    let stride = Math.round(itemCount * GOLDEN_RATIO_CONJUGATE);
    while (getGreatestCommonDivisor(stride, itemCount) !== 1) {
        stride += 1;
    }
    const dayNumber = Math.abs(Date.parse(dateKey) / millisecondsInDay);
    return (dayNumber * stride) % itemCount;
}
