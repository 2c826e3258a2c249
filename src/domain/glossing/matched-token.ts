import { hasNameSpelling } from "@/domain/glossing/english-names";
import { findFunctionTag, getFormTag, SUBJECT_WITH_CLITIC, type Tag } from "@/domain/glossing/english-tags";
import { filterEntriesByForm } from "@/domain/lookup/form-entries";
import type { TokenResult } from "@/domain/lookup/word-record";
import type { Language } from "@/models/language";
import type { LookupResult } from "@/models/lookup";

/** A token read as one part of speech of one lemma. `result` has only the meanings of that part of speech. */
export type TokenReading = { result: LookupResult; tag: Tag };

/** A token with its readings in the text's language, likeliest first. */
export type MatchedToken = {
    text: string;
    readings: TokenReading[];
    isCapitalized: boolean;
    /** The tag that the previous token's context rules assume for this one. */
    lookaheadTag: Tag;
};

function getLookaheadTag(text: string, readings: TokenReading[]): Tag {
    if (readings.length === 0 || hasNameSpelling(text)) {
        return "name";
    }
    return SUBJECT_WITH_CLITIC.test(text) ? "subject" : readings[0].tag;
}

/** "leaves" is indexed as a present tense of "leave", so the noun "leave" ranks after "leaf". */
function isSecondaryReading({ result: { form }, tag }: TokenReading): boolean {
    return (tag === "plural" && form?.kind === "present") || (tag === "presentVerb" && form?.kind === "plural");
}

/** Splits the `results` in `lang` of the token `text` by part of speech. */
export function createMatchedToken(text: string, results: TokenResult[], lang: Language): MatchedToken {
    const functionTag = lang === "en" ? findFunctionTag(text) : undefined;
    const readings: TokenReading[] = [];
    for (const { result, entries } of results.filter(({ result }) => result.lang === lang)) {
        for (const { pos, meanings } of filterEntriesByForm(entries, result.form)) {
            // The noun "will" is no function word.
            const tag = functionTag && pos !== "noun" ? functionTag : getFormTag(text, pos, result.form);
            readings.push({ result: { ...result, meanings }, tag });
        }
    }
    readings.sort((left, right) => Number(isSecondaryReading(left)) - Number(isSecondaryReading(right)));
    const isCapitalized = text[0] !== text[0].toLowerCase();
    return { text, readings, isCapitalized, lookaheadTag: getLookaheadTag(text, readings) };
}
