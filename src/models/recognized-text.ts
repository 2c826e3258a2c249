import type { Box } from "@/models/geometry";

/** An upright image file and its size in pixels. */
export type ImageFile = { uri: string; width: number; height: number };

/** `box` is in image pixels. */
export type RecognizedWord = { text: string; box: Box };
export type RecognizedLine = RecognizedWord & { words: RecognizedWord[] };

/** A paragraph. Its `text` joins the lines with "\n". */
export type RecognizedBlock = RecognizedWord & { lines: RecognizedLine[] };
