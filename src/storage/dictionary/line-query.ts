import type { Database, SqlValue } from "@/storage/database";
import { runPreparedQuery } from "@/storage/prepared-query";

/** Returns the result column for `queryLines`, with one line for each row's value of the SQL `expression`. */
export function aggregateLines(expression: string): string {
    return `group_concat(${expression}, char(10)) AS lines`;
}

/** Reads the unordered rows of an `aggregateLines` query. One long value transfers far faster than many short ones. */
export async function queryLines(dictionary: Database, sql: string, parameters: SqlValue[]): Promise<string[]> {
    const rows = await runPreparedQuery<{ lines: string | null }>(dictionary, sql, parameters);
    return rows[0].lines?.split("\n") ?? [];
}
