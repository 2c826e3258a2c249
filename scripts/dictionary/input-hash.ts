import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";

import { PROJECT_DIRECTORY } from "../support/paths";

const RUNTIME_IMPORT = /(?:^import (?!type )[^;]*? from |\bimport\(|\brequire\.resolve\()"(?!node:)([^"]+)"/gm;
const PACKAGE_NAME = /^(@[^/]+\/)?[^/]+/;

/** A package is represented by its manifest, which holds its version. */
function resolveImport(specifier: string, importerPath: string): string {
    if (specifier.startsWith(".")) {
        return path.join(path.dirname(importerPath), `${specifier}.ts`);
    }
    return specifier.startsWith("@/")
        ? path.join(PROJECT_DIRECTORY, "src", `${specifier.slice(2)}.ts`)
        : path.join(PROJECT_DIRECTORY, "node_modules", specifier.match(PACKAGE_NAME)?.[0] ?? specifier, "package.json");
}

/** Lists the compiler's modules, the modules that they import at run time, and the manifests of their packages. */
export function listCompilerFiles(): string[] {
    const files = new Set([path.join(__dirname, "compile-dictionary.ts")]);
    // Iterating a set also visits the members added meanwhile.
    for (const file of files) {
        for (const [, specifier] of fs.readFileSync(file, "utf8").matchAll(RUNTIME_IMPORT)) {
            files.add(resolveImport(specifier, file));
        }
    }
    return [...files];
}

function listFiles(entryPath: string): string[] {
    if (fs.statSync(entryPath).isFile()) {
        return [entryPath];
    }
    const names = fs.readdirSync(entryPath).sort();
    return names.flatMap((name) => listFiles(path.join(entryPath, name)));
}

/** Hashes everything that the built dictionary depends on. */
export function hashInputs(dataDirectory: string): string {
    const hash = createHash("sha256");
    const addFiles = (root: string, files: string[]): void =>
        files.forEach((file) => hash.update(`\0${path.relative(root, file)}\0`).update(fs.readFileSync(file)));
    addFiles(dataDirectory, listFiles(dataDirectory));
    addFiles(PROJECT_DIRECTORY, listCompilerFiles());
    return hash.digest("hex");
}
