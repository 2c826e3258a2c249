import type { Database as Connection, JSValue } from "node-sqlite3-wasm";

import type { BuildContext } from "../build-context";

/** Creates and fills the tables of one topic. */
export type TableWriter = (connection: Connection, context: BuildContext) => void;

/** Inserts `rows`, whose values are in the column order of `table`. */
export function insertRows(connection: Connection, table: string, rows: JSValue[][]): void {
    if (rows.length === 0) {
        return;
    }
    const statement = connection.prepare(`INSERT INTO ${table} VALUES (${rows[0].map(() => "?").join()})`);
    try {
        rows.forEach((row) => statement.run(row));
    } finally {
        statement.finalize();
    }
}
