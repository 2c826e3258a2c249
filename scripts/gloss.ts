import fs from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";

import {
    type EncodingOption,
    MAX_DOCUMENT_SIZE,
    readDocument,
    type ReadFailureReason,
} from "@/domain/documents/document-reading";

import { ensureDictionary } from "./dictionary/ensure-dictionary";
import { createGlossExport } from "./support/gloss-export";
import { openDatabases } from "./support/node-database";
import { runScript } from "./support/run-script";

const USAGE = "Usage: npm run --silent gloss -- FILE [--encoding LABEL]";

const FAILURE_MESSAGES: Record<ReadFailureReason, string> = {
    tooLarge: `File too large: the size limit is ${MAX_DOCUMENT_SIZE} bytes.`,
    empty: "Empty file: it contains no text.",
    binary: "Unreadable file: it contains NUL, so it is binary or UTF-16 without a byte order mark.",
    corrupt: "Unreadable file: its bytes are invalid in the encoding that its byte order mark declares.",
};

function describeEncodingOptions(encodingLabel: string, options: EncodingOption[]): string {
    return [
        `Unreadable file: it is not valid ${encodingLabel}. Pass the encoding whose preview is correct:`,
        ...options.map(({ encoding, preview }) => `  --encoding ${encoding}  ${JSON.stringify(preview)}`),
    ].join("\n");
}

runScript(async () => {
    const { values, positionals } = parseArgs({
        options: { encoding: { type: "string", default: "utf-8" } },
        allowPositionals: true,
    });
    if (positionals.length !== 1) {
        throw new Error(USAGE);
    }
    // npm runs scripts in the project root, and passes the caller's working directory as INIT_CWD.
    const filePath = path.resolve(process.env.INIT_CWD ?? "", positionals[0]);
    const { size } = await fs.stat(filePath);
    const result = await readDocument({ size, readBytes: () => fs.readFile(filePath) }, values.encoding);
    if (result.status === "failed") {
        throw new Error(FAILURE_MESSAGES[result.reason]);
    }
    if (result.status === "unknownEncoding") {
        throw new Error(describeEncodingOptions(values.encoding, result.options));
    }
    await ensureDictionary();
    const content = await createGlossExport(await openDatabases(), result.text);
    // Unlike a direct write, console.log tolerates a closed pipe. It restores the final line break.
    console.log(content.slice(0, -1));
});
