import * as fc from "fast-check";

import { formatGloss, listGlosses } from "@/domain/glossing/gloss-format";
import { listWordSpans } from "@/domain/glossing/word-spans";
import type { Databases } from "@/storage/database";
import { detectTextLanguage, glossText, glossTexts } from "@/storage/glossing/gloss-storage";

import { saveTestEntry } from "../../../test/support/save-test-entry";
import { openTestDatabases } from "../../../test/support/test-databases";

let databases: Databases;

beforeEach(async () => {
    databases = await openTestDatabases();
});

/** Returns the gloss of the word that follows the asterisk in `markedText`. */
async function glossMarkedWord(markedText: string) {
    const { tokens } = await glossText(databases, markedText.replace("*", ""));
    return tokens.find((token) => token.start === markedText.indexOf("*"))!.word!;
}

test.each([
    ["He *was here.", "be"],
    ["It *is late.", "be"],
    ["*left the room", "leave"],
    ["She has *left.", "leave"],
    ["My *left shoe", "left"],
    ["I *saw it.", "see"],
    ["Bring a *saw.", "saw"],
    ["The *leaves are red.", "leaf"],
    ["He *leaves today.", "leave"],
    ["She could—*and did.", "and"],
    ["A *well-known writer", "well-known"],
    ["A *well-\nknown writer", "well-known"],
    ["A purple-*striped shirt", "striped"],
    ["They *gave up.", "give up"],
    ["*Look the word up.", "look up"],
    ["Look the *word up.", "word"],
    ["They *gave, up to a point.", "give"],
    ["He is getting\n*cold feet.", "get cold feet"],
    ["I *see a dog.", "see"],
    ["I *see.", "I see"],
    ["*Let's go home.", "let"],
    ["He *let go.", "let go"],
    ["It *comes to us.", "come"],
    ["He *came to.", "come to"],
    ["We are *goin' home.", "go"],
    ["I saw *nothin’.", "nothing"],
    ["She ate a *raisin.", "raisin"],
    ["It opens in *May.", "May"],
    ["*Does anyone know?", "do"],
    ["*May I come in?", "may"],
    ["THEY *MAY BE LATE.", "may"],
    ["A public *hearing on Monday", "hearing"],
    ["*It's over.", "be over"],
    ["It is *due to rain damage.", "be due to"],
    ["The trial, *due to begin soon", "due"],
    ["We saw a new *play at the theatre.", "play"],
    ["It was *built in the Gothic style.", "build"],
    ["Mama ma *má rada.", "mať rád"],
    ["*Máme ho radi.", "mať rád"],
    ["*Mám ťa rád.", "mať rád"],
    ["Bolo jej to *ľúto.", "ľúto"],
    ["Moja *poisťov-\r\nňa", "poisťovňa"],
    ["Moja *poisťovňa".normalize("NFD"), "poisťovňa"],
    ["Veľmi sa ho *bojím.", "báť sa"],
    ["*Všimol som si to.", "všimnúť si"],
    ["*Mám ťa zobudiť?", "mať"],
    ["They called the strike *off.", "call off"],
    ["*Vazeny sused, dakujeme.", "vážený"],
    ["Ziadam o *ukoncenie zmluvy.", "ukončenie"],
    ["Podla *vykazu mate dlh.", "výkaz"],
    ["Máte *nedoplatok.", "nedoplatok"],
    ["Kupil *nove topanky.", "nový"],
])("glosses %j as %j", async (markedText, expectedHeadword) => {
    expect((await glossMarkedWord(markedText)).headword).toBe(expectedHeadword);
});

test.each([
    ["Read the *book.", "kniha"],
    ["We will *book two seats.", "rezervovať"],
    ["I *booked two seats.", "rezervovať"],
    ["They *forfeit the deposit.", "prísť (o)"],
    ["She *books two seats.", "rezervovať"],
    ["The trade *talks failed.", "rozhovor"],
    ["She *talks fast.", "hovoriť"],
    ["They played down *hopes of peace.", "nádej"],
    ["*Shares in the bank fell.", "podiel"],
    ["It found that *repairs were late.", "oprava"],
    ["Commuters *face long delays.", "čeliť"],
    ["They refused to *sign contracts.", "podpísať"],
    ["The *ruling coalition", "vládnuci"],
    ["*Takes time.", "vziať"],
    ["Nice *watch!", "hodinky"],
    ["He read his *will.", "vôľa"],
    ["*Guess who's here.", "hádať"],
    ["It's *pretty cold.", "dosť"],
    ["Call me if it *rains.", "pršať"],
    ["Don't drive *like that.", "ako"],
    ["I really *like that.", "mať rád"],
])("selects the part of speech in %j", async (markedText, expectedMeaning) => {
    expect((await glossMarkedWord(markedText)).meanings[0]).toContain(expectedMeaning);
});

test.each([
    ["Ask *Grace.", null],
    ["Where were you, *Jack?", null],
    ["*Frank's late.", null],
    ["*NICK: Stop!", null],
    ["*Stone denied it.", null],
    ["*Stone is heavy.", "stone"],
    ["*Mark the page.", "mark"],
    ["PAY THE *BILL.", "bill"],
    ["Thanks, *Detective.", "detective"],
])("distinguishes a name from a word in %j", async (markedText, expectedHeadword) => {
    expect((await glossMarkedWord(markedText))?.headword ?? null).toBe(expectedHeadword);
});

test("shows two senses of an English word", async () => {
    expect(formatGloss(await glossMarkedWord("He denied the *charges.")).meaning).toBe("poplatok, obvinenie");
});

test.each([
    ["Prosíme *nefajčiť.", /^not smoke/],
    ["*Nebojím sa.", /^not /],
    ["I *can’t swim.", /^zápor: /],
])("shows the negation in %j", async (markedText, expectedMeaning) => {
    expect(formatGloss(await glossMarkedWord(markedText)).meaning).toMatch(expectedMeaning);
});

test("lists a word and its negation separately", async () => {
    const { tokens } = await glossText(databases, "fajčiť, nefajčiť, fajčiť");
    expect(listGlosses(tokens).map((word) => formatGloss(word).label)).toEqual(["fajčiť", "nefajčiť (fajčiť)"]);
});

test("joins only the adjacent tokens of a phrase into one span", async () => {
    const text = "Give up, or look it up.";
    const { tokens } = await glossText(databases, text);
    const spans = listWordSpans(tokens).map(({ start, end }) => text.slice(start, end));
    expect(spans).toEqual(["Give up", "or", "look", "it", "up"]);
    expect(tokens.map((token) => token.headIndex)).toEqual([0, 0, 2, 3, 4, 3]);
});

test("skips numbers and URLs", async () => {
    expect((await glossText(databases, "42 https://example.com/house 1-2")).tokens).toEqual([]);
});

test.each([
    ["Most of them had a list.", "en"],
    ["Pod mostom bol had a plot.", "sk"],
    ["Zajtra pojdem do skoly.", "sk"],
    ["We met at the café in Košice.", "en"],
])("detects the language of %j as %s", async (text, expectedLanguage) => {
    expect(await detectTextLanguage(databases, text)).toBe(expectedLanguage);
});

test("detects the language of a long text from all its parts", async () => {
    const text = "This is the English preface. ".repeat(100) + "Deti sa hrali v záhrade. ".repeat(1_000);
    expect(await detectTextLanguage(databases, text)).toBe("sk");
});

test("uses the meanings of an entry that the user overrode", async () => {
    await saveTestEntry(databases.user, { lang: "en", headword: "book", meanings: ["bichľa"] });
    expect((await glossMarkedWord("Read the *books.")).meanings).toEqual(["bichľa"]);
});

test("returns ordered, disjoint token ranges for any text", async () => {
    const unit = fc.constantFrom(
        "look",
        "it",
        "up",
        "sa",
        "bojím",
        " ",
        "-",
        "\n",
        "'",
        ".",
        "7",
        "😀",
        "\u0301",
        "\u00ad",
    );
    const property = fc.asyncProperty(fc.string({ unit, maxLength: 30 }), async (text) => {
        const [tokens] = await glossTexts(databases, [text], "en");
        const offsets = [0, ...tokens.flatMap(({ start, end }) => [start, end]), text.length];
        expect(offsets).toEqual([...offsets].sort((left, right) => left - right));
    });
    await fc.assert(property, { seed: 1 });
});
