import type { LookupResult } from "@/models/lookup";
import type { TextRange } from "@/models/text-range";

/** One word of a text, as written. */
export type GlossedToken = TextRange & {
    /** The phrase that the token belongs to, or else its likeliest lemma; null when the token is unknown. */
    word: LookupResult | null;
    /** The index of the first token of the phrase, which all its tokens share; otherwise the token's own index. */
    headIndex: number;
};
