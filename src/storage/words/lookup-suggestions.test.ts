import { findWordsByPrefix } from "@/storage/dictionary/prefix-storage";
import { lookupWord } from "@/storage/words/lookup-storage";

import { openTestDatabases } from "../../../test/support/test-databases";

async function listHeadwords(query, expectedMatchType) {
    const { results } = await lookupWord(await openTestDatabases(), query, 8);
    return results.filter(({ matchType }) => matchType === expectedMatchType).map(({ headword }) => headword);
}

describe("completions", () => {
    test.each([
        ["had", ["hádať", "hádka"]],
        ["kni", ["kniha", "knife"]],
        ["mat", ["matter", "matka"]],
    ])("%s offers the common words %j", async (query, expected) => {
        expect(await listHeadwords(query, "prefix")).toEqual(expect.arrayContaining(expected));
    });

    test.each(["š", "ľ", "čas", "kniž"])("%s offers words with its diacritics", async (query) => {
        const headwords = (await listHeadwords(query, "prefix")).slice(0, 4);
        expect(headwords.filter((headword) => headword.startsWith(query))).toHaveLength(4);
    });

    test("a letter typed without its diacritic matches beside an accented one", async () => {
        expect(await listHeadwords("šta", "prefix")).toEqual(expect.arrayContaining(["šťastie", "štát"]));
    });

    test("a short prefix offers no vulgar word", async () => {
        expect(await listHeadwords("fu", "prefix")).not.toContain("fuck");
    });

    test("a precomputed list holds the commonest words of the range", async () => {
        const { dictionary } = await openTestDatabases();
        const listRanks = async (limit) =>
            (await findWordsByPrefix(dictionary, "ho", limit))
                .map((word) => word.frequencyRank)
                .sort((left, right) => left - right);
        expect(await listRanks(8)).toEqual((await listRanks(40)).slice(0, 8));
    });
});

describe("corrections", () => {
    test.each([
        ["recieve", "receive"],
        ["beacuse", "because"],
        ["kinha", "kniha"],
        ["recieved", "receive"],
        ["teached", "teach"],
        ["probly", "probably"],
        ["rember", "remember"],
        ["wimdow", "window"],
    ])("%s is corrected to %s", async (query, headword) => {
        expect((await listHeadwords(query, "typo"))[0]).toBe(headword);
    });

    test("a misspelling that is also a prefix gets its correction after the completion", async () => {
        const { results } = await lookupWord(await openTestDatabases(), "carefull", 2);
        expect(results).toMatchObject([
            { headword: "carefully", matchType: "prefix" },
            { headword: "careful", matchType: "typo" },
        ]);
    });

    test("an English word in Slovak spelling gets its correction", async () => {
        expect(await listHeadwords("tunel", "typo")).toContain("tunnel");
    });

    test.each(["house", "went", "hous", "kniha", "psa", "stastie", "knižnic"])(
        "%s gets no corrections",
        async (query) => {
            expect(await listHeadwords(query, "typo")).toEqual([]);
        },
    );
});
