import fs from "node:fs";
import path from "node:path";
import type { z } from "zod";

/** `file` is relative to the data directory; `line` is one-based. */
export type Location = { file: string; line: number };
export type LexiconIssue = Location & { message: string };

type DataReader = {
    issues: LexiconIssue[];
    /** Parses a file, or each file of a directory. The keys of `schema` name the fields in order. */
    readRows: <Schema extends z.ZodObject>(relativePath: string, schema: Schema) => (z.output<Schema> & Location)[];
};

export const FIELD_SEPARATOR = "|";

/** Lists the text files at `relativePath`, which names a file or a directory; a missing path has none. */
export function listDataFiles(dataDirectory: string, relativePath: string): string[] {
    const absolutePath = path.join(dataDirectory, relativePath);
    if (!fs.existsSync(absolutePath)) {
        return [];
    }
    if (fs.statSync(absolutePath).isFile()) {
        return [relativePath];
    }
    const names = fs.readdirSync(absolutePath).filter((name) => name.endsWith(".txt"));
    return names.sort().map((name) => `${relativePath}/${name}`);
}

/** Reads the non-blank lines of the files at `relativePath`. */
export function readDataLines(dataDirectory: string, relativePath: string): (Location & { text: string })[] {
    return listDataFiles(dataDirectory, relativePath).flatMap((file) =>
        fs
            .readFileSync(path.join(dataDirectory, file), "utf8")
            .split("\n")
            .map((text, index) => ({ file, line: index + 1, text: text.trim().normalize("NFC") }))
            .filter(({ text }) => text !== ""),
    );
}

/** Creates a reader that skips each malformed line and records it in `issues`. */
export function createDataReader(dataDirectory: string): DataReader {
    const issues: LexiconIssue[] = [];
    const readRows: DataReader["readRows"] = (relativePath, schema) => {
        const fieldNames = Object.keys(schema.shape);
        return readDataLines(dataDirectory, relativePath).flatMap(({ file, line, text }) => {
            const fields = text.split(FIELD_SEPARATOR);
            if (fields.length > fieldNames.length) {
                issues.push({
                    file,
                    line,
                    message: `expected ${fieldNames.join(FIELD_SEPARATOR)}, got ${fields.length} fields`,
                });
                return [];
            }
            const result = schema.safeParse(
                Object.fromEntries(fields.map((field, index) => [fieldNames[index], field.trim()])),
            );
            if (!result.success) {
                issues.push(
                    ...result.error.issues.map((issue) => ({
                        file,
                        line,
                        message: `${String(issue.path[0])}: ${issue.message}`,
                    })),
                );
                return [];
            }
            return [Object.assign(result.data, { file, line })];
        });
    };
    return { issues, readRows };
}

/** Throws one error that names the file and line of each of `issues`. */
export function assertNoIssues(issues: LexiconIssue[]): void {
    if (issues.length > 0) {
        const lines = issues.map(({ file, line, message }) => `data/${file}:${line}: ${message}`);
        throw new Error(`${lines.join("\n")}\nData errors: ${issues.length}`);
    }
}
