import type { Database } from "@/storage/database";
import { createSerialQueue } from "@/utils/serial-queue";

const enqueueTransaction = createSerialQueue();

async function executeTransaction<Result>(database: Database, task: () => Promise<Result>): Promise<Result> {
    await database.execAsync("BEGIN IMMEDIATE");
    try {
        const result = await task();
        await database.execAsync("COMMIT");
        return result;
    } catch (error) {
        // SQLite rolls back by itself after a full disk or an I/O error; ROLLBACK then fails and would mask the cause.
        await database.execAsync("ROLLBACK").catch(() => undefined);
        throw error;
    }
}

/**
 * Runs `task` in one transaction, after every earlier transaction on `database` has ended.
 * Every write goes through this function, because the connection is shared. Nested calls deadlock.
 */
export function runInTransaction<Result>(database: Database, task: () => Promise<Result>): Promise<Result> {
    return enqueueTransaction(database, () => executeTransaction(database, task));
}
