import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { writeFiles } from "../../test/support/data-directory";
import { inspectExport } from "./check-export";

const PRODUCTION_SOURCE = "/src/services/create-device-services.ts";
const ASSET_LIMIT = 4 * 1024 * 1024;

let directory: string;

beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), "slovko-export-"));
});

afterEach(() => rmSync(directory, { recursive: true }));

function writeExport({ sources = [PRODUCTION_SOURCE], fontBytes = 10 }) {
    const assets = [
        { path: "dictionary", ext: "db" },
        { path: "font", ext: "ttf" },
    ];
    const files = {
        "metadata.json": JSON.stringify({ fileMetadata: { android: { bundle: "index.hbc", assets } } }),
        "index.hbc": Buffer.alloc(30),
        "index.hbc.map": JSON.stringify({ sources }),
        dictionary: Buffer.alloc(20),
        font: Buffer.alloc(fontBytes),
    };
    writeFiles(directory, files);
}

test("does not count the dictionary against the asset limit", () => {
    writeExport({ fontBytes: ASSET_LIMIT });
    expect(inspectExport(directory)).toEqual({ bundleBytes: 30, dictionaryBytes: 20, otherAssetBytes: ASSET_LIMIT });
});

test("rejects assets above the limit", () => {
    writeExport({ fontBytes: ASSET_LIMIT + 1 });
    expect(() => inspectExport(directory)).toThrow("the limit is 4.00 MB");
});

test.each(["/dev/fakes/fake-ocr.ts", "/test/support/render.tsx", "/src/utils/date.test.ts"])("rejects %s", (source) => {
    writeExport({ sources: [PRODUCTION_SOURCE, source] });
    expect(() => inspectExport(directory)).toThrow(source);
});

test("rejects a source map with another path format", () => {
    writeExport({ sources: [`..${PRODUCTION_SOURCE}`, "../dev/index.ts"] });
    expect(() => inspectExport(directory)).toThrow("does not list");
});
