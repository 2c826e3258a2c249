import { Buffer } from "node:buffer";

import { MAX_DOCUMENT_SIZE, readDocument, validatePastedText } from "@/domain/documents/document-reading";

import { createReadableFile } from "../../../dev/fakes/fake-file-picker";
import { SAMPLE_WINDOWS_1250_BYTES } from "../../../dev/fakes/sample-subtitles";

function readContent(content: string | Uint8Array, encodingLabel?: string) {
    return readDocument(createReadableFile("file.txt", content), encodingLabel);
}

test.each([
    ["utf-8", Buffer.from("\ufeffčas")],
    ["utf-16le", Buffer.from("\ufeffčas", "utf16le")],
    ["utf-16be", Buffer.from("\ufeffčas", "utf16le").swap16()],
])("reads %s by its byte order mark, whatever the label", async (encoding, bytes) => {
    expect(await readContent(bytes, "windows-1250")).toEqual({ status: "decoded", text: "čas", encoding });
});

test("previews each legacy encoding on a line where they differ", async () => {
    const bytes = Buffer.concat([Buffer.from("Dobr\xe9 r\xe1no.\n", "latin1"), SAMPLE_WINDOWS_1250_BYTES]);
    expect(await readContent(bytes)).toMatchObject({
        status: "unknownEncoding",
        options: [
            { encoding: "windows-1250", preview: "Prosíme nefajčiť. Ďakujeme." },
            { encoding: "windows-1252", preview: expect.stringContaining("nefajèi?.") },
        ],
    });
});

test.each([
    ["binary", Buffer.from("house", "utf16le")],
    ["binary", Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 0x10)],
    ["corrupt", Uint8Array.of(0xef, 0xbb, 0xbf, 0xe8)],
    ["empty", Buffer.from("\ufeff \r\n")],
])("fails with the reason %s", async (reason, bytes) => {
    expect(await readContent(bytes)).toEqual({ status: "failed", reason });
});

test("reads a file of exactly the size limit", async () => {
    expect((await readContent("a".repeat(MAX_DOCUMENT_SIZE))).status).toBe("decoded");
});

test("refuses an oversized file whose provider reports no size", async () => {
    const file = { ...createReadableFile("file.txt", "a".repeat(MAX_DOCUMENT_SIZE + 1)), size: 0 };
    expect(await readDocument(file)).toEqual({ status: "failed", reason: "tooLarge" });
});

test("measures pasted text in UTF-8 bytes", () => {
    const text = "č".repeat(MAX_DOCUMENT_SIZE / 2);
    expect([text, `${text}a`].map(validatePastedText)).toEqual([undefined, "tooLarge"]);
});
