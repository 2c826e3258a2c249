/** UTF-16 offsets into a text. `end` is exclusive. */
export type TextRange = { start: number; end: number };
