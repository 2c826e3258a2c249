import { findQuestionFacts } from "@/storage/dictionary/question-fact-storage";

import { openTestDatabases } from "../../../test/support/test-databases";

async function findSlovakSynonym(headword: string) {
    const facts = await findQuestionFacts((await openTestDatabases()).dictionary, [{ lang: "sk", headword }]);
    return facts.find(({ kind }) => kind === "synonym")?.answer;
}

test.each([
    ["chyba", "omyl"],
    ["okamžite", "ihneď"],
])("the synonym of %s is %s", async (headword, expectedSynonym) => {
    expect(await findSlovakSynonym(headword)).toBe(expectedSynonym);
});

test.each([
    ["ženatý", "vydatá"],
    ["mačka", "kocúr"],
    ["bratranec", "sesternica"],
    ["vôňa", "zápach"],
    ["inde", "inam"],
])("%s and %s are no synonyms, although English has one word for both", async (headword, otherHeadword) => {
    expect(await findSlovakSynonym(headword)).not.toBe(otherHeadword);
    expect(await findSlovakSynonym(otherHeadword)).not.toBe(headword);
});
