import type { GlossedToken } from "@/domain/glossing/glossed-token";
import type { Language } from "@/models/language";
import type { LookupResult } from "@/models/lookup";
import type { WordSummary } from "@/models/word";

/** `timing` is the timing line and `markup` the text with its tags, both exactly as written. */
type Cue = { timing: string; markup: string };

/** A subtitle cue or a line of plain text. */
export type Block = {
    /** The block as written, with the blank lines before it. */
    source: string;
    /** The readable text, without a cue number, a timing line or tags. */
    text: string;
    cue: Cue | null;
};

/** One list item: a block, or a part of a long one. `endOffset` is roughly where it ends in the document. */
export type Passage = { block: Block; text: string; endOffset: number };

/** `glosses` are the distinct words of `tokens`. */
export type GlossedPassage = Passage & { tokens: GlossedToken[]; glosses: LookupResult[] };

/** `sentence` is the text in which `word` first occurs. */
export type VocabularyItem = { word: WordSummary; occurrenceCount: number; sentence: string };

/** The glossed start of a document; all of it once `progressPercent` is 100. */
export type GlossedDocument = {
    lang: Language;
    passages: GlossedPassage[];
    vocabulary: VocabularyItem[];
    progressPercent: number;
};
