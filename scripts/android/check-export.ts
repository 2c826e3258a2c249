import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

import { runExpo } from "./run-expo";

type ExportMetadata = { fileMetadata: { android: { bundle: string; assets: { path: string; ext: string }[] } } };
type ExportSizes = { bundleBytes: number; dictionaryBytes: number; otherAssetBytes: number };

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_ASSET_BYTES = 4 * BYTES_PER_MEGABYTE;
const PRODUCTION_SOURCE = "/src/services/create-device-services.ts";
const TOOLING_SOURCE_PATTERN = /^\/(dev|test)\/|^\/src\/.*\.test\.tsx?$/;

function formatSize(byteCount: number): string {
    return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

/** Returns the sizes of the export in `directory`. Throws if it holds tooling code or too many asset bytes. */
export function inspectExport(directory: string): ExportSizes {
    const readText = (file: string): string => readFileSync(path.join(directory, file), "utf8");
    const sumSizes = (files: string[]): number =>
        [...new Set(files)].reduce((total, file) => total + statSync(path.join(directory, file)).size, 0);

    const metadata: ExportMetadata = JSON.parse(readText("metadata.json"));
    const { bundle, assets } = metadata.fileMetadata.android;
    const { sources }: { sources: string[] } = JSON.parse(readText(`${bundle}.map`));

    // If the format of these paths changed, the search for tooling sources would pass without finding anything.
    assert(sources.includes(PRODUCTION_SOURCE), `The source map does not list ${PRODUCTION_SOURCE}`);
    const toolingSources = sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source));
    assert(toolingSources.length === 0, `The production bundle contains ${toolingSources.join(", ")}`);

    const dictionaryBytes = sumSizes(assets.filter(({ ext }) => ext === "db").map((asset) => asset.path));
    const otherAssetBytes = sumSizes(assets.map((asset) => asset.path)) - dictionaryBytes;
    assert(dictionaryBytes > 0, "The export contains no dictionary");
    assert(
        otherAssetBytes <= MAX_ASSET_BYTES,
        `Assets other than the dictionary total ${formatSize(otherAssetBytes)}; the limit is ${formatSize(MAX_ASSET_BYTES)}`,
    );
    return { bundleBytes: sumSizes([bundle]), dictionaryBytes, otherAssetBytes };
}

/** Exports the production bundle to `outputDirectory`, checks it and prints its sizes. */
export function checkExport(outputDirectory: string): void {
    // The Hermes compiler has no binary for Linux on Arm.
    const hasBytecode = process.platform !== "linux" || process.arch === "x64";
    const options = [
        "--output-dir",
        outputDirectory,
        "--source-maps",
        "external",
        ...(hasBytecode ? [] : ["--no-bytecode"]),
    ];
    runExpo("cli", ["export", "--platform", "android", ...options]);

    const { bundleBytes, dictionaryBytes, otherAssetBytes } = inspectExport(outputDirectory);
    console.log(`${hasBytecode ? "Hermes bytecode" : "JavaScript bundle"}: ${formatSize(bundleBytes)}`);
    console.log(`Dictionary: ${formatSize(dictionaryBytes)}`);
    console.log(`Other assets: ${formatSize(otherAssetBytes)} of ${formatSize(MAX_ASSET_BYTES)}`);
}
