import fs from "node:fs";
import path from "node:path";

import { DATA_DIRECTORY, DICTIONARY_FILE_NAME, MANIFEST_FILE_NAME, OUTPUT_DIRECTORY } from "../support/paths";
import { hashInputs } from "./input-hash";

const INPUT_HASH_FILE_NAME = "inputs.sha256";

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
    // Loading the compiler takes longer than the check above.
    const { compileDictionary } = await import("./compile-dictionary");
    await compileDictionary({ dataDirectory, outputDirectory, reportProgress });
    fs.writeFileSync(hashPath, inputHash);
}
