export const USER_TABLES = [
    "user_entries",
    "history",
    "favorites",
    "words_of_day",
    "user_quotes",
    "test_sessions",
    "card_schedules",
    "quiz_progress",
    "lesson_progress",
    "game_scores",
    "study_days",
] as const;

export type UserTable = (typeof USER_TABLES)[number];
