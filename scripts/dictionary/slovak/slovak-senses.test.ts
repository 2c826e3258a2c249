import { reverseSenses, toSlovakHeadword } from "./reversal";
import { mergeSlovakSenses } from "./slovak-senses";

function createWord(headword, frequency, isVariant = false) {
    const senses = [{ translations: ["dom"], labels: [], definition: `a ${headword}` }];
    return { headword, frequency, isVariant, entries: [{ pos: "noun", senses }] };
}

const REVERSED_SENSES = reverseSenses([
    createWord("home", 0.01),
    createWord("house", 0.02),
    createWord("hous", 0.03, true),
]).get("dom");

test.each([
    ["spoliehať sa (na)", "spoliehať sa"],
    ["~ísť pešo", null],
    ["ísť do", null],
    ["ísť veľmi pomaly a opatrne", null],
])("the translation %s gives the headword %s", (notation, expected) => {
    expect(toSlovakHeadword(notation, "verb")).toBe(expected);
});

test("reversed senses are ordered by frequency and exclude variants", () => {
    expect(mergeSlovakSenses([], REVERSED_SENSES).map((sense) => sense.translations)).toEqual([["house"], ["home"]]);
});

test("written senses come first and absorb the reversed senses that they cover", () => {
    const writtenRow = { pos: "noun", translations: ["home"], sense: "", labels: [] };
    expect(mergeSlovakSenses([writtenRow], REVERSED_SENSES)).toMatchObject([
        { translations: ["home"], definition: "a home" },
        { translations: ["house"] },
    ]);
});

test("an informal sense follows the plain sense of a less frequent word", () => {
    const informalWord = createWord("pad", 0.1);
    informalWord.entries[0].senses[0].labels = ["informal"];
    const reversedSenses = reverseSenses([informalWord, createWord("house", 0.001)]).get("dom");
    expect(mergeSlovakSenses([], reversedSenses).map((sense) => sense.translations)).toEqual([["house"], ["pad"]]);
});
