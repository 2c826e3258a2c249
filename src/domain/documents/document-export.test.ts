import { describeExportFile, type ExportOptions, formatExport } from "@/domain/documents/document-export";
import { splitPassages } from "@/domain/documents/passages";
import type { LookupResult } from "@/models/lookup";

const TIMING = "0:00:01.5  -->  0:00:02.5 X1:40 ";
const HOUSE: LookupResult = {
    lang: "en",
    headword: "house",
    partsOfSpeech: ["noun"],
    meanings: ["dom", "budova", "rod"],
    level: "A1",
    matchType: "exact",
    form: null,
};

function exportText(text: string, options: Partial<ExportOptions>, word = HOUSE) {
    const passages = Array.from(splitPassages(text), (passage) => ({
        ...passage,
        tokens: [],
        glosses: passage.text.includes("house") ? [word] : [],
    }));
    return [...formatExport(passages, { format: "txt", hideEasyWords: false, ...options })].join("");
}

describe("the text export", () => {
    test("keeps every source line and adds the glosses below it", () => {
        expect(exportText(`7\r\n${TIMING}\r\n<i>A house</i>\r\n\r\n8\r\n${TIMING}\r\n\r\n`, {})).toBe(
            `7\n${TIMING}\n<i>A house</i>\n    house – dom, budova\n\n8\n${TIMING}\n`,
        );
    });

    test("keeps a long line unbroken and lists each gloss once", () => {
        const line = "A house. ".repeat(200);
        expect(exportText(line, {})).toBe(`${line}\n    house – dom, budova\n`);
    });

    test("omits easy words when they are hidden", () => {
        expect(exportText("A house", { hideEasyWords: true })).toBe("A house\n");
    });
});

describe("the subtitle export", () => {
    test("numbers the cues and keeps timing lines, tags and empty cues", () => {
        expect(exportText(`${TIMING}\n\n${TIMING}\n{\\an8}A\n\nhouse`, { format: "srt" })).toBe(
            `1\n${TIMING}\n\n2\n${TIMING}\n{\\an8}A\nhouse\n<i>house – dom</i>\n\n`,
        );
    });

    test("keeps subtitle syntax in a user's meaning inert", () => {
        const word = { ...HOUSE, meanings: ["</i>{\\an8}\n\n1:00 --> 2:00"] };
        expect(exportText(`${TIMING}\nhouse`, { format: "srt" }, word)).toBe(
            `1\n${TIMING}\nhouse\n<i>house – ‹/i›(/an8) 1:00 --› 2:00</i>\n\n`,
        );
    });
});

test("names an export after its document", () => {
    expect(describeExportFile("Film.2024.SRT", "txt").name).toBe("Film.2024.glossed.txt");
});
