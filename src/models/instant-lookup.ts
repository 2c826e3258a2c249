import type { LookupResult } from "@/models/lookup";

export const MAX_INSTANT_TEXT_LENGTH = 5000;

/** What the Instant Window is asked to explain. */
export type TextSelection = {
    text: string;
    /** An offset inside the selected word of `text`. Without it, the window selects a word itself. */
    offset?: number;
    /** The lemma that the user chose, which overrides the likeliest one. */
    word?: LookupResult;
};
