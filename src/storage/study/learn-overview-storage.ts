import { calculateScore } from "@/domain/study/score";
import { calculateStreak } from "@/domain/study/streak";
import type { Databases } from "@/storage/database";
import { listDueWords } from "@/storage/study/deck-storage";
import { countKnownWords } from "@/storage/user/card-schedule-storage";
import { listStudyDays } from "@/storage/user/study-day-storage";
import { listRecentTests } from "@/storage/user/test-session-storage";
import { toDateKey } from "@/utils/date";

type ActivityCounts = {
    completedLessonCount: number;
    ownQuoteCount: number;
    highestCompletedLevel: number;
    starCount: number;
    bestGridScore: number;
};

export type LearnOverview = ActivityCounts & {
    hasStudied: boolean;
    hasStudiedToday: boolean;
    streakDayCount: number;
    dueWordCount: number;
    knownWordCount: number;
    lastTestScore: number | null;
};

const SELECT_ACTIVITY_COUNTS = `
    SELECT (SELECT count(*) FROM lesson_progress) AS completedLessonCount,
        (SELECT count(*) FROM user_quotes) AS ownQuoteCount,
        (SELECT coalesce(max(level), 0) FROM quiz_progress) AS highestCompletedLevel,
        (SELECT coalesce(sum(best_stars), 0) FROM quiz_progress) AS starCount,
        (SELECT coalesce(max(score), 0) FROM game_scores) AS bestGridScore`;

/** Reads the progress of every learning activity as of `now`. */
export async function getLearnOverview(databases: Databases, now: Date): Promise<LearnOverview> {
    const { user } = databases;
    const [[activityCounts], studyDays, dueWords, knownWordCount, [lastTest]] = await Promise.all([
        user.getAllAsync<ActivityCounts>(SELECT_ACTIVITY_COUNTS, []),
        listStudyDays(user),
        listDueWords(databases, now),
        countKnownWords(user),
        listRecentTests(user, 1),
    ]);
    return {
        ...activityCounts,
        hasStudied: studyDays.length > 0,
        hasStudiedToday: studyDays.includes(toDateKey(now)),
        streakDayCount: calculateStreak(studyDays, now),
        dueWordCount: dueWords.length,
        knownWordCount,
        lastTestScore: lastTest ? calculateScore(lastTest.correct, lastTest.total) : null,
    };
}
