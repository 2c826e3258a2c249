/** Lengths as fractions of a cell's size. */
export const TILE_SIZE = 0.88;
export const TILE_RADIUS = 0.18;
export const SELECTED_TILE_SIZE = 0.76;
export const LETTER_SIZE = 0.42;
export const PATH_WIDTH = 0.2;

/** `accent` marks a selection in progress; the others mark the outcome of an attempt. */
export type PathColor = "accent" | "success" | "error" | "muted";

export const OUTCOME_STYLES = {
    accepted: { color: "success", icon: "checkmark-circle" },
    duplicate: { color: "muted", icon: "repeat" },
    tooShort: { color: "muted", icon: "information-circle" },
    notOnBoard: { color: "error", icon: "close-circle" },
    unknown: { color: "error", icon: "close-circle" },
} as const;
