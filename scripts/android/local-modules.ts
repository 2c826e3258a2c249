import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { PROJECT_DIRECTORY } from "../support/paths";

const MODULES_DIRECTORY = path.join(PROJECT_DIRECTORY, "modules");

/** Lists the local modules that have native code, each with its Gradle project directory. */
export function listNativeModules(): { name: string; directory: string }[] {
    return readdirSync(MODULES_DIRECTORY)
        .map((name) => ({ name, directory: path.join(MODULES_DIRECTORY, name, "android") }))
        .filter(({ directory }) => existsSync(directory));
}

/** Reports whether the Gradle project in `directory` declares the class `qualifiedName` in a file of that name. */
export function hasKotlinClass(directory: string, qualifiedName: string): boolean {
    const segments = qualifiedName.split(".");
    const sourcePath = `${path.join(directory, "src/main/java", ...segments)}.kt`;
    if (!existsSync(sourcePath)) {
        return false;
    }
    const source = readFileSync(sourcePath, "utf8");
    const packageName = /^package (\S+)/.exec(source)?.[1];
    return packageName === segments.slice(0, -1).join(".") && source.includes(`class ${segments.at(-1)} `);
}
