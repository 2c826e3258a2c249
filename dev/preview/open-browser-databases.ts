import { Asset } from "expo-asset";
import { deserializeDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import dictionaryAssetId from "@/assets/generated/dictionary.db";
import type { Databases } from "@/storage/database";

/** Opens the dictionary in memory and the user database in the origin's private file system. */
export async function openBrowserDatabases(): Promise<Databases> {
    const { uri } = Asset.fromModule(dictionaryAssetId);
    const response = await fetch(uri, { cache: "no-store" });
    if (!response.ok) {
        throw new Error(`GET ${uri} returned status ${response.status}`);
    }
    // The SQLite worker fails when a second database opens while it is still initializing.
    const dictionary = await deserializeDatabaseAsync(new Uint8Array(await response.arrayBuffer()));
    const user = await openDatabaseAsync("user.db");
    return { dictionary, user };
}
