import { listRecentDays, listRecentWeeks, type Period } from "@/domain/stats/periods";
import { calculateScore } from "@/domain/study/score";
import type { Database, Databases } from "@/storage/database";
import { countKnownWords } from "@/storage/user/card-schedule-storage";
import { listRecentTests, type TestResult } from "@/storage/user/test-session-storage";

export type PeriodCount = { start: Date; count: number };

export type Stats = {
    lookupsPerDay: PeriodCount[];
    favoritesPerWeek: PeriodCount[];
    favoriteCount: number;
    knownWordCount: number;
    /** The percentage of right answers over all tests; null before the first. */
    testAverage: number | null;
    recentTests: TestResult[];
};

type Totals = { favoriteCount: number; questionCount: number; correctCount: number };

const DAY_COUNT = 30;
const WEEK_COUNT = 6;
const RECENT_TEST_COUNT = 5;

const COUNT_LOOKUPS = "SELECT count(*) FROM history WHERE viewed_at >= value ->> 0 AND viewed_at < value ->> 1";
const COUNT_FAVORITES = "SELECT count(*) FROM favorites WHERE added_at >= value ->> 0 AND added_at < value ->> 1";
const SELECT_TOTALS = `
    SELECT (SELECT count(*) FROM favorites) AS favoriteCount,
        coalesce(sum(total), 0) AS questionCount, coalesce(sum(correct), 0) AS correctCount
    FROM test_sessions WHERE kind = 'mcq'`;

/** `countQuery` counts the rows of one period, whose bounds are the two items of the JSON array `value`. */
async function countPerPeriod(user: Database, countQuery: string, periods: Period[]): Promise<PeriodCount[]> {
    const rows = await user.getAllAsync<{ count: number }>(
        `SELECT (${countQuery}) AS count FROM json_each(?) ORDER BY key`,
        [JSON.stringify(periods.map(({ start, end }) => [start, end]))],
    );
    return periods.map(({ start }, index) => ({ start, count: rows[index].count }));
}

/** Reads the figures of the Stats tab as of `now`. Days and weeks without activity count zero. */
export async function getStats({ user }: Databases, now: Date): Promise<Stats> {
    const [lookupsPerDay, favoritesPerWeek, [totals], knownWordCount, recentTests] = await Promise.all([
        countPerPeriod(user, COUNT_LOOKUPS, listRecentDays(now, DAY_COUNT)),
        countPerPeriod(user, COUNT_FAVORITES, listRecentWeeks(now, WEEK_COUNT)),
        user.getAllAsync<Totals>(SELECT_TOTALS, []),
        countKnownWords(user),
        listRecentTests(user, RECENT_TEST_COUNT),
    ]);
    const { favoriteCount, questionCount, correctCount } = totals;
    const testAverage = questionCount === 0 ? null : calculateScore(correctCount, questionCount);
    return { lookupsPerDay, favoritesPerWeek, favoriteCount, knownWordCount, testAverage, recentTests };
}
