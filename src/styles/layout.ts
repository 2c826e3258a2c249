/** The horizontal padding of a screen in dp, which the class `px-4` also gives. */
export const GUTTER = 16;

/** The minimum width and height of a touch target in dp. */
export const MIN_TARGET_SIZE = 48;
