import { readDataFiles } from "../../test/support/data-directory";
import { readQuotes } from "./quotes";

function parseQuotes(text: string) {
    return readDataFiles({ "quotes.txt": text }, readQuotes);
}

test.each([
    ["Seneca", { en: "Seneca", sk: "Seneca" }],
    ["Horace|Horácius", { en: "Horace", sk: "Horácius" }],
])("reads the author fields %j", (fields, expectedAuthor) => {
    expect(parseQuotes(`saying|Begin.|Začni.|${fields}`)[0].author).toEqual(expectedAuthor);
});

test.each([
    ["joke|Go.|Choď.", "kind"],
    ["proverb|Go.", "translation"],
    ["saying|Go.|Choď.", "author"],
    ["proverb|Go.|Choď.|Seneca", "author"],
    [`original|${"a".repeat(71)}|Choď.`, "text"],
    ["original|Begin.|Začnite.", "text: duplicate"],
])("rejects the line %j with its location", (line, expectedMessage) => {
    expect(() => parseQuotes(`proverb|Begin.|Začni.\n${line}`)).toThrow(`data/quotes.txt:2: ${expectedMessage}`);
});
