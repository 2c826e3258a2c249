import { type DecodedText, decodeText } from "@/utils/decode-text";

export const MAX_DOCUMENT_SIZE = 2 * 1024 * 1024;

/** The encodings that the user chooses from when a file is not Unicode. */
const LEGACY_ENCODINGS = ["windows-1250", "windows-1252"] as const;
const NON_ASCII_CHARACTER = /[\u0080-\uffff]/g;
/** A byte that a legacy encoding leaves undefined decodes to one of these, which no font draws. */
const C1_CONTROL_CHARACTER = /[\u0080-\u009f]/g;
const PREVIEW_RADIUS = 40;

/** The whole file in a legacy encoding, with a `preview` line by which the user can judge it. */
export type EncodingOption = { encoding: (typeof LEGACY_ENCODINGS)[number]; text: string; preview: string };

/** `corrupt`: the bytes are invalid in the encoding that their byte order mark declares. */
export type ReadFailureReason = "tooLarge" | "binary" | "corrupt" | "empty";

export type DocumentReadResult =
    | ({ status: "decoded" } & DecodedText)
    | { status: "unknownEncoding"; options: EncodingOption[] }
    | { status: "failed"; reason: ReadFailureReason };

export type PastedTextError = Extract<ReadFailureReason, "tooLarge" | "empty">;

/** Finds the first character that the single-byte decodings disagree on, or else the first non-ASCII one. */
function findPreviewOffset([firstText, ...otherTexts]: string[]): number {
    for (const { 0: character, index } of firstText.matchAll(NON_ASCII_CHARACTER)) {
        if (otherTexts.some((text) => text[index] !== character)) {
            return index;
        }
    }
    return Math.max(0, firstText.search(NON_ASCII_CHARACTER));
}

function slicePreview(text: string, offset: number): string {
    const linesBefore = text.slice(Math.max(0, offset - PREVIEW_RADIUS), offset).split(/[\r\n]/);
    const [lineEnd] = text.slice(offset, offset + PREVIEW_RADIUS).split(/[\r\n]/);
    return `${linesBefore.at(-1)}${lineEnd}`.trim().replace(C1_CONTROL_CHARACTER, "?");
}

function diagnoseInvalidBytes(bytes: Uint8Array): DocumentReadResult {
    const decodings = LEGACY_ENCODINGS.flatMap((encoding) => {
        const decoded = decodeText(bytes, encoding);
        return decoded ? { encoding, text: decoded.text } : [];
    });
    if (decodings.length === 0) {
        return { status: "failed", reason: "corrupt" };
    }
    if (bytes.includes(0)) {
        return { status: "failed", reason: "binary" };
    }
    const offset = findPreviewOffset(decodings.map(({ text }) => text));
    const options = decodings.map((decoding) => ({ ...decoding, preview: slicePreview(decoding.text, offset) }));
    return { status: "unknownEncoding", options };
}

/** Reads `file` as text, unless its `size` exceeds the limit. A byte order mark overrides `encodingLabel`. */
export async function readDocument(
    file: { size: number; readBytes(): Promise<Uint8Array> },
    encodingLabel?: string,
): Promise<DocumentReadResult> {
    const bytes = file.size > MAX_DOCUMENT_SIZE ? null : await file.readBytes();
    // A document provider may understate the size.
    if (bytes === null || bytes.length > MAX_DOCUMENT_SIZE) {
        return { status: "failed", reason: "tooLarge" };
    }
    const decoded = decodeText(bytes, encodingLabel);
    if (decoded === null) {
        return diagnoseInvalidBytes(bytes);
    }
    if (decoded.text.includes("\0")) {
        return { status: "failed", reason: "binary" };
    }
    return decoded.text.trim() === "" ? { status: "failed", reason: "empty" } : { status: "decoded", ...decoded };
}

/** Applies the limits of a file to `text`, measured as UTF-8. Returns undefined when it is within them. */
export function validatePastedText(text: string): PastedTextError | undefined {
    if (text.length > MAX_DOCUMENT_SIZE || new TextEncoder().encode(text).length > MAX_DOCUMENT_SIZE) {
        return "tooLarge";
    }
    return text.trim() === "" ? "empty" : undefined;
}
