import type { BoardWord } from "@/models/word-grid";

import { listMissedWords } from "./word-lists";

function createWord(text: string, frequencyRank: number, headword = text): BoardWord {
    const form = text === headword ? null : ({ text, kind: "form", isNegated: false } as const);
    return { text, headword, form, frequencyRank, path: [] };
}

function listMissedTexts(words: BoardWord[], foundTexts: string[] = []) {
    return listMissedWords(words, foundTexts).map((word) => word.text);
}

test("lists long common words first and rare words last", () => {
    const words = [
        createWord("ocarina", 30_000),
        createWord("the", 1),
        createWord("fern", 9000),
        createWord("house", 200),
    ];

    expect(listMissedTexts(words)).toEqual(["house", "the", "fern", "ocarina"]);
});

test("lists an inflected form only when its headword is not on the board", () => {
    const words = [createWord("cats", 900, "cat"), createWord("cat", 900), createWord("went", 20, "go")];

    expect(listMissedTexts(words)).toEqual(["went", "cat"]);
});

test("omits a word that was found in another form", () => {
    expect(listMissedTexts([createWord("cats", 900, "cat"), createWord("cat", 900)], ["cats"])).toEqual([]);
});
