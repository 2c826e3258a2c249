import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { Database as Connection } from "node-sqlite3-wasm";

import { DICTIONARY_FILE_NAME, MANIFEST_FILE_NAME } from "../support/paths";
import { type BuildContext, createBuildContext } from "./build-context";
import { assertNoIssues } from "./lexicon/data-reader";
import { readLexicon } from "./lexicon/lexicon";
import { validateLexicon } from "./lexicon/validation";
import { loadSources } from "./sources/sources";
import { TABLE_WRITERS } from "./table-writers";

export type BuildOptions = { dataDirectory: string; outputDirectory: string; reportProgress: (step: string) => void };
type Manifest = { contentHash: string; englishHeadwordCount: number; slovakHeadwordCount: number };

const CONTENT_HASH_LENGTH = 16;

function writeDatabase(filePath: string, context: BuildContext, { reportProgress }: BuildOptions): void {
    const connection = new Connection(filePath);
    try {
        connection.exec("PRAGMA journal_mode = OFF; PRAGMA synchronous = OFF; PRAGMA cache_size = -131072; BEGIN");
        for (const { name, write } of TABLE_WRITERS) {
            reportProgress(`Writing ${name}`);
            write(connection, context);
        }
        connection.exec("COMMIT; PRAGMA temp_store = MEMORY; VACUUM");
    } finally {
        connection.close();
    }
}

function createManifest(filePath: string, { words }: BuildContext): Manifest {
    return {
        contentHash: createHash("sha256").update(fs.readFileSync(filePath)).digest("hex").slice(0, CONTENT_HASH_LENGTH),
        englishHeadwordCount: words.filter((word) => word.lang === "en").length,
        slovakHeadwordCount: words.filter((word) => word.lang === "sk").length,
    };
}

/** Compiles the database and its manifest. Rejects invalid data, listing every error, and then changes no output. */
export async function compileDictionary(options: BuildOptions): Promise<void> {
    const { dataDirectory, outputDirectory, reportProgress } = options;
    reportProgress("Loading the data packages");
    const sources = await loadSources();
    reportProgress("Validating the lexicon");
    const { lexicon, issues } = readLexicon(dataDirectory);
    assertNoIssues([...issues, ...validateLexicon(lexicon, sources)]);
    reportProgress("Compiling the words");
    const context = createBuildContext(dataDirectory, lexicon, sources);

    fs.mkdirSync(outputDirectory, { recursive: true });
    const stagingDirectory = fs.mkdtempSync(path.join(outputDirectory, ".staging-"));
    try {
        const databasePath = path.join(stagingDirectory, DICTIONARY_FILE_NAME);
        writeDatabase(databasePath, context, options);
        const manifest = createManifest(databasePath, context);
        fs.writeFileSync(path.join(stagingDirectory, MANIFEST_FILE_NAME), `${JSON.stringify(manifest, null, 2)}\n`);
        for (const name of [DICTIONARY_FILE_NAME, MANIFEST_FILE_NAME]) {
            fs.renameSync(path.join(stagingDirectory, name), path.join(outputDirectory, name));
        }
        reportProgress(
            `Built ${manifest.englishHeadwordCount} English and ${manifest.slovakHeadwordCount} Slovak headwords`,
        );
    } finally {
        fs.rmSync(stagingDirectory, { recursive: true, force: true });
    }
}
