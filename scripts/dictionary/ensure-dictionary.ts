import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";

import {
    DATA_DIRECTORY,
    DICTIONARY_FILE_NAME,
    MANIFEST_FILE_NAME,
    OUTPUT_DIRECTORY,
    PROJECT_DIRECTORY,
} from "../support/paths";
import { compileDictionary } from "./compile-dictionary";

const INPUT_HASH_FILE_NAME = "inputs.sha256";

/** The code that the build runs. The lockfile stands for the data packages. */
const CODE_PATHS = [
    "package-lock.json",
    "scripts/dictionary",
    "src/domain/lookup",
    "src/domain/text",
    "src/models",
    "src/storage/dictionary",
    "src/utils/collections.ts",
];

function listFiles(entryPath: string): string[] {
    if (fs.statSync(entryPath).isFile()) {
        return entryPath.endsWith(".test.ts") ? [] : [entryPath];
    }
    return fs
        .readdirSync(entryPath)
        .sort()
        .flatMap((name) => listFiles(path.join(entryPath, name)));
}

function hashInputs(dataDirectory: string): string {
    const hash = createHash("sha256");
    for (const root of [dataDirectory, ...CODE_PATHS.map((codePath) => path.join(PROJECT_DIRECTORY, codePath))]) {
        for (const file of listFiles(root)) {
            hash.update(`\0${path.relative(root, file)}\0`).update(fs.readFileSync(file));
        }
    }
    return hash.digest("hex");
}

/** Builds the dictionary unless its inputs are unchanged. Progress goes to standard error. */
export async function ensureDictionary(
    dataDirectory: string = DATA_DIRECTORY,
    outputDirectory: string = OUTPUT_DIRECTORY,
): Promise<void> {
    const inputHash = hashInputs(dataDirectory);
    const hashPath = path.join(outputDirectory, INPUT_HASH_FILE_NAME);
    const hasOutput = [DICTIONARY_FILE_NAME, MANIFEST_FILE_NAME, INPUT_HASH_FILE_NAME].every((name) =>
        fs.existsSync(path.join(outputDirectory, name)),
    );
    if (hasOutput && fs.readFileSync(hashPath, "utf8") === inputHash) {
        return;
    }
    const startTime = performance.now();
    const reportProgress = (step: string): void =>
        console.error(`[${((performance.now() - startTime) / 1000).toFixed(1)} s] ${step}`);
    fs.rmSync(hashPath, { force: true });
    await compileDictionary({ dataDirectory, outputDirectory, reportProgress });
    fs.writeFileSync(hashPath, inputHash);
}
