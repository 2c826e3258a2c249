import { addDays } from "date-fns/addDays";

import { getDailyIndex } from "@/utils/daily-index";
import { toDateKey } from "@/utils/date";

test.each([1, 2, 10, 3000, 3217])("visits each of %i indexes once before one repeats", (itemCount) => {
    const dateKeys = Array.from({ length: itemCount }, (_, offset) => toDateKey(addDays(new Date(2027, 0, 1), offset)));

    const indexes = dateKeys.map((dateKey) => getDailyIndex(dateKey, itemCount));

    expect(indexes.sort((first, second) => first - second)).toEqual([...dateKeys.keys()]);
});

test("keeps the indexes of consecutive days far apart", () => {
    const distance = Math.abs(getDailyIndex("2027-01-09", 3000) - getDailyIndex("2027-01-10", 3000));

    expect(distance).toBeGreaterThan(1000);
});
