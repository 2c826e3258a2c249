import fs from "node:fs";
import os from "node:os";
import path from "node:path";

/** Calls `read` on a temporary data directory that holds `files`, given as text by relative path. */
export function readDataFiles<Result>(files: Record<string, string>, read: (dataDirectory: string) => Result) {
    const dataDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "slovko-"));
    try {
        for (const [file, text] of Object.entries(files)) {
            fs.mkdirSync(path.join(dataDirectory, path.dirname(file)), { recursive: true });
            fs.writeFileSync(path.join(dataDirectory, file), text);
        }
        return read(dataDirectory);
    } finally {
        fs.rmSync(dataDirectory, { recursive: true });
    }
}
