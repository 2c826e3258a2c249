import dictionaryAssetId from "@/assets/generated/dictionary.db";
import dictionaryManifest from "@/assets/generated/dictionary.json";
import { type DictionaryDirectory, installDictionary } from "@/services/install-dictionary";
import { nativePackages } from "@/services/native-packages";
import type { Database, Databases } from "@/storage/database";

async function openDictionary(): Promise<Database> {
    const { Asset } = nativePackages.loadAsset();
    const { Directory, File, Paths } = nativePackages.loadFileSystem();
    // Auto Backup skips the cache directory. Elsewhere the dictionary would exhaust its quota and stop all backups.
    const directory = new Directory(Paths.cache, "dictionary");
    directory.create({ idempotent: true });

    const dictionaryDirectory: DictionaryDirectory = {
        listFileNames: () => directory.list().map((entry) => entry.name),
        async copyAsset(fileName) {
            const asset = await Asset.fromModule(dictionaryAssetId).downloadAsync();
            await new File(asset.localUri ?? asset.uri).move(new File(directory, fileName));
        },
        renameFile: (fileName, newFileName) => new File(directory, fileName).rename(newFileName),
        deleteFile: (fileName) => new File(directory, fileName).delete(),
    };
    const fileName = await installDictionary(dictionaryDirectory, dictionaryManifest.contentHash);
    return nativePackages.loadSqlite().openDatabaseAsync(fileName, {}, directory.uri);
}

async function openUserDatabase(): Promise<Database> {
    const user = await nativePackages.loadSqlite().openDatabaseAsync("user.db");
    await user.execAsync("PRAGMA journal_mode = WAL");
    return user;
}

/** Opens the device's copy of the bundled dictionary and the user database. */
export async function openDatabases(): Promise<Databases> {
    const [dictionary, user] = await Promise.all([openDictionary(), openUserDatabase()]);
    return { dictionary, user };
}
