export const IMPORTANT_LEVELS = ["A1", "A2", "B1", "B2", "C1"] as const;
export type Difficulty = (typeof IMPORTANT_LEVELS)[number];

/** CEFR levels in ascending difficulty. Only frequency bands assign C2. */
export const LEVELS = [...IMPORTANT_LEVELS, "C2"] as const;
export type Level = (typeof LEVELS)[number];

/** Tests whether `level` is A1 or A2. */
export function isEasyLevel(level: Level | null): boolean {
    return level === "A1" || level === "A2";
}
