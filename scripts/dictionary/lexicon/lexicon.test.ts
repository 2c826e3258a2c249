import * as fc from "fast-check";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import { writeFiles } from "../../../test/support/data-directory";
import { assertNoIssues, readDataLines } from "./data-reader";
import { formatLexicon } from "./formatting";
import { readLexicon } from "./lexicon";
import { validateLexicon } from "./validation";

const REFERENCES = {
    wordNet: { findSynset: (lemma, pos, senseNumber) => (senseNumber <= 2 ? {} : null) },
    slovakSpelling: { findUnknownWords: (words) => new Set(words.filter((word) => word.includes("ů"))) },
};

let dataDirectory;
beforeEach(() => {
    dataDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "slovko-lexicon-"));
});
afterEach(() => fs.rmSync(dataDirectory, { recursive: true }));

function findIssues(files) {
    writeFiles(dataDirectory, { "english/a.txt": "house|n|dom|1", ...files });
    const { lexicon, issues } = readLexicon(dataDirectory);
    return [...issues, ...validateLexicon(lexicon, REFERENCES)];
}

describe("validation", () => {
    test.each([
        ["english/b.txt", "home|noun|domov|1", "pos"],
        ["english/b.txt", "home|n|domov", "sense"],
        ["english/b.txt", "home|n|domov (rodný|1", "translations"],
        ["english/b.txt", "home|n|domov|1|slang", "labels"],
        ["english/b.txt", "home|n|domov|9", "WordNet has no noun sense 9"],
        ["english/b.txt", "home|n|dům|1", 'unknown Slovak word "dům"'],
        ["english/b.txt", "house|n|rod|2", "already defined at english/a.txt:1"],
        ["english/b.txt", "colour|variant|color||British", "has no senses"],
        ["important/a.txt", "home|A1|home", "not an English headword"],
        ["examples/a.txt", "house|byt|A house.|Byt.", "has the translation"],
        ["forms/english-pronunciations.txt", "house|HH AW1 Z|v|dom", 'no verb sense of "house" has the translation'],
    ])("%s rejects %s", (file, text, message) => {
        expect(findIssues({ [file]: `\n${text}` })).toEqual([
            { file, line: 2, message: expect.stringContaining(message) },
        ]);
    });

    test("a spelling exception admits its word", () => {
        expect(findIssues({ "english/b.txt": "home|n|dům|1", "spelling-exceptions/d.txt": "dům|name" })).toEqual([]);
    });

    test("one error lists every issue", () => {
        const issues = findIssues({ "english/b.txt": "a|b|c|d|e|f\nhome|n|domov|9" });
        expect(() => assertNoIssues(issues)).toThrow(/english\/b.txt:1: .*\n.*english\/b.txt:2: /);
    });

    test("any line is either parsed or reported", () => {
        const fields = fc.array(fc.constantFrom("house", "n", "dom; byt", "1", "", "~", "informal"), {
            minLength: 2,
            maxLength: 6,
        });
        fc.assert(
            fc.property(fields, (values) => {
                writeFiles(dataDirectory, { "english/a.txt": values.join("|") });
                const { lexicon, issues } = readLexicon(dataDirectory);
                expect(lexicon.englishSenses.length + Math.sign(issues.length)).toBe(1);
            }),
            { seed: 1 },
        );
    });
});

test("formatting reshards by initial letter, keeps the sense order and drops repeated lines", () => {
    writeFiles(dataDirectory, {
        "english/1.txt": "zoo|n|zoo|1\nact|v|konať|2\nact|n|čin|1",
        "english/2.txt": "April|n|apríl|1\nzoo|n|zoo|1",
    });
    formatLexicon(dataDirectory);
    expect(readDataLines(dataDirectory, "english").map(({ file, text }) => `${file} ${text}`)).toEqual([
        "english/a.txt act|v|konať|2",
        "english/a.txt act|n|čin|1",
        "english/a.txt April|n|apríl|1",
        "english/z.txt zoo|n|zoo|1",
    ]);
});
