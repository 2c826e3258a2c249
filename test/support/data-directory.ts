import fs from "node:fs";
import os from "node:os";
import path from "node:path";

/** Writes `files`, given as content by relative path, into `directory`. */
export function writeFiles(directory: string, files: Record<string, string | Uint8Array>) {
    for (const [relativePath, content] of Object.entries(files)) {
        const filePath = path.join(directory, relativePath);
        fs.mkdirSync(path.dirname(filePath), { recursive: true });
        fs.writeFileSync(filePath, content);
    }
}

/** Calls `read` on a temporary data directory that holds `files`. */
export function readDataFiles<Result>(files: Record<string, string>, read: (dataDirectory: string) => Result) {
    const dataDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "slovko-"));
    try {
        writeFiles(dataDirectory, files);
        return read(dataDirectory);
    } finally {
        fs.rmSync(dataDirectory, { recursive: true });
    }
}
