import { matchWords } from "@/storage/words/word-match-storage";

import { openTestDatabases } from "../../../test/support/test-databases";

async function listPhrases(clause) {
    const { phrasesByClause } = await matchWords(await openTestDatabases(), [clause.split(" ")]);
    return phrasesByClause[0].map(({ result, tokenIndexes }) => [result.headword, tokenIndexes]);
}

test.each([
    ["was", "be"],
    ["is", "be"],
    ["saw", "see"],
    ["left", "leave"],
    ["people", "people"],
    ["interesting", "interesting"],
    ["us", "us"],
    ["je", "byť"],
    ["nemá", "mať"],
    ["pekne", "pekne"],
])("the likeliest lemma of %s is %s", async (token, headword) => {
    const { resultsByToken } = await matchWords(await openTestDatabases(), [[token]]);
    expect(resultsByToken.get(token)[0].result.headword).toBe(headword);
});

test.each([
    ["She looked the word up", "look up", [1, 4]],
    ["put it on", "put on", [0, 2]],
    ["Včera sa veľmi smiali", "smiať sa", [1, 3]],
    ["Smial som sa", "smiať sa", [0, 2]],
])("%s contains %s", async (clause, headword, tokenIndexes) => {
    expect(await listPhrases(clause)).toContainEqual([headword, tokenIndexes]);
});

test("a preposition with an object is not a particle", async () => {
    expect((await listPhrases("put the book on the table")).map(([headword]) => headword)).not.toContain("put on");
});

test("the longest phrase comes first", async () => {
    expect((await listPhrases("they put up with noise"))[0]).toEqual(["put up with", [1, 2, 3]]);
});

test("a phrase does not cross clauses", async () => {
    expect((await matchWords(await openTestDatabases(), [["give"], ["up"]])).phrasesByClause).toEqual([[], []]);
});
