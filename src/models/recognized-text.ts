/** A rectangle in image pixels, with the origin at the top left corner. */
export type Box = { x: number; y: number; width: number; height: number };

/** An upright image file and its size in pixels. */
export type ImageFile = { uri: string; width: number; height: number };

export type RecognizedWord = { text: string; box: Box };
export type RecognizedLine = RecognizedWord & { words: RecognizedWord[] };

/** A paragraph. Its `text` joins the lines with "\n". */
export type RecognizedBlock = RecognizedWord & { lines: RecognizedLine[] };
