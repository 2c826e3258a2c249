import { countImportantWords, getImportantWordAt } from "@/storage/dictionary/important-word-storage";
import { listCollectionItems } from "@/storage/words/collection-storage";

import { openTestDatabases } from "../../../test/support/test-databases";

async function listItems(request) {
    const defaults = { collection: "verbs", category: null, level: null, filter: "", offset: 0, limit: 20 };
    return listCollectionItems(await openTestDatabases(), { ...defaults, ...request });
}

test.each(["went", "ist", "GO"])("the filter %s finds the irregular verb go", async (filter) => {
    expect(await listItems({ category: "irregular", filter })).toContainEqual(
        expect.objectContaining({ headword: "go", note: "went · gone" }),
    );
});

test("the filter has no wildcards", async () => {
    expect(await listItems({ filter: "%" })).toEqual([]);
});

test("items follow the category order", async () => {
    const categories = (await listItems({ limit: 5000 })).map(({ category }) => category);
    expect(categories.filter((category, index) => category !== categories[index - 1])).toEqual([
        "irregular",
        "phrasal",
        "modal",
    ]);
});

test("important words filter by level and topic", async () => {
    const items = await listItems({ collection: "important", category: "food", level: "B1" });
    expect(new Set(items.map(({ category, level }) => `${category} ${level}`))).toEqual(new Set(["food B1"]));
});

test("important words are numbered from zero to their count", async () => {
    const { dictionary } = await openTestDatabases();
    const count = await countImportantWords(dictionary);
    await expect(getImportantWordAt(dictionary, count - 1)).resolves.toMatchObject({ lang: "en" });
    await expect(getImportantWordAt(dictionary, count)).rejects.toThrow(RangeError);
});
