const ROUND_MULTIPLIERS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];

/** Returns the smallest axis maximum that holds `maxValue` and gives `sectionCount` sections of a round integer size. */
export function getAxisMaximum(maxValue: number, sectionCount: number): number {
    const minStep = Math.max(1, maxValue / sectionCount);
    const magnitude = 10 ** Math.floor(Math.log10(minStep));
    const steps = ROUND_MULTIPLIERS.map((multiplier) => multiplier * magnitude);
    return Math.min(...steps.filter((step) => step >= minStep && Number.isInteger(step))) * sectionCount;
}
