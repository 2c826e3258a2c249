import type { Databases } from "@/storage/database";

import { type ClosableDatabase, openDatabases, openDictionary } from "../../scripts/support/node-database";

let dictionary: ClosableDatabase | undefined;

// Otherwise a worker frees every file's copy as it exits, which takes longer than Jest's exit timeout.
afterAll(() => dictionary?.close());

/** Opens the built dictionary, copied once for each test file, and a fresh, migrated in-memory user database. */
export function openTestDatabases(): Promise<Databases> {
    dictionary ??= openDictionary();
    // A new object keeps one test's spies away from the next test.
    return openDatabases({ ...dictionary });
}
