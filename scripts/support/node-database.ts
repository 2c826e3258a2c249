import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { Database as Connection, type Statement } from "node-sqlite3-wasm";

import type { Database, Databases, SqlValue } from "@/storage/database";
import { migrateUserDatabase } from "@/storage/user/migrations";

import { DICTIONARY_FILE_NAME, OUTPUT_DIRECTORY } from "./paths";

export type ClosableDatabase = Database & { close(): void };

/** Like expo-sqlite, the adapter compiles a statement on each call, except through `prepareAsync`. */
function adaptConnection(connection: Connection): ClosableDatabase {
    const statements: Statement[] = [];
    return {
        getAllAsync: async <Row>(sql: string, parameters: SqlValue[]) => connection.all(sql, parameters) as Row[],
        getFirstAsync: async <Row>(sql: string, parameters: SqlValue[]) =>
            connection.get(sql, parameters) as Row | null,
        runAsync: async (sql, parameters) => connection.run(sql, parameters),
        prepareAsync: async (sql) => {
            const statement = connection.prepare(sql);
            statements.push(statement);
            return {
                executeAsync: async <Row>(parameters: SqlValue[]) => ({
                    getAllAsync: async () => statement.all(parameters) as Row[],
                }),
            };
        },
        execAsync: async (sql) => connection.exec(sql),
        close() {
            // SQLite keeps the file open while a statement is not finalized.
            statements.forEach((statement) => statement.finalize());
            connection.close();
        },
    };
}

/** Opens an empty in-memory database. */
export function openMemoryDatabase(): Database {
    return adaptConnection(new Connection());
}

/** Opens a private read-only copy of `filePath`, because the driver's lock directory admits one reader at a time. */
function openDatabaseCopy(filePath: string): ClosableDatabase {
    const directory = fs.mkdtempSync(path.join(os.tmpdir(), "slovko-"));
    try {
        const copyPath = path.join(directory, path.basename(filePath));
        fs.copyFileSync(filePath, copyPath);
        const connection = new Connection(copyPath, { readOnly: true });
        // After the first read in exclusive mode SQLite uses only its open descriptor, so the copy can be unlinked.
        connection.exec("PRAGMA locking_mode = EXCLUSIVE; SELECT count(*) FROM sqlite_schema");
        // The driver reads each page through JavaScript, far slower than native SQLite, so cache the whole file.
        connection.exec("PRAGMA cache_size = -65536");
        return adaptConnection(connection);
    } finally {
        fs.rmSync(directory, { recursive: true, force: true });
    }
}

/** Opens the dictionary built in `outputDirectory`. */
export function openDictionary(outputDirectory: string = OUTPUT_DIRECTORY): ClosableDatabase {
    return openDatabaseCopy(path.join(outputDirectory, DICTIONARY_FILE_NAME));
}

/** Pairs `dictionary` with a fresh, migrated in-memory user database. */
export async function openDatabases(dictionary: Database = openDictionary()): Promise<Databases> {
    const user = openMemoryDatabase();
    await migrateUserDatabase(user);
    return { dictionary, user };
}
