import type { Database, PreparedStatement, SqlValue } from "@/storage/database";

const idleStatements = new WeakMap<Database, Map<string, PreparedStatement[]>>();

function getIdleStatements(database: Database, sql: string): PreparedStatement[] {
    const statementsBySql = idleStatements.get(database) ?? new Map<string, PreparedStatement[]>();
    const statements = statementsBySql.get(sql) ?? [];
    idleStatements.set(database, statementsBySql.set(sql, statements));
    return statements;
}

/**
 * Reads all rows of a query that runs on every keystroke. Reusing its statement saves compiling it and two native calls.
 * A statement has one cursor, so overlapping queries each take their own. Closing the database finalizes them.
 */
export async function runPreparedQuery<Row>(database: Database, sql: string, parameters: SqlValue[]): Promise<Row[]> {
    const statements = getIdleStatements(database, sql);
    const statement = statements.pop() ?? (await database.prepareAsync(sql));
    try {
        const cursor = await statement.executeAsync<Row>(parameters);
        return await cursor.getAllAsync();
    } finally {
        statements.push(statement);
    }
}
