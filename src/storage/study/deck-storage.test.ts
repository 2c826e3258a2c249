import { subDays } from "date-fns/subDays";

import type { Deck } from "@/models/flash-card";
import type { Databases } from "@/storage/database";
import { createRound, listDueWords } from "@/storage/study/deck-storage";
import { saveCardRating, undoCardRating } from "@/storage/user/card-schedule-storage";
import { recordWordView } from "@/storage/user/history-storage";
import { getWordSummaries } from "@/storage/words/word-summary-storage";

import { addEnglishFavorites } from "../../../test/support/study-words";
import { openTestDatabases } from "../../../test/support/test-databases";

const NOW = new Date(2026, 2, 18, 10);

let databases: Databases;

beforeEach(async () => {
    databases = await openTestDatabases();
});

function createCards(deck: Deck, roundSize = 10) {
    return createRound(databases, { deck, roundSize, direction: "en-sk", seed: 1 }, NOW);
}

function rateWord(headword: string, isKnown: boolean, ratedAt: Date) {
    return saveCardRating(databases.user, { word: { lang: "en", headword }, isKnown, finishedSession: null }, ratedAt);
}

test("a round takes due words, then new words, then the others", async () => {
    await addEnglishFavorites(databases, ["house", "dog", "cat", "tree"]);
    await rateWord("house", true, NOW);
    await rateWord("tree", false, subDays(NOW, 1));
    await rateWord("dog", false, subDays(NOW, 5));

    const cards = await createCards({ source: "favorites" });

    expect(cards.map((card) => card.headword)).toEqual(["dog", "tree", "cat", "house"]);
});

test("a round of important words has the selected size and level", async () => {
    const cards = await createCards({ source: "important", level: "B2" }, 20);

    expect((await getWordSummaries(databases, cards)).map((word) => word.level)).toEqual(Array(20).fill("B2"));
});

test("a word that is twice in the history gets one card, with an example", async () => {
    for (const viewedAt of [subDays(NOW, 1), NOW]) {
        await recordWordView(databases.user, { lang: "en", headword: "house" }, viewedAt);
    }

    expect(await createCards({ source: "history" })).toMatchObject([
        { headword: "house", example: { text: expect.stringContaining("house"), isSaved: false } },
    ]);
});

test("a word that falls due this evening is already due in the morning", async () => {
    await rateWord("house", false, new Date(2026, 2, 17, 22));
    await rateWord("dog", false, new Date(2026, 2, 18, 1));

    expect(await createCards({ source: "due" })).toMatchObject([{ headword: "house" }]);
});

test("a word without an entry is neither due nor part of a round", async () => {
    await addEnglishFavorites(databases, ["qzxqzx", "house"]);
    await rateWord("qzxqzx", false, subDays(NOW, 2));

    expect(await listDueWords(databases, NOW)).toEqual([]);
    expect(await createCards({ source: "favorites" }, 1)).toMatchObject([{ headword: "house" }]);
});

test("undoing a rating restores the previous schedule exactly", async () => {
    const readSchedules = () => databases.user.getAllAsync("SELECT * FROM card_schedules", []);
    await rateWord("house", true, subDays(NOW, 3));
    const expected = await readSchedules();

    await undoCardRating(databases.user, await rateWord("house", false, NOW));

    expect(await readSchedules()).toEqual(expected);
});
