export type Point = { x: number; y: number };

export type Size = { width: number; height: number };

/** A rectangle with its origin at the top left corner. */
export type Box = Point & Size;
