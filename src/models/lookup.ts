import type { Language } from "@/models/language";
import type { WordSummary } from "@/models/word";

export type MatchType = "exact" | "inflection" | "unaccented" | "prefix" | "typo";

/** How a form relates to its headword. Slovak forms are all `form`. */
export type FormKind =
    | "plural"
    | "possessive"
    | "present"
    | "past"
    | "pastParticiple"
    | "presentParticiple"
    | "comparative"
    | "superlative"
    | "contraction"
    | "form";

export type MatchedForm = { text: string; kind: FormKind; isNegated: boolean };

export type LookupResult = WordSummary & {
    matchType: MatchType;
    /** The inflected or negated form that the query matched; null when it matched the headword. */
    form: MatchedForm | null;
};

export type LookupResponse = {
    /** The detected language; null when neither the query's letters nor an index identifies it. */
    lang: Language | null;
    results: LookupResult[];
};
