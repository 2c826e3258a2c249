/** Limits `value` to the range from `minimum` to `maximum`. Gesture callbacks call it on the UI thread. */
export function clampValue(value: number, minimum: number, maximum: number): number {
    "worklet";
    return Math.min(Math.max(value, minimum), maximum);
}
