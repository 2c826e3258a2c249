import { filterEntriesByForm } from "@/domain/lookup/form-entries";

test.each([
    ["booked", "past", ["verb"]],
    ["books", "plural", ["noun", "verb"]],
    ["men", "plural", ["noun"]],
    ["booker", "comparative", ["noun", "verb"]],
] as const)("%s (%s) keeps the entries %j", (text, kind, expectedPartsOfSpeech) => {
    const entries = filterEntriesByForm([{ pos: "noun" }, { pos: "verb" }], { text, kind, isNegated: false });
    expect(entries.map(({ pos }) => pos)).toEqual(expectedPartsOfSpeech);
});
