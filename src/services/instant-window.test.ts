import { setImmediate as flushPromises } from "node:timers/promises";

import { createClipboard } from "@/services/clipboard";
import { createInstantWindow, type InstantRequest } from "@/services/instant-window";
import type { NativeInstantRequest } from "@/services/instant-window-module";

const mockModule = { addListener: jest.fn(), getRequest: jest.fn(), hasReadableClip: jest.fn() };
const mockGetString = jest.fn();

jest.mock("expo", () => ({ requireNativeModule: () => mockModule }));
jest.mock("expo-clipboard", () => ({ getStringAsync: mockGetString }));

const CLIPBOARD_REQUEST: NativeInstantRequest = { id: 1, source: "clipboard", text: null };
const SHARE_REQUEST: NativeInstantRequest = { id: 2, source: "share", text: "house" };

beforeEach(() => {
    jest.resetAllMocks();
    mockModule.addListener.mockReturnValue({ remove: jest.fn() });
    mockModule.hasReadableClip.mockResolvedValue(true);
    mockGetString.mockResolvedValue("book");
});

function subscribeToRequests(storedRequest: NativeInstantRequest, service = createInstantWindow(createClipboard())) {
    const requests: InstantRequest[] = [];
    mockModule.getRequest.mockReturnValue(storedRequest);
    const unsubscribe = service.subscribeToRequests((request) => requests.push(request));
    return { service, requests, unsubscribe, emitRequest: mockModule.addListener.mock.lastCall[1] };
}

test("reports a request that arrived before JavaScript started", async () => {
    const { requests } = subscribeToRequests(SHARE_REQUEST);
    await flushPromises();
    expect(requests).toEqual([SHARE_REQUEST]);
});

test("reports a request once when it is both stored and emitted", async () => {
    const { requests, emitRequest } = subscribeToRequests(SHARE_REQUEST);
    emitRequest(SHARE_REQUEST);
    await flushPromises();
    expect(requests).toHaveLength(1);
});

test("reads the clipboard once for all subscribers", async () => {
    const { service } = subscribeToRequests(CLIPBOARD_REQUEST);
    const { requests } = subscribeToRequests(CLIPBOARD_REQUEST, service);
    await flushPromises();
    expect(requests).toEqual([{ ...CLIPBOARD_REQUEST, text: "book" }]);
    expect(mockGetString).toHaveBeenCalledTimes(1);
});

test("never reads a sensitive clip", async () => {
    mockModule.hasReadableClip.mockResolvedValue(false);
    const { requests } = subscribeToRequests(CLIPBOARD_REQUEST);
    await flushPromises();
    expect(requests).toEqual([CLIPBOARD_REQUEST]);
    expect(mockGetString).not.toHaveBeenCalled();
});

test("reports no text when the clipboard read fails", async () => {
    mockGetString.mockRejectedValue(new Error("Access denied"));
    const { requests } = subscribeToRequests(CLIPBOARD_REQUEST);
    await flushPromises();
    expect(requests).toEqual([CLIPBOARD_REQUEST]);
});

test("a pending clipboard read does not replace a newer request", async () => {
    const { requests, emitRequest } = subscribeToRequests(CLIPBOARD_REQUEST);
    emitRequest(SHARE_REQUEST);
    await flushPromises();
    expect(requests).toEqual([SHARE_REQUEST]);
});

test("reports nothing after unsubscribing", async () => {
    const { requests, unsubscribe } = subscribeToRequests(CLIPBOARD_REQUEST);
    unsubscribe();
    await flushPromises();
    expect(requests).toEqual([]);
});
