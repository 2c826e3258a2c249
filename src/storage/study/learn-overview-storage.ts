import { isLessonCompleted } from "@/domain/grammar/lesson-progress";
import { calculateScore } from "@/domain/study/score";
import { calculateStreak } from "@/domain/study/streak";
import type { Databases } from "@/storage/database";
import { listDueWords } from "@/storage/study/deck-storage";
import { listLessonStates } from "@/storage/study/lesson-state-storage";
import { countKnownWords, hasUnratedFavorites } from "@/storage/user/card-schedule-storage";
import { listStudyDays } from "@/storage/user/study-day-storage";
import { listRecentTests } from "@/storage/user/test-session-storage";
import { toDateKey } from "@/utils/date";

type ActivityCounts = {
    userQuoteCount: number;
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
    hasNewFavorites: boolean;
    lessonCount: number;
    completedLessonCount: number;
    lastTestScore: number | null;
};

const SELECT_ACTIVITY_COUNTS = `
    SELECT (SELECT count(*) FROM user_quotes) AS userQuoteCount,
        (SELECT coalesce(max(level), 0) FROM quiz_progress) AS highestCompletedLevel,
        (SELECT coalesce(sum(best_stars), 0) FROM quiz_progress) AS starCount,
        (SELECT coalesce(max(score), 0) FROM game_scores) AS bestGridScore`;

/** Reads the progress of every learning activity as of `now`. */
export async function getLearnOverview(databases: Databases, now: Date): Promise<LearnOverview> {
    const { user } = databases;
    const [[activityCounts], studyDays, dueWords, knownWordCount, hasNewFavorites, lessons, [lastTest]] =
        await Promise.all([
            user.getAllAsync<ActivityCounts>(SELECT_ACTIVITY_COUNTS, []),
            listStudyDays(user),
            listDueWords(databases, now),
            countKnownWords(user),
            hasUnratedFavorites(user),
            listLessonStates(databases),
            listRecentTests(user, 1),
        ]);
    return {
        ...activityCounts,
        hasStudied: studyDays.length > 0,
        hasStudiedToday: studyDays.includes(toDateKey(now)),
        streakDayCount: calculateStreak(studyDays, now),
        dueWordCount: dueWords.length,
        knownWordCount,
        hasNewFavorites,
        lessonCount: lessons.length,
        completedLessonCount: lessons.filter(isLessonCompleted).length,
        lastTestScore: lastTest ? calculateScore(lastTest.correct, lastTest.total) : null,
    };
}
