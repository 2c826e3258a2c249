import { convertUserEntry } from "@/domain/editor/user-entry-view";
import type { UserEntry } from "@/models/user-entry";
import type { Entry } from "@/models/word-detail";

const BUNDLED_EXAMPLE = { text: "A good book.", translation: "Dobrá kniha.", headwordRange: { start: 7, end: 11 } };
const BUNDLED_LINE = "A good book. – Dobrá kniha.";
const BUNDLED_ENTRY = {
    pos: "noun",
    forms: ["books"],
    senses: [{ translations: [{ text: "kniha" }], examples: [BUNDLED_EXAMPLE] }],
} as Entry;

function listSenseExamples(meanings: string[], examples: string[]) {
    const userEntry = { headword: "book", pos: "noun", meanings, examples } as UserEntry;
    return convertUserEntry(userEntry, [BUNDLED_ENTRY]).senses.map((sense) => sense.examples);
}

test("an unchanged example keeps its translation and its meaning", () => {
    expect(listSenseExamples(["kniha", "bichľa"], [BUNDLED_LINE])).toEqual([[BUNDLED_EXAMPLE], []]);
});

test("an example whose meaning was removed follows the last meaning", () => {
    expect(listSenseExamples(["zošit", "bichľa"], [BUNDLED_LINE])).toEqual([[], [BUNDLED_EXAMPLE]]);
});

test("a new example follows the last meaning and marks a form of the headword", () => {
    expect(listSenseExamples(["kniha", "bichľa"], ["Old books"])).toEqual([
        [],
        [{ text: "Old books", translation: null, headwordRange: { start: 4, end: 9 } }],
    ]);
});
