import { DEFAULT_SETTINGS, type Settings } from "@/models/settings";
import type { WordKey } from "@/models/word";
import type { Databases } from "@/storage/database";
import { addFavorites } from "@/storage/user/favorite-storage";
import { recordWordView } from "@/storage/user/history-storage";
import { syncWallpaper } from "@/tasks/sync-wallpaper";

import { saveTestEntry } from "../../test/support/save-test-entry";
import { loadHeadlessRuntime } from "../../test/support/test-device";

const HOUSE: WordKey = { lang: "en", headword: "house" };
const HOUSE_ONLY = [{ headword: "house", meaning: expect.stringMatching(/^dom/) }];

async function getSyncedContent(
    patch: Partial<Settings["wallpaper"]>,
    insertData?: (databases: Databases) => Promise<unknown>,
) {
    const { runtime, services, databases } = await loadHeadlessRuntime({
        wallpaper: { ...DEFAULT_SETTINGS.wallpaper, ...patch },
    });
    await insertData?.(databases);
    await syncWallpaper(runtime);
    return services.wallpaper.content!;
}

function listVulgarWords({ dictionary }: Databases) {
    return dictionary.getAllAsync<WordKey>(
        "SELECT lang, headword FROM words WHERE is_vulgar ORDER BY frequency_rank LIMIT 50",
        [],
    );
}

test("passes the settings on, with a text color that is readable on the background", async () => {
    const content = await getSyncedContent({ fontSize: 48, bg: "#fdf6e3", intervalMin: 5 });

    expect(content).toMatchObject({
        fontSize: 48,
        backgroundColor: "#fdf6e3",
        textColor: "#000000",
        intervalMinutes: 5,
    });
});

test("samples about 300 distinct important words", async () => {
    const { words } = await getSyncedContent({});

    expect(new Set(words.map(({ headword }) => headword)).size).toBeGreaterThan(290);
});

test("samples other important words in the next month", async () => {
    const { runtime, services } = await loadHeadlessRuntime();
    services.clock.setNow(new Date("2026-04-01T10:00"));

    await syncWallpaper(runtime);

    expect(services.wallpaper.content?.words).not.toEqual((await getSyncedContent({})).words);
});

test.each(["favorites", "history", "custom"] as const)(
    "an empty %s list falls back to important words",
    async (sourceList) => {
        expect((await getSyncedContent({ sourceList })).words).toEqual((await getSyncedContent({})).words);
    },
);

test("a word that history holds twice is listed once", async () => {
    const { words } = await getSyncedContent({ sourceList: "history" }, async ({ user }) => {
        await recordWordView(user, HOUSE, new Date("2026-03-01"));
        await recordWordView(user, HOUSE, new Date("2026-03-02"));
    });

    expect(words).toEqual(HOUSE_ONLY);
});

test("favorites that are vulgar or missing from the dictionary are left out", async () => {
    const { words } = await getSyncedContent({ sourceList: "favorites" }, async (databases) => {
        const wordKeys: WordKey[] = [HOUSE, { lang: "en", headword: "qzxqzx" }, ...(await listVulgarWords(databases))];
        const favorites = wordKeys.map((word) => ({ ...word, sentence: null }));
        expect(await addFavorites(databases.user, favorites, new Date("2026-03-01"))).toBe(52);
    });

    expect(words).toEqual(HOUSE_ONLY);
});

test("a vulgar word is left out as a capitalized custom word and as a meaning", async () => {
    const { words } = await getSyncedContent({ sourceList: "custom" }, async (databases) => {
        const { headword } = (await listVulgarWords(databases)).find(({ lang }) => lang === "en")!;
        await saveTestEntry(databases.user, { lang: "en", headword: headword.toUpperCase(), meanings: ["nadávka"] });
        await saveTestEntry(databases.user, { lang: "sk", headword: "brblošiť", meanings: ["grumble"] });
        await saveTestEntry(databases.user, { lang: "sk", headword: "hrešošiť", meanings: ["swear", headword] });
    });

    expect(words).toEqual([{ headword: "brblošiť", meaning: "grumble" }]);
});
