import type { Database, Databases } from "@/storage/database";

import { openDatabases, openDictionary } from "../../scripts/support/node-database";

let dictionary: Database | undefined;

/** Opens the built dictionary, copied once for each test file, and a fresh, migrated in-memory user database. */
export function openTestDatabases(): Promise<Databases> {
    dictionary ??= openDictionary();
    // A new object keeps one test's spies away from the next test.
    return openDatabases({ ...dictionary });
}
