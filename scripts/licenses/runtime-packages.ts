import fs from "node:fs";
import path from "node:path";

import { PROJECT_DIRECTORY } from "../support/paths";

/** The `packages` of package-lock.json, by directory. The project's own directory is "". */
type LockedPackages = Record<string, Partial<Record<"dependencies" | "optionalDependencies", Record<string, string>>>>;

/** Dependencies that only compilers or Node load. A package that is missing here is credited needlessly, which is safe. */
const NODE_ONLY_PATTERNS = [
    /^@babel\/(?!runtime$)/,
    /^babel-/,
    /^@types\/|^(sf-symbols-typescript|type-fest)$/,
    /^@expo\/(config.*|env|fingerprint|image-utils|local-build-cache-provider|metro|metro-config|plist|schema-utils)$/,
    /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
    /^(expo-modules-autolinking|hermes-compiler|lightningcss|metro-source-map)$/,
    /^(chalk|commander|comment-json|convert-source-map|loose-envify|resolve-from|tinyglobby|xml2js|yargs)$/,
    /^(follow-redirects|form-data|https-proxy-agent|ws)$/,
];

/** The Expo CLI adds its own module loader to the bundle, and none of its dependencies. */
const BUNDLER_DIRECTORY_SUFFIX = "/@expo/cli";

function readLockedPackages(): LockedPackages {
    return JSON.parse(fs.readFileSync(path.join(PROJECT_DIRECTORY, "package-lock.json"), "utf8")).packages;
}

/** Finds `name` as Node does, in the nearest node_modules at or above `directory`. */
function resolvePackage(packages: LockedPackages, directory: string, name: string): string {
    const candidate = path.posix.join(directory, "node_modules", name);
    if (candidate in packages) {
        return candidate;
    }
    if (directory === ".") {
        throw new Error(`package-lock.json has no package "${name}"`);
    }
    return resolvePackage(packages, path.posix.dirname(directory), name);
}

/** Lists the directories of the project's direct and transitive dependencies, without Node-only packages and theirs. */
export function listRuntimePackages(packages = readLockedPackages()): string[] {
    const directories = new Set([""]);
    // The loop also visits the directories that it adds.
    for (const directory of directories) {
        if (directory.endsWith(BUNDLER_DIRECTORY_SUFFIX)) {
            continue;
        }
        const { dependencies, optionalDependencies } = packages[directory];
        Object.keys({ ...dependencies, ...optionalDependencies })
            .filter((name) => !NODE_ONLY_PATTERNS.some((pattern) => pattern.test(name)))
            .forEach((name) => directories.add(resolvePackage(packages, directory, name)));
    }
    return [...directories].slice(1);
}
