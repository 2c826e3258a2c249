import { MAX_DOCUMENT_SIZE, readDocument } from "@/domain/documents/document-reading";
import { createFilePicker } from "@/services/file-picker";

const SOURCE_URI = "content://documents/1";
const mockFiles = new Map<string, Uint8Array>();
const mockGetDocument = jest.fn();
const mockReadFile = jest.fn(async (uri: string) => mockFiles.get(uri));
const mockCopyFile = jest.fn(async (uri: string, targetUri: string) => {
    mockFiles.set(targetUri, mockFiles.get(uri) ?? new Uint8Array());
});

jest.mock("expo-document-picker", () => ({ getDocumentAsync: mockGetDocument }));
jest.mock("expo-file-system/legacy", () => ({ copyAsync: ({ from, to }) => mockCopyFile(from, to) }));
jest.mock("expo-file-system", () => ({
    Paths: { cache: "file:///cache" },
    File: jest.fn((...segments: string[]) => {
        const uri = segments.join("/");
        return {
            uri,
            get exists() {
                return mockFiles.has(uri);
            },
            get size() {
                return mockFiles.get(uri)?.length;
            },
            bytes: () => mockReadFile(uri),
            delete: () => mockFiles.delete(uri),
        };
    }),
}));

beforeEach(() => {
    mockFiles.clear();
    jest.clearAllMocks();
});

async function pickDocument(content: string, reportedSize: number | null) {
    mockFiles.set(SOURCE_URI, new TextEncoder().encode(content));
    mockGetDocument.mockResolvedValue({ assets: [{ name: "note.txt", uri: SOURCE_URI, size: reportedSize }] });
    const file = await createFilePicker().pickFile();
    return file && readDocument(file);
}

test("reads a file with a reported size in place", async () => {
    expect(await pickDocument("house", 5)).toMatchObject({ text: "house" });
    expect(mockCopyFile).not.toHaveBeenCalled();
});

test.each([null, 0])("refuses an oversized file with the reported size %p without reading it", async (reportedSize) => {
    expect(await pickDocument("a".repeat(MAX_DOCUMENT_SIZE + 1), reportedSize)).toMatchObject({ reason: "tooLarge" });
    expect(mockReadFile).not.toHaveBeenCalled();
});

test("reads a file without a reported size and leaves no copy", async () => {
    expect(await pickDocument("house", null)).toMatchObject({ text: "house" });
    expect([...mockFiles.keys()]).toEqual([SOURCE_URI]);
});

test("deletes the partial copy when copying fails", async () => {
    mockCopyFile.mockImplementationOnce(async (_uri, targetUri) => {
        mockFiles.set(targetUri, new Uint8Array(1));
        throw new Error("ENOSPC");
    });

    await expect(pickDocument("house", null)).rejects.toThrow("ENOSPC");
    expect([...mockFiles.keys()]).toEqual([SOURCE_URI]);
});
