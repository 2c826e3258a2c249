// With a global Buffer, @exodus/bytes assumes Node's TextDecoder, but jest-expo installs Expo's UTF-8-only one.
// A phone has no Buffer, so loading the library without it selects the same decoders as there.
jest.mock("@exodus/bytes/encoding-lite.js", () => {
    const nodeBuffer = globalThis.Buffer;
    Object.assign(globalThis, { Buffer: undefined });
    try {
        return jest.requireActual("@exodus/bytes/encoding-lite.js");
    } finally {
        Object.assign(globalThis, { Buffer: nodeBuffer });
    }
});
