import { prependGlossSenses } from "./gloss-senses";

function listFirstTranslations(headword, lines) {
    const senses = lines
        .map((line) => line.split("|"))
        .map(([list, ...labels]) => ({ translations: list.split("; "), labels }));
    return prependGlossSenses(headword, "noun", senses)
        .flatMap((sense) => sense.translations)
        .slice(0, 2);
}

test.each([
    ["a second sense to a synonym", "charge", ["poplatok; cena", "obvinenie"], ["poplatok", "obvinenie"]],
    ["the third sense to a near repeat", "court", ["súd; tribunál", "súdna sieň", "kurt"], ["súd", "kurt"]],
    ["a synonym to a dated sense", "gay", ["homosexuálny; teplý", "veselý|dated"], ["homosexuálny", "teplý"]],
    ["a synonym to a paraphrase", "plead", ["prosiť; žobroniť", "~vyjadriť sa k obžalobe"], ["prosiť", "žobroniť"]],
    ["a synonym to a listed rare sense", "kid", ["dieťa; decko", "kozľa"], ["dieťa", "decko"]],
    ["the synonym of a cognate", "film", ["film; snímka", "povlak"], ["film", "snímka"]],
])("prefers %s", (_description, headword, lines, expectedTranslations) => {
    expect(listFirstTranslations(headword, lines)).toEqual(expectedTranslations);
});
