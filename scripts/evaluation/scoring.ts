import type { Databases } from "@/storage/database";
import { sum } from "@/utils/collections";

import { createLookupReport } from "../support/lookup-report";
import type { EvaluationRow, EvaluationSet } from "./evaluation-sets";

const HEADER = "query\texpected\tweight";

/** Parses a tab-separated set. Throws an error that names `fileName` and the first malformed line. */
export function parseEvaluationRows(fileName: string, content: string): EvaluationRow[] {
    const [header, ...lines] = content.trimEnd().split(/\r?\n/);
    if (header !== HEADER || lines.length === 0) {
        throw new Error(`${fileName}:1: expected the header ${JSON.stringify(HEADER)} and at least one row`);
    }
    return lines.map((line, index) => {
        const [query, expected, weight] = line.split("\t");
        if (!(Number(weight) > 0)) {
            throw new Error(`${fileName}:${index + 2}: expected three columns and a positive weight`);
        }
        return { query, expected: expected.toLowerCase().split("|"), weight: Number(weight) };
    });
}

/** Computes the weighted percentage of `rows` that are hits. */
export async function scoreRows(
    databases: Databases,
    set: EvaluationSet,
    rows: EvaluationRow[],
): Promise<{ percent: number; misses: EvaluationRow[] }> {
    const misses: EvaluationRow[] = [];
    for (const row of rows) {
        const report = await createLookupReport(databases, row.query);
        const results = report.results.filter(({ lang }) => lang === set.lang);
        if (!set.isHit(results, row)) {
            misses.push(row);
        }
    }
    const missedShare = sum(misses.map(({ weight }) => weight)) / sum(rows.map(({ weight }) => weight));
    return { percent: 100 * (1 - missedShare), misses };
}
