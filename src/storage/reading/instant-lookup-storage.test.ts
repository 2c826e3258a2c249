import { serializeWordKey } from "@/models/word";
import { analyzeText, lookupSelection } from "@/storage/reading/instant-lookup-storage";

import { openTestDatabases } from "../../../test/support/test-databases";

async function lookupText(text: string, selectedWord?: string) {
    const databases = await openTestDatabases();
    const offset = selectedWord === undefined ? undefined : text.indexOf(selectedWord);
    const lookup = await lookupSelection(databases, { text, offset }, await analyzeText(databases, text));
    const words = lookup.match ? [lookup.match.word, ...lookup.match.alternatives] : [];
    return { ...lookup, wordKeys: words.map(serializeWordKey) };
}

test.each([
    ["had", ["en:have", "sk:had"]],
    ["most", ["en:most", "sk:most"]],
    ["saw", ["en:see", "en:saw"]],
    ["byt", ["sk:byt", "sk:byť"]],
])("offers every reading of %j", async (text, expectedKeys) => {
    expect((await lookupText(text)).wordKeys).toEqual(expect.arrayContaining(expectedKeys));
});

test("offers no word with other diacritics for a word that has its own", async () => {
    const { wordKeys } = await lookupText("súd");

    expect(wordKeys[0]).toBe("sk:súd");
    expect(wordKeys).not.toContain("sk:sud");
});

test("reads an ambiguous word in the language of its sentence", async () => {
    expect((await lookupText("Vlak prešiel cez starý most.", "most")).wordKeys[0]).toBe("sk:most");
});

test("ignores the punctuation around a single word", async () => {
    expect(await lookupText("(House),")).toMatchObject({ context: null, match: { word: { headword: "house" } } });
});

test("selects the hardest word of a sentence without a phrase", async () => {
    expect((await lookupText("The dog is ubiquitous here.")).wordKeys[0]).toBe("en:ubiquitous");
});

test("selects a separated phrasal verb from its particle", async () => {
    expect((await lookupText("She gave it up.", "up")).wordKeys[0]).toBe("en:give up");
});

test("has no sentence for a text that is one phrase", async () => {
    expect((await lookupText("gave up")).context?.sentence).toBeNull();
});

test("joins a word divided by a line break in its sentence", async () => {
    const lookup = await lookupText("Prší. Naša poisťov-\nňa je\nnová.", "ňa");

    expect(lookup).toMatchObject({ query: "poisťovňa", context: { sentence: "Naša poisťovňa je nová." } });
});

test.each(["12345", "🙂", "%"])("has no match for %j, which holds no word", async (text) => {
    expect(await lookupText(text)).toMatchObject({ query: text, match: null, context: null });
});
