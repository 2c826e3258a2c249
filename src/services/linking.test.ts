import { createLinking } from "@/services/linking";

let storedUrl: string | null;
let urlListener: ((event: { url: string }) => void) | undefined;

const mockLinking = {
    getLinkingURL: () => storedUrl,
    clearInitialURL: () => (storedUrl = null),
    addEventListener: (_type: string, listener: typeof urlListener) => {
        urlListener = listener;
        return { remove: jest.fn() };
    },
};

jest.mock("expo-linking", () => mockLinking);

function deliverIntent(url: string) {
    storedUrl = url;
    urlListener?.({ url });
}

beforeEach(() => {
    storedUrl = null;
    urlListener = undefined;
});

test("a link that arrives before the subscription is reported once", async () => {
    const service = createLinking();
    deliverIntent("slovko://learn");
    await expect(service.getInitialUrl()).resolves.toBe("slovko://learn");
    await expect(service.getInitialUrl()).resolves.toBeNull();
});

test("a link that a subscriber received is not reported again as the initial URL", async () => {
    const service = createLinking();
    const listener = jest.fn();
    service.subscribeToUrls(listener);
    deliverIntent("slovko://learn");
    expect(listener).toHaveBeenCalledWith("slovko://learn");
    await expect(service.getInitialUrl()).resolves.toBeNull();
});
