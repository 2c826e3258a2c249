import { formatAnkiNotes } from "./anki-export";

function formatFields(headword: string, meanings: string[], sentence: string | null = null) {
    return formatAnkiNotes([{ lang: "en", headword, meanings, sentence }])
        .split("\n")[3]
        .split("\t");
}

test("writes Anki's header and one line for each word", () => {
    expect(
        formatAnkiNotes([{ lang: "en", headword: "house", meanings: ["dom", "budova"], sentence: "My house." }]),
    ).toBe('#separator:tab\n#html:true\n#tags column:3\n"house"\t"dom, budova<br><i>My house.</i>"\t"slovko::en"\n');
});

test.each(["=1+1", "+1", "-ing", "@home", " =A1"])("%j does not start a cell", (text) => {
    expect(formatFields(text, [text]).slice(0, 2)).toEqual([`"<span>${text}</span>"`, `"<span>${text}</span>"`]);
});

test("markup, quotes, tabs and line breaks stay inside their field as text", () => {
    expect(formatFields('<b>"R&D"', ["a\tb"], "c\r\nd")).toEqual([
        '"&lt;b&gt;""R&amp;D"""',
        '"a b<br><i>c d</i>"',
        '"slovko::en"',
    ]);
});
