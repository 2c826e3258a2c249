import type { Database } from "@/storage/database";

import type { FakeServices } from "../fakes/create-fake-services";

/** `pending` holds every query until the mode changes; `failing` rejects every query. */
export type DatabaseControl = { mode: "normal" | "pending" | "failing" };

const POLL_INTERVAL_MS = 50;

function controlDatabase(database: Database, control: DatabaseControl): Database {
    async function runQuery<Result>(query: () => Promise<Result>): Promise<Result> {
        while (control.mode === "pending") {
            await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
        }
        if (control.mode === "failing") {
            throw new Error('databaseControl.mode is "failing"');
        }
        return query();
    }

    return {
        getAllAsync: (sql, parameters) => runQuery(() => database.getAllAsync(sql, parameters)),
        getFirstAsync: (sql, parameters) => runQuery(() => database.getFirstAsync(sql, parameters)),
        runAsync: (sql, parameters) => runQuery(() => database.runAsync(sql, parameters)),
        execAsync: (sql) => database.execAsync(sql),
        async prepareAsync(sql) {
            const statement = await database.prepareAsync(sql);
            return { executeAsync: (parameters) => runQuery(() => statement.executeAsync(parameters)) };
        },
    };
}

/** Returns the control with which the preview shows any screen's loading and error states. */
export function connectDatabaseControl(services: FakeServices): DatabaseControl {
    const control: DatabaseControl = { mode: "normal" };
    const { openDatabases } = services;
    services.openDatabases = async () => {
        const { dictionary, user } = await openDatabases();
        return { dictionary: controlDatabase(dictionary, control), user: controlDatabase(user, control) };
    };
    return control;
}
