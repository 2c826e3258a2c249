import { array, assert, constantFrom, property } from "fast-check";

import { splitClauses } from "@/domain/glossing/tokenization";
import { listTextSegments } from "@/domain/reading/text-segments";

function segmentText(text: string) {
    const tokens = splitClauses(text)
        .flat()
        .map(({ start, end }, headIndex) => ({ start, end, headIndex, word: null }));
    return listTextSegments(text, tokens).map(({ prefix, spelling, suffix }) => prefix + spelling + suffix);
}

test("keeps punctuation and numbers with their word", () => {
    expect(segmentText("“Wait,” he said (in 1999).")).toEqual(["“Wait,”", "he", "said", "(in 1999)."]);
});

test("drops nothing but whitespace", () => {
    const fragments = array(constantFrom("house", "čas", " ", "\n", ",", "„", "—", "42", "🙂", "https://example.com "));
    assert(
        property(fragments, fragments, (before, after) => {
            const text = [...before, " word ", ...after].join("");
            expect(segmentText(text).join("").replace(/\s/g, "")).toBe(text.replace(/\s/g, ""));
        }),
        { seed: 1 },
    );
});
