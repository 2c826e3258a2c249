import * as fc from "fast-check";

import { lookupWord } from "@/storage/words/lookup-storage";

import { openTestDatabases } from "../../../test/support/test-databases";

let databases;
beforeAll(async () => {
    databases = await openTestDatabases();
});

async function listResults(query, limit = 8) {
    return (await lookupWord(databases, query, limit)).results;
}

async function listWholeMatches(query) {
    const results = await listResults(query);
    return results
        .filter(({ matchType }) => !["prefix", "typo"].includes(matchType))
        .map(({ lang, headword }) => `${lang}:${headword}`);
}

describe("inflected forms", () => {
    test.each([
        ["went", "go", "past"],
        ["mice", "mouse", "plural"],
        ["better", "good", "comparative"],
        ["studies", "study", expect.stringMatching(/plural|present/)],
        ["dog's", "dog", "possessive"],
        ["stopped", "stop", "past"],
        ["travelling", "travel", "presentParticiple"],
        ["goin", "go", "presentParticiple"],
        ["gave up", "give up", "past"],
        ["looked it up", "look up", "past"],
        ["psa", "pes", "form"],
        ["kníh", "kniha", "form"],
        ["ľudia", "človek", "form"],
        ["išiel", "ísť", "form"],
        ["sú", "byť", "form"],
        ["najlepší", "dobrý", "form"],
        ["smejem sa", "smiať sa", "form"],
        ["sa smiali", "smiať sa", "form"],
        ["cieľom", "cieľ", "form"],
        ["planét", "planéta", "form"],
        ["napísanej", "napísať", "form"],
        ["otcovho", "otec", "form"],
        ["nákladného auta", "nákladné auto", "form"],
    ])("%s is a form of %s", async (query, headword, kind) => {
        const result = (await listResults(query)).find((candidate) => candidate.headword === headword);
        expect(result).toMatchObject({ matchType: "inflection", form: { text: query, kind, isNegated: false } });
    });

    test.each([
        ["didn't", "do"],
        ["nebolo", "byť"],
        ["nefajčiť", "fajčiť"],
        ["nejdem", "ísť"],
        ["nie je", "byť"],
        ["nesmejem sa", "smiať sa"],
    ])("%s is a negated form of %s", async (query, headword) => {
        const result = (await listResults(query)).find((candidate) => candidate.headword === headword);
        expect(result).toMatchObject({ matchType: "inflection", form: { isNegated: true } });
    });

    test.each(["nechať", "nenávidieť", "nebo"])("%s is its own entry, not a negation", async (headword) => {
        const results = await listResults(headword);
        expect(results[0]).toMatchObject({ headword, matchType: "exact", form: null });
        expect(results.filter(({ form }) => form?.isNegated)).toEqual([]);
    });

    test("nesú is a form of niesť, not a negation of byť", async () => {
        const matches = await listWholeMatches("nesú");
        expect(matches).toContain("sk:niesť");
        expect(matches).not.toContain("sk:byť");
    });

    test.each([
        ["lost her head", "lose one's head"],
        ["gave them a wide berth", "give someone a wide berth"],
        ["my mind went blank", "one's mind goes blank"],
        ["to give up", "give up"],
    ])("%s matches %s", async (query, headword) => {
        expect(await listWholeMatches(query)).toContain(`en:${headword}`);
    });
});

describe("normalization", () => {
    test.each([
        ["stastie", "šťastie"],
        ["ČAS", "čas"],
        ["c\u030Cas", "čas"],
        ["o’clock", "o'clock"],
        ["dic\u00ADtionary", "dictionary"],
        ["„dom“", "dom"],
        ["house?”", "house"],
        ["colour", "colour"],
        ["color", "color"],
        ["to swim", "swim"],
    ])("%s finds %s first", async (query, headword) => {
        expect((await listResults(query))[0]).toMatchObject({
            headword,
            meanings: expect.arrayContaining([expect.any(String)]),
        });
    });

    test.each(["", "  ", "%", "_", "'", "😀"])("%j has no results", async (query) => {
        expect(await lookupWord(databases, query, 8)).toEqual({ lang: null, results: [] });
    });

    test("10,000 characters have no results", async () => {
        expect(await listResults("a".repeat(10_000))).toEqual([]);
    });

    test("any text gives distinct results within the limit", async () => {
        const queries = fc.oneof(
            fc.string(),
            fc.string({ unit: "binary" }),
            fc.stringMatching(/^[a-z]{1,6}( [a-z]{1,3})?$/),
        );
        await fc.assert(
            fc.asyncProperty(queries, async (query) => {
                const keys = (await listResults(query, 3)).map(({ lang, headword }) => lang + headword);
                expect(keys).toEqual([...new Set(keys)].slice(0, 3));
            }),
            { seed: 1 },
        );
    });
});

describe("ranking and detection", () => {
    test.each([
        ["súd", ["sk:súd", "sk:sud"]],
        ["byt", ["sk:byt", "sk:byť"]],
        ["saw", ["en:saw", "en:see"]],
        ["most", ["en:most", "sk:most"]],
    ])("%s starts with %j", async (query, expected) => {
        expect((await listWholeMatches(query)).slice(0, 2)).toEqual(expected);
    });

    test.each([
        ["čas", "sk"],
        ["dom", "sk"],
        ["stastie", "sk"],
        ["plot", "en"],
        ["hous", "en"],
        ["vy", "sk"],
        ["pra", "en"],
        ["qqqzx", null],
    ])("%s is detected as %s", async (query, lang) => {
        expect((await lookupWord(databases, query, 8)).lang).toBe(lang);
    });

    test("overlapping lookups give the results of sequential ones", async () => {
        const expected = [await listResults("house"), await listResults("kniha")];
        expect(await Promise.all([listResults("house"), listResults("kniha")])).toEqual(expected);
    });
});
