import { endOfDay } from "date-fns/endOfDay";

import { orderDeck } from "@/domain/study/deck-order";
import { selectPromptLanguage } from "@/domain/study/direction";
import { buildFlashCard } from "@/domain/study/flash-card-builder";
import type { Deck, FlashCard, RoundOptions } from "@/models/flash-card";
import type { Language } from "@/models/language";
import type { WordKey } from "@/models/word";
import type { Databases } from "@/storage/database";
import { listLevelWords } from "@/storage/dictionary/level-word-storage";
import { listSavedWords } from "@/storage/study/saved-word-storage";
import { listScheduledWords, listWordsDueBy } from "@/storage/user/card-schedule-storage";
import { getFavorite } from "@/storage/user/favorite-storage";
import { getWordDetail } from "@/storage/words/word-detail-storage";
import { getWordSummaries } from "@/storage/words/word-summary-storage";
import { createSeededRandom } from "@/utils/random";

/** Lists the words that are due by the end of the local day of `now`, except those that have lost their entry. */
export async function listDueWords(databases: Databases, now: Date): Promise<WordKey[]> {
    const words = await getWordSummaries(databases, await listWordsDueBy(databases.user, endOfDay(now)));
    return words.filter((word) => word.meanings.length > 0);
}

async function listDeckWords(databases: Databases, deck: Deck, now: Date): Promise<WordKey[]> {
    switch (deck.source) {
        case "retry":
            return deck.words;
        case "important":
            return listLevelWords(databases.dictionary, deck.level);
        case "due":
            return listDueWords(databases, now);
        default:
            return listSavedWords(databases.user, deck.source);
    }
}

async function loadFlashCard(databases: Databases, wordKey: WordKey, frontLang: Language): Promise<FlashCard | null> {
    const [word, favorite] = await Promise.all([
        getWordDetail(databases, wordKey),
        getFavorite(databases.user, wordKey),
    ]);
    return word && buildFlashCard(word, favorite?.sentence ?? null, frontLang);
}

/** Creates the cards of one round: at most `roundSize` words of the deck, the most urgent first. */
export async function createRound(databases: Databases, options: RoundOptions, now: Date): Promise<FlashCard[]> {
    const { deck, roundSize, direction, seed } = options;
    const random = createSeededRandom(seed);
    const [words, scheduledWords] = await Promise.all([
        listDeckWords(databases, deck, now),
        listScheduledWords(databases.user),
    ]);
    const remainingWords = orderDeck(words, scheduledWords, now, random);
    const cards: FlashCard[] = [];
    while (cards.length < roundSize && remainingWords.length > 0) {
        const batch = remainingWords
            .splice(0, roundSize - cards.length)
            .map((word) => loadFlashCard(databases, word, selectPromptLanguage(direction, random)));
        cards.push(...(await Promise.all(batch)).filter((card) => card !== null));
    }
    return cards;
}
