import { getWordDetail } from "@/storage/words/word-detail-storage";
import { getWordSummaries } from "@/storage/words/word-summary-storage";

import { openTestDatabases } from "../../../test/support/test-databases";

async function getDetail(lang, headword) {
    return getWordDetail(await openTestDatabases(), { lang, headword });
}

test("a Slovak translation has its gender and an entry", async () => {
    const { entries } = await getDetail("en", "house");
    expect(entries[0].senses[0].translations[0]).toEqual({
        text: "dom",
        hint: null,
        grammarMarks: ["m"],
        hasEntry: true,
    });
});

test("every example marks a form of the headword", async () => {
    const examples = (await getDetail("en", "house")).entries[0].senses.flatMap((sense) => sense.examples);
    const forms = examples.map(({ text, headwordRange }) =>
        text.slice(headwordRange.start, headwordRange.end).toLowerCase(),
    );
    expect(new Set(forms)).toEqual(new Set(["house", "houses"]));
});

test.each([
    ["en", "big"],
    ["sk", "veľký"],
])("every synonym and antonym of %s %s has an entry", async (lang, headword) => {
    const [{ synonyms, antonyms }] = (await getDetail(lang, headword)).entries;
    const wordKeys = [...synonyms, ...antonyms].map((related) => ({ lang, headword: related }));
    const summaries = await getWordSummaries(await openTestDatabases(), wordKeys);
    expect(Math.min(synonyms.length, antonyms.length)).toBeGreaterThan(0);
    expect(summaries.filter(({ meanings }) => meanings.length === 0)).toEqual([]);
});

test("a variant shows the senses of its main spelling", async () => {
    const { entries, variants } = await getDetail("en", "colour");
    expect(entries[0].senses[0].translations[0].text).toBe("farba");
    expect(variants).toMatchObject([{ headword: "color" }]);
});

test("an unknown word has no detail", async () => {
    expect(await getDetail("sk", "house?")).toBeNull();
});
