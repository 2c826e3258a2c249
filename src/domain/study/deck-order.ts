import { endOfDay } from "date-fns/endOfDay";

import { serializeWordKey, type WordKey } from "@/models/word";
import { type Random, shuffleItems } from "@/utils/random";

export type ScheduledWord = WordKey & { dueAt: string };

/** Orders `words` for study: those due today, longest overdue first, then new ones at random, then the next due. */
export function orderDeck(words: WordKey[], scheduledWords: ScheduledWord[], now: Date, random: Random): WordKey[] {
    const dueTimes = new Map(scheduledWords.map((word) => [serializeWordKey(word), Date.parse(word.dueAt)]));
    const newWordDueTime = endOfDay(now).getTime();
    return shuffleItems(words, random)
        .map((word) => ({ word, dueTime: dueTimes.get(serializeWordKey(word)) ?? newWordDueTime }))
        .sort((left, right) => left.dueTime - right.dueTime)
        .map(({ word }) => word);
}
