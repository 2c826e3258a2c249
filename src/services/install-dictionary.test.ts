import { mkdtempSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { type DictionaryDirectory, installDictionary } from "@/services/install-dictionary";

let directoryPath: string;

beforeEach(() => {
    directoryPath = mkdtempSync(path.join(tmpdir(), "slovko-dictionary-"));
});

afterEach(() => rmSync(directoryPath, { recursive: true }));

function resolveFile(fileName: string) {
    return path.join(directoryPath, fileName);
}

function createDirectory(assetContent: string): DictionaryDirectory {
    return {
        listFileNames: () => readdirSync(directoryPath),
        // Like the device's implementation, this refuses to overwrite a file.
        copyAsset: async (fileName) => writeFileSync(resolveFile(fileName), assetContent, { flag: "wx" }),
        renameFile: (fileName, newFileName) => renameSync(resolveFile(fileName), resolveFile(newFileName)),
        deleteFile: (fileName) => rmSync(resolveFile(fileName)),
    };
}

function readFiles() {
    return Object.fromEntries(
        readdirSync(directoryPath).map((name) => [name, readFileSync(resolveFile(name), "utf8")]),
    );
}

test("copies the asset under its content hash", async () => {
    await expect(installDictionary(createDirectory("words"), "a1")).resolves.toBe("dictionary-a1.db");
    expect(readFiles()).toEqual({ "dictionary-a1.db": "words" });
});

test("does not copy an installed version again", async () => {
    await installDictionary(createDirectory("first copy"), "a1");
    await installDictionary(createDirectory("second copy"), "a1");
    expect(readFiles()).toEqual({ "dictionary-a1.db": "first copy" });
});

test("replaces the previous version after an update", async () => {
    await installDictionary(createDirectory("old words"), "a1");
    await installDictionary(createDirectory("new words"), "b2");
    expect(readFiles()).toEqual({ "dictionary-b2.db": "new words" });
});

test("an interrupted first copy recovers at the next start", async () => {
    async function copyAsset(fileName: string) {
        writeFileSync(resolveFile(fileName), "wo");
        throw new Error("Interrupted");
    }
    await expect(installDictionary({ ...createDirectory("words"), copyAsset }, "a1")).rejects.toThrow("Interrupted");

    await installDictionary(createDirectory("words"), "a1");
    expect(readFiles()).toEqual({ "dictionary-a1.db": "words" });
});
