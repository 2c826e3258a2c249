import { addDays } from "date-fns/addDays";

import { getWordOfDayIndex } from "@/domain/word-of-day/word-of-day-index";
import { toDateKey } from "@/utils/date";

test.each([1, 2, 10, 3000, 3217])("visits each of %i words once before one repeats", (wordCount) => {
    const dateKeys = Array.from({ length: wordCount }, (_, offset) => toDateKey(addDays(new Date(2027, 0, 1), offset)));

    const indexes = dateKeys.map((dateKey) => getWordOfDayIndex(dateKey, wordCount));

    expect(indexes.sort((first, second) => first - second)).toEqual([...dateKeys.keys()]);
});

test("keeps the words of consecutive days apart in the list", () => {
    const distance = Math.abs(getWordOfDayIndex("2027-01-09", 3000) - getWordOfDayIndex("2027-01-10", 3000));

    expect(distance).toBeGreaterThan(1000);
});
