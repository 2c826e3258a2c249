import { addFavorites, getFavorite, listFavorites } from "@/storage/user/favorite-storage";

import { openTestDatabases } from "../../../test/support/test-databases";

const HOUSE = { lang: "en", headword: "house" } as const;
const NOW = new Date(2027, 0, 9);

test("counts only the favorites that are new", async () => {
    const { user } = await openTestDatabases();
    await addFavorites(user, [{ ...HOUSE, sentence: null }], NOW);

    const words = [HOUSE, { lang: "sk", headword: "dom" } as const].map((word) => ({ ...word, sentence: null }));

    expect(await addFavorites(user, words, NOW)).toBe(1);
});

test("keeps the sentence of a favorite that is added again", async () => {
    const { user } = await openTestDatabases();
    await addFavorites(user, [{ ...HOUSE, sentence: "A house by the sea." }], NOW);

    await addFavorites(user, [{ ...HOUSE, sentence: null }], NOW);

    expect(await getFavorite(user, HOUSE)).toMatchObject({ sentence: "A house by the sea." });
});

test("lists favorites that were added together in their given order", async () => {
    const databases = await openTestDatabases();
    const words = ["witness", "court", "credits"].map((headword) => ({ lang: "en", headword, sentence: null }));

    await addFavorites(databases.user, words, NOW);

    expect(await listFavorites(databases, { filter: "", offset: 0, limit: 3 })).toMatchObject(words);
});
