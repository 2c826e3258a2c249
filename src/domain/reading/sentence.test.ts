import { findSentenceRange } from "@/domain/reading/sentence";

function findSentence(text: string, word: string) {
    const wordStart = text.indexOf(word);
    const { start, end } = findSentenceRange(text, { start: wordStart, end: wordStart + word.length });
    return text.slice(start, end).trim();
}

test.each([
    ["It rained. We stayed in! Why not?", "stayed", "We stayed in!"],
    ["It rained. We stayed in.", "We", "We stayed in."],
    ["“Stop!” she said. He left.", "said", "“Stop!” she said."],
    ["Ask Dr. Watson about it. Then go.", "about", "Ask Dr. Watson about it."],
    ["Prišiel 5. mája. Odišiel.", "mája", "Prišiel 5. mája."],
    ["Title\n\nThe first\nline", "first", "The first\nline"],
])("finds in %j the sentence around %j", (text, word, expected) => {
    expect(findSentence(text, word)).toBe(expected);
});

test("cuts text without punctuation between words", () => {
    const sentence = findSentence(`${"before ".repeat(200)}target${" after".repeat(200)}`, "target");

    expect(sentence).toMatch(/^(before ){10,20}target( after){10,24}$/);
});
