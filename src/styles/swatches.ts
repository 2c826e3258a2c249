export const SWATCH_COLORS = {
    black: "#000000",
    graphite: "#24282c",
    navy: "#0f2a47",
    pine: "#10302a",
    cocoa: "#33241a",
    wine: "#3b1424",
    blue: "#17408b",
    green: "#14532d",
    brown: "#5c3a1a",
    red: "#8c1c1c",
    purple: "#552583",
    white: "#ffffff",
    cream: "#fdf6e3",
    mint: "#e9f7ee",
    sky: "#e8f2fc",
    lavender: "#f1ecfb",
    rose: "#fdeef1",
    yellow: "#ffe08a",
    lightGreen: "#a7efc0",
    lightBlue: "#a9d4ff",
    lilac: "#d5c2ff",
    pink: "#ffbfd3",
};

export type SwatchName = keyof typeof SWATCH_COLORS;

/** One row for light backgrounds, then one for dark backgrounds. */
export const FONT_SWATCHES: SwatchName[] = [
    "black",
    "brown",
    "green",
    "blue",
    "purple",
    "red",
    "white",
    "yellow",
    "lightGreen",
    "lightBlue",
    "lilac",
    "pink",
];

/** One row of light colors, then one of dark colors. */
export const BACKGROUND_SWATCHES: SwatchName[] = [
    "white",
    "cream",
    "mint",
    "sky",
    "lavender",
    "rose",
    "black",
    "cocoa",
    "pine",
    "navy",
    "graphite",
    "wine",
];
