import { extendWordWindow, loadWordWindow, recenterWordWindow } from "@/storage/words/word-window-storage";

import { openTestDatabases } from "../../../test/support/test-databases";

test("a window points at the typed word", async () => {
    const { words, anchorIndex } = await loadWordWindow(await openTestDatabases(), "en", "house");

    expect(words[anchorIndex].headword).toBe("house");
});

test("a window at the end of the alphabet is as long as any other", async () => {
    const databases = await openTestDatabases();

    const middleWindow = await loadWordWindow(databases, "en", "house");
    const lastWindow = await loadWordWindow(databases, "en", "zzz");

    expect(lastWindow.words).toHaveLength(middleWindow.words.length);
});

test("extending the last window returns that window", async () => {
    const databases = await openTestDatabases();
    const lastWindow = await loadWordWindow(databases, "en", "zzz");

    expect(await extendWordWindow(databases, lastWindow)).toBe(lastWindow);
});

test("prepended rows move the anchor index with its word", async () => {
    const databases = await openTestDatabases();
    const initialWindow = await loadWordWindow(databases, "en", "house");

    const { words, anchorIndex } = await recenterWordWindow(databases, initialWindow, 0);

    expect(anchorIndex).toBeGreaterThan(initialWindow.anchorIndex);
    expect(words[anchorIndex].headword).toBe("house");
});
