import type { Database } from "@/storage/database";

class InjectedError extends Error {}

function injectFailure(database: Database, failingCallIndex: number): Database {
    let callIndex = 0;
    async function interceptCall<Result>(call: () => Promise<Result>) {
        if (callIndex++ === failingCallIndex) {
            throw new InjectedError(`Injected failure of database call ${failingCallIndex}`);
        }
        return call();
    }
    return {
        getAllAsync: (sql, parameters) => interceptCall(() => database.getAllAsync(sql, parameters)),
        getFirstAsync: (sql, parameters) => interceptCall(() => database.getFirstAsync(sql, parameters)),
        runAsync: (sql, parameters) => interceptCall(() => database.runAsync(sql, parameters)),
        prepareAsync: (sql) => interceptCall(() => database.prepareAsync(sql)),
        execAsync: (sql) => interceptCall(() => database.execAsync(sql)),
    };
}

/**
 * Runs `operation` with its first database call failing, then its second, and so on until it succeeds.
 * Calls `assertUnchanged` after each failure, and returns the number of failures.
 */
export async function failEachCall(
    database: Database,
    operation: (failingDatabase: Database) => Promise<unknown>,
    assertUnchanged: () => Promise<void>,
) {
    for (let callIndex = 0; ; callIndex++) {
        try {
            await operation(injectFailure(database, callIndex));
            return callIndex;
        } catch (error) {
            expect(error).toBeInstanceOf(InjectedError);
            await assertUnchanged();
        }
    }
}

/** Rejects the next `runAsync` call of `database` with SQLite's error for a full disk. */
export function failNextWrite(database: Database) {
    jest.spyOn(database, "runAsync").mockRejectedValueOnce(new Error("database or disk is full"));
}
