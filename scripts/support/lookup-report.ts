import type { LookupResponse, LookupResult } from "@/models/lookup";
import type { Databases } from "@/storage/database";
import { lookupWord } from "@/storage/words/lookup-storage";
import { getWordDetail } from "@/storage/words/word-detail-storage";

export type ReportedResult = Pick<LookupResult, "headword" | "lang" | "matchType" | "meanings">;
type LookupReport = { query: string; lang: LookupResponse["lang"]; results: ReportedResult[] };

const RESULT_LIMIT = 8;

async function describeResult(
    databases: Databases,
    { headword, lang, matchType }: LookupResult,
): Promise<ReportedResult> {
    const detail = await getWordDetail(databases, { lang, headword });
    const translations = (detail?.entries ?? [])
        .flatMap((entry) => entry.senses)
        .flatMap((sense) => sense.translations);
    return { headword, lang, matchType, meanings: [...new Set(translations.map(({ text }) => text))] };
}

/** Looks up `query` as the app does, and gives each result all of its meanings in display order. */
export async function createLookupReport(databases: Databases, query: string): Promise<LookupReport> {
    const { lang, results } = await lookupWord(databases, query, RESULT_LIMIT);
    return { query, lang, results: await Promise.all(results.map((result) => describeResult(databases, result))) };
}
