import { glossText } from "@/storage/glossing/gloss-storage";
import { lookupWord } from "@/storage/words/lookup-storage";
import { getWordDetail } from "@/storage/words/word-detail-storage";

import { openTestDatabases } from "../../../test/support/test-databases";

let databases;
beforeAll(async () => {
    databases = await openTestDatabases();
});

async function listResults(query) {
    return (await lookupWord(databases, query, 8)).results;
}

describe("row meanings", () => {
    test.each([
        ["informal", "zaplatiť", "foot"],
        ["dated", "vy", "ye"],
        ["rare", "námietka", "remonstrance"],
        ["secondary", "dno", "bed"],
    ])("the %s translation of %s, %s, is only in the entry", async (_kind, headword, translation) => {
        const [result] = await listResults(headword);
        const { entries } = await getWordDetail(databases, result);

        expect(result.meanings).not.toContain(translation);
        expect(entries[0].senses.flatMap((sense) => sense.translations.map(({ text }) => text))).toContain(translation);
    });

    test.each([
        ["an informal word keeps its informal translation", "chlapík", "guy"],
        ["a compound is not a rare word", "kanva", "watering can"],
        ["reversed senses do not displace a written one", "poškodený", "injured party"],
    ])("%s", async (_title, headword, translation) => {
        expect((await listResults(headword))[0].meanings).toContain(translation);
    });
});

describe("the first result without diacritics", () => {
    test.each([
        ["a verbal noun", "ukonceni", "ukončenie"],
        ["a negated participle", "neuhradene", "neuhradený"],
        ["a negated noun", "nejasnosti", "nejasnosť"],
        ["an adjectival noun", "nemocenskeho", "nemocenské"],
        ["a noun with the affix flags of another gender", "pistolou", "pištoľ"],
        ["a plural phrase", "osobnych udajov", "osobné údaje"],
        ["a phrase with a soft adjective", "sporiaceho uctu", "sporiaci účet"],
        ["a phrase with adverbs", "samostatne zarobkovo cinnej osoby", "samostatne zárobkovo činná osoba"],
    ])("%s: %s is a form of %s", async (_kind, query, headword) => {
        expect((await listResults(query))[0]).toMatchObject({ headword, form: { isNegated: false } });
    });
});

describe("several words that are no phrase", () => {
    test("each word is offered in order, with its negation", async () => {
        expect(await listResults("fakturu neuhradime")).toMatchObject([
            { headword: "faktúra", matchType: "typo" },
            { headword: "uhradiť", matchType: "typo", form: { isNegated: true } },
        ]);
    });

    test("a word of both languages takes the language of the others", async () => {
        expect((await listResults("nedoruceny list"))[1]).toMatchObject({ lang: "sk", headword: "list" });
    });

    test("a corrected phrase precedes the separate words", async () => {
        expect((await listResults("loose weight"))[0].headword).toBe("lose weight");
    });

    test("a query in another language offers no word", async () => {
        expect(await listResults("guten tag")).toEqual([]);
    });
});

test("a verbal noun does not take the reflexive pronoun of the verb after it", async () => {
    const { tokens } = await glossText(databases, "Na škodu sa poistenie nevzťahuje.");
    expect(tokens.slice(-2).map(({ word }) => word)).toMatchObject([
        { headword: "poistenie" },
        { headword: "vzťahovať sa", form: { isNegated: true } },
    ]);
});
