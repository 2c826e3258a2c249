import type { Sense } from "@/models/word-detail";

const SEPARATOR = ", ";

type PronouncedSense = Pick<Sense, "ipa">;

function listPronunciations(senses: PronouncedSense[]): string[] {
    return [...new Set(senses.flatMap(({ ipa }) => ipa ?? []))];
}

/** Joins the distinct pronunciations of a heteronym's `senses`, as in "boʊ, baʊ"; null for any other word. */
export function joinPronunciations(senses: PronouncedSense[]): string | null {
    return listPronunciations(senses).join(SEPARATOR) || null;
}

/** Tests whether some of `senses` are pronounced differently from the others. */
export function hasSeveralPronunciations(senses: PronouncedSense[]): boolean {
    return listPronunciations(senses).length > 1;
}
