/** Formats whole seconds as minutes and seconds, such as "1:05". */
export function formatDuration(durationSec: number): string {
    return `${Math.floor(durationSec / 60)}:${String(durationSec % 60).padStart(2, "0")}`;
}
