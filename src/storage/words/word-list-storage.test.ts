import { listWordPage } from "@/storage/words/word-list-storage";

import { openTestDatabases } from "../../../test/support/test-databases";

async function listHeadwords(lang, direction, anchor, limit) {
    const words = await listWordPage(await openTestDatabases(), { lang, direction, anchor, limit });
    return words.map(({ headword }) => headword);
}

test.each([
    ["en", "House", "house"],
    ["en", "", "a"],
    ["en", "a lot", "a lot"],
    ["sk", "stastie", "šťastie"],
    ["sk", "súd", "súd"],
    ["sk", "chlieb", "chlieb"],
])("the %s page from %s starts at %s", async (lang, anchor, expected) => {
    expect((await listHeadwords(lang, "from", anchor, 5))[0]).toBe(expected);
});

test.each([
    ["en", "may"],
    ["sk", "sud"],
])("adjacent %s pages around %s neither skip nor repeat a word", async (lang, anchor) => {
    const page = await listHeadwords(lang, "from", anchor, 11);
    expect(await listHeadwords(lang, "after", page[0], 10)).toEqual(page.slice(1));
    expect(await listHeadwords(lang, "before", page[10], 10)).toEqual(page.slice(0, 10));
});

test("text beyond the alphabet gives the last word", async () => {
    const page = await listHeadwords("en", "from", "99999", 5);
    expect(page).toHaveLength(1);
    expect(await listHeadwords("en", "after", page[0], 5)).toEqual([]);
});
