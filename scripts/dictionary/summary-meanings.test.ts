import { summarizeEntries } from "./summary-meanings";

function createEntry(pos, translations, labels = []) {
    return { pos, senses: translations.map((notation) => ({ translations: [notation], labels })) };
}

test("the paraphrase of the main sense stays before the translations of other senses", () => {
    const entries = [createEntry("noun", ["~dochádzajúci človek", "~malé lietadlo", "prímestský vlak"])];
    expect(summarizeEntries({ entries })[0].meanings).toEqual([
        "dochádzajúci človek",
        "prímestský vlak",
        "malé lietadlo",
    ]);
});

test("an ordinary word loses an entry whose senses are all vulgar", () => {
    const entries = [createEntry("noun", ["hrb"]), createEntry("verb", ["šukať"], ["vulgar"])];
    expect(summarizeEntries({ entries, isVulgar: false })).toEqual([{ pos: "noun", meanings: ["hrb"] }]);
});

test.each([
    ["prísť (o)", "prísť (o)"],
    ["prísť (o niečo)", "prísť (o)"],
    ["klesnúť (o cene)", "klesnúť"],
    ["zložiť (skúšku)", "zložiť"],
])("%s is summarized as %s", (notation, expected) => {
    expect(summarizeEntries({ entries: [createEntry("verb", [notation])] })[0].meanings).toEqual([expected]);
});

test("spellings that differ only in a hyphen or a space are one meaning", () => {
    const entries = [createEntry("noun", ["goosebumps", "goose bumps", "goose-bumps"])];
    expect(summarizeEntries({ entries })[0].meanings).toEqual(["goosebumps"]);
});

test("an entry whose translations are all marginal keeps the first", () => {
    const senses = [{ translations: ["ya", "ye"], marginalTranslations: ["ya", "ye"], labels: [] }];
    expect(summarizeEntries({ entries: [{ pos: "pron", senses }] })[0].meanings).toEqual(["ya"]);
});
