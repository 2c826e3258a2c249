import { buildFlashCard } from "@/domain/study/flash-card-builder";
import type { Entry, UsageLabel, WordDetail } from "@/models/word-detail";

function createEntry(pos: Entry["pos"], text: string, hint: string | null, labels: UsageLabel[]): Entry {
    const translations = [{ text, hint, grammarMarks: [], hasEntry: true }];
    const senses = [{ translations, labels, definition: null, examples: [] }];
    return { pos, senses, source: "bundled", grammarMarks: [], forms: [], synonyms: [], antonyms: [] };
}

function buildCardEntries(entries: Entry[]) {
    return buildFlashCard({ lang: "en", headword: "word", entries } as WordDetail, null, "en").entries;
}

test("keeps the preposition that a meaning governs", () => {
    expect(buildCardEntries([createEntry("verb", "prísť", "o", [])])).toEqual([
        { pos: "verb", meanings: ["prísť (o)"] },
    ]);
});

test("omits a later entry whose only sense is vulgar", () => {
    const entries = [createEntry("noun", "skrutka", null, []), createEntry("verb", "súložiť", null, ["vulgar"])];

    expect(buildCardEntries(entries)).toEqual([{ pos: "noun", meanings: ["skrutka"] }]);
});

test("gives each part of speech of a heteronym its pronunciation", () => {
    const entries = [createEntry("noun", "vietor", null, []), createEntry("verb", "navinúť", null, [])];
    entries[0].senses[0].ipa = "wɪnd";
    entries[1].senses[0].ipa = "waɪnd";

    expect(buildCardEntries(entries).map(({ ipa }) => ipa)).toEqual(["wɪnd", "waɪnd"]);
});

test("prefers a second sense to a third synonym of the first", () => {
    const [sense] = createEntry("verb", "", null, []).senses;
    const senses = [["vyzliecť si", "dať si dole", "vyzuť si"], ["vzlietnuť"]].map((texts) => ({
        ...sense,
        translations: texts.map((text) => ({ text, hint: null })),
    }));

    expect(buildCardEntries([{ pos: "verb", senses }])[0].meanings).toEqual([
        "vyzliecť si",
        "dať si dole",
        "vzlietnuť",
    ]);
});
