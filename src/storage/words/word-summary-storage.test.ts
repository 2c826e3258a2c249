import { isWordVisible } from "@/domain/glossing/gloss-format";
import { loadVulgarWordPredicate } from "@/storage/dictionary/vulgar-word-storage";
import { findWordRelations } from "@/storage/dictionary/word-relation-storage";
import { getWordSummaries } from "@/storage/words/word-summary-storage";

import { openTestDatabases } from "../../../test/support/test-databases";

function parseWordKey(text) {
    const [lang, headword] = text.split(":");
    return { lang, headword };
}

async function getSummary(text) {
    return (await getWordSummaries(await openTestDatabases(), [parseWordKey(text)]))[0];
}

async function isVulgar(text) {
    const { dictionary } = await openTestDatabases();
    return (await loadVulgarWordPredicate(dictionary, [parseWordKey(text)]))(parseWordKey(text));
}

test("summaries keep the order of their keys, and an unknown word has no meanings", async () => {
    const wordKeys = ["sk:žblnkot vĺn", "en:house"].map(parseWordKey);

    expect(await getWordSummaries(await openTestDatabases(), wordKeys)).toMatchObject([
        { headword: "žblnkot vĺn", meanings: [] },
        { headword: "house" },
    ]);
});

describe("meanings", () => {
    test("a governed preposition stays", async () => {
        expect((await getSummary("en:forfeit")).meanings[0]).toBe("prísť (o)");
    });

    test("a meaning with a governed preposition has the relations of its headword", async () => {
        const { dictionary } = await openTestDatabases();
        expect(await findWordRelations(dictionary, [parseWordKey("sk:prísť (o)")])).toMatchObject([
            { headword: "prísť (o)", translations: expect.arrayContaining(["come"]) },
        ]);
    });

    test("real translations go before a paraphrase", async () => {
        expect((await getSummary("en:have")).meanings.slice(0, 2)).toEqual(["mať", "vlastniť"]);
    });

    test.each([
        ["sk:vták", /cock|dick|prick/],
        ["en:screw", /šukať/],
        ["en:cock", /kokot/],
    ])("the summary of %s has no vulgar sense", async (word, vulgarMeaning) => {
        expect((await getSummary(word)).meanings.join()).not.toMatch(vulgarMeaning);
    });
});

describe("vulgarity", () => {
    test.each(["en:ball", "en:cow", "sk:vták", "sk:vajce", "sk:fajka", "sk:semeno", "sk:nanič", "sk:Róm"])(
        "%s is not vulgar",
        async (word) => {
            expect(await isVulgar(word)).toBe(false);
        },
    );

    test.each(["en:fuck", "en:bitch", "en:pussy", "sk:kurva", "sk:hovno"])("%s is vulgar", async (word) => {
        expect(await isVulgar(word)).toBe(true);
    });
});

describe("levels", () => {
    test.each(["en:good morning", "en:thank you", "sk:dobré ráno", "sk:báť sa", "sk:mať rád"])(
        "%s is easy",
        async (word) => {
            expect(isWordVisible(await getSummary(word), true)).toBe(false);
        },
    );

    test.each(["put off", "come off it", "get cold feet"])("%s is harder than its words", async (headword) => {
        expect((await getSummary(`en:${headword}`)).level).toMatch(/^[BC]/);
    });

    test.each(["haven", "jack", "frank", "bob", "redirect", "deletion"])(
        "the overcounted word %s is at least B2",
        async (headword) => {
            expect((await getSummary(`en:${headword}`)).level).toMatch(/B2|C/);
        },
    );
});
