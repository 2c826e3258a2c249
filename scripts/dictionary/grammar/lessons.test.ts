import * as fc from "fast-check";

import { readDataFiles } from "../../../test/support/data-directory";
import { parseLessonLine } from "./lesson-line";
import { readLessons } from "./lessons";

const HEADER = "# A1 // Be // Byť // am, is";
const QUESTIONS = Array(6).fill("? I ___. // am | is | are // First person. // Prvá osoba.");

function parseFile(lines: string[]) {
    return readDataFiles({ "grammar/01-be.txt": lines.join("\n") }, readLessons)[0];
}

function parseBody(...lines: string[]) {
    return parseFile([HEADER, ...lines, ...QUESTIONS]).body;
}

test("takes the id from the file name and the title from the header", () => {
    expect(parseFile([HEADER, ...QUESTIONS])).toMatchObject({ id: "be", level: "A1", title: { en: "Be", sk: "Byť" } });
});

test("takes the first option as the correct one", () => {
    expect(parseFile([HEADER, ...QUESTIONS]).questions[0]).toEqual({
        prompt: "I ___.",
        options: ["am", "is", "are"],
        correctOption: "am",
        explanation: { en: "First person.", sk: "Prvá osoba." },
    });
});

test("shares untranslated table cells between the languages", () => {
    expect(parseBody("| Person // Osoba | be |", "| I | am |")).toEqual({
        en: "| Person | be |\n| --- | --- |\n| I | am |",
        sk: "| Osoba | be |\n| --- | --- |\n| I | am |",
    });
});

test("keeps the translation of an example in the English text", () => {
    expect(parseBody("## Use // Použitie", "> I am. // Som.").en).toBe("## Use\n\n> I am.\n>\n> Som.");
});

test.each([
    ["English only.", "expected en // sk, got 1 fields"],
    ["> I am. //", "sk: expected a non-empty field"],
    ["! I is. // I am. // Reason.", "expected wrong // right // en // sk, got 3 fields"],
    ["| a | b | c | d |", "expected at most 3 cells"],
    ["? No gap. // a | b | c // en // sk", "prompt: expected exactly one ___"],
    ["? ___ // a | b // en // sk", "options: expected 3 or 4 options"],
    ["? ___ // a | b | a // en // sk", "options: expected distinct options"],
    ["? ___", "expected prompt // options // en // sk, got 1 fields"],
    ["# C2 // Be // Byť // am", "level"],
    [HEADER, "expected the # header on the first line only"],
])("rejects the line %j with its location", (line, expectedMessage) => {
    expect(() => parseBody("", line)).toThrow(`data/grammar/01-be.txt:3: ${expectedMessage}`);
});

test("rejects a table row with a different cell count", () => {
    expect(() => parseBody("| a | b |", "| c |")).toThrow("01-be.txt:3: expected 2 cells, got 1");
});

test("rejects a lesson without a header", () => {
    expect(() => parseFile(QUESTIONS)).toThrow("01-be.txt:1: expected a # header");
});

test("rejects a lesson with five questions", () => {
    expect(() => parseFile([HEADER, ...QUESTIONS.slice(1)])).toThrow("expected at least 6 questions, got 5");
});

test("rejects a repeated id", () => {
    const text = [HEADER, ...QUESTIONS].join("\n");

    expect(() => readDataFiles({ "grammar/01-be.txt": text, "grammar/02-be.txt": text }, readLessons)).toThrow(
        "data/grammar/02-be.txt:1:",
    );
});

test("returns a result for any sequence of syntax tokens", () => {
    const token = fc.constantFrom("# ", "## ", "| ", "> ", "! ", "? ", "//", "|", "___", "A1", " ");

    fc.assert(
        fc.property(fc.array(token), (tokens) => {
            expect(parseLessonLine(tokens.join(""))).toHaveProperty("success");
        }),
        { seed: 1, numRuns: 500 },
    );
});
