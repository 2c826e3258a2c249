// Expo's global TextDecoder reads UTF-8 only.
import { getBOMEncoding, TextDecoder } from "@exodus/bytes/encoding-lite.js";

/** `encoding` is the WHATWG name of the encoding that was applied, such as "utf-16le". */
export type DecodedText = { text: string; encoding: string };

/**
 * Decodes `bytes` in the encoding of their byte order mark, or else in `encodingLabel`. Returns null when the bytes
 * are invalid in that encoding, and throws a RangeError when `encodingLabel` is unknown.
 */
export function decodeText(bytes: Uint8Array, encodingLabel = "utf-8"): DecodedText | null {
    const decoder = new TextDecoder(getBOMEncoding(bytes) ?? encodingLabel, { fatal: true });
    try {
        return { text: decoder.decode(bytes), encoding: decoder.encoding };
    } catch {
        return null;
    }
}
