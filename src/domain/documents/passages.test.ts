import * as fc from "fast-check";

import { MAX_PASSAGE_LENGTH, splitPassages } from "@/domain/documents/passages";

const FIRST_TIMING = "00:00:01,000 --> 00:00:02,000";
const SECOND_TIMING = "00:00:03,000 --> 00:00:04,000";

function listTexts(text: string) {
    return Array.from(splitPassages(text), (passage) => passage.text);
}

test.each([
    ["two text lines", `1\n${FIRST_TIMING}\nOne\ntwo\n\n2\n${SECOND_TIMING}\nThree\n`, ["One\ntwo", "Three"]],
    ["no blank lines", `1\n${FIRST_TIMING}\nOne\n2\n${SECOND_TIMING}\nTwo`, ["One", "Two"]],
    [
        "a blank line after every line",
        `1\n\n${FIRST_TIMING}\n\nOne\n\n\n\n2\n\n${SECOND_TIMING}\n\nTwo`,
        ["One", "Two"],
    ],
    ["an empty cue", `1\n${FIRST_TIMING}\n\n2\n${SECOND_TIMING}\nTwo`, ["", "Two"]],
    ["a number as text and no cue numbers", `${FIRST_TIMING}\n42\n\n${SECOND_TIMING}\n43\n`, ["42", "43"]],
    ["tags", `1\n${FIRST_TIMING}\n{\\an8}<font color="red"><i>One</i></font>`, ["One"]],
    ["comparison signs", `1\n${FIRST_TIMING}\n1 < 2 > 0`, ["1 < 2 > 0"]],
    ["a title before the first cue", `Title\n\n1\n${FIRST_TIMING}\nOne`, ["Title", "One"]],
])("parses subtitles with %s", (_, text, expectedTexts) => {
    expect(listTexts(text)).toEqual(expectedTexts);
});

test("recovers the timing line and text of every cue in any layout", () => {
    const cue = fc.record({
        timing: fc.constantFrom(FIRST_TIMING, "0:00:01.5-->0:00:02.5", ` ${SECOND_TIMING}  X1:40 X2:600 `),
        lines: fc.array(fc.constantFrom("Hello.", "42", "- Áno -", "a --> b"), { maxLength: 3 }),
    });
    const lineBreak = fc.constantFrom("\n", "\r\n", "\r", "\r\r\n");
    const property = fc.property(
        fc.array(cue, { minLength: 1 }),
        lineBreak,
        fc.boolean(),
        (cues, separator, isNumbered) => {
            const text = cues
                .flatMap(({ timing, lines }, index) => [...(isNumbered ? [index + 1] : []), timing, ...lines, ""])
                .join(separator);
            const parsedCues = Array.from(splitPassages(text), (passage) => [passage.block.cue?.timing, passage.text]);
            expect(parsedCues).toEqual(cues.map(({ timing, lines }) => [timing, lines.join("\n")]));
        },
    );
    fc.assert(property, { seed: 1 });
});

test("keeps angle brackets and numbers in plain text", () => {
    expect(listTexts("1\r\n\r\n  Use <b> here.\n")).toEqual(["1", "Use <b> here."]);
});

test("keeps both halves of a divided word in one passage", () => {
    expect(listTexts("poisťov-\nňa\nďalší -\nkoniec-")).toEqual(["poisťov-\nňa", "ďalší -", "koniec-"]);
});

test("cuts a long line after a sentence", () => {
    const texts = listTexts("This is one of many sentences. ".repeat(100));
    expect(texts.length).toBeGreaterThan(1);
    expect(texts.filter((text) => !/^This .*\.$/.test(text))).toEqual([]);
});

test("splits any text into bounded passages without losing or dividing a character", () => {
    const run = fc.tuple(fc.constantFrom("a", "word ", "End. ", "😀", " ", "\n", "a-\n"), fc.nat(600));
    const property = fc.property(fc.array(run), (runs) => {
        const text = runs.map(([unit, count]) => unit.repeat(count)).join("");
        const texts = listTexts(text);
        expect(texts.filter((passage) => passage.length > MAX_PASSAGE_LENGTH || /\p{Cs}/u.test(passage))).toEqual([]);
        expect(texts.join("").replace(/\s/g, "")).toBe(text.replace(/\s/g, ""));
    });
    fc.assert(property, { seed: 1 });
});
