/**
 * Version 1 of the user database. Timestamps are `Date.toISOString()` values, so they sort as text; `date` columns are
 * local calendar days. `search_key` and `sort_key` are derived from `headword`.
 */
export const INITIAL_SCHEMA = `
CREATE TABLE user_entries (
    lang TEXT NOT NULL,
    headword TEXT NOT NULL,
    pos TEXT NOT NULL,
    search_key TEXT NOT NULL,
    sort_key TEXT NOT NULL,
    meanings TEXT NOT NULL,
    synonyms TEXT NOT NULL,
    antonyms TEXT NOT NULL,
    examples TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    PRIMARY KEY (lang, headword, pos)
);
CREATE INDEX user_entries_by_search_key ON user_entries (search_key);
CREATE INDEX user_entries_by_sort_key ON user_entries (lang, sort_key, headword);

CREATE TABLE history (
    id INTEGER PRIMARY KEY,
    lang TEXT NOT NULL,
    headword TEXT NOT NULL,
    search_key TEXT NOT NULL,
    viewed_at TEXT NOT NULL,
    UNIQUE (lang, headword, viewed_at)
);
CREATE INDEX history_by_viewed_at ON history (viewed_at DESC);

CREATE TABLE favorites (
    lang TEXT NOT NULL,
    headword TEXT NOT NULL,
    search_key TEXT NOT NULL,
    sentence TEXT,
    added_at TEXT NOT NULL,
    PRIMARY KEY (lang, headword)
);
CREATE INDEX favorites_by_added_at ON favorites (added_at);

CREATE TABLE words_of_day (
    date TEXT PRIMARY KEY,
    lang TEXT NOT NULL,
    headword TEXT NOT NULL
);

CREATE TABLE user_quotes (
    id TEXT PRIMARY KEY,
    text TEXT NOT NULL,
    author TEXT,
    updated_at TEXT NOT NULL
);

CREATE TABLE test_sessions (
    id INTEGER PRIMARY KEY,
    kind TEXT NOT NULL,
    source TEXT NOT NULL,
    types TEXT NOT NULL,
    total INTEGER NOT NULL,
    correct INTEGER NOT NULL,
    started_at TEXT NOT NULL,
    UNIQUE (started_at, kind)
);

CREATE TABLE card_schedules (
    lang TEXT NOT NULL,
    headword TEXT NOT NULL,
    due_at TEXT NOT NULL,
    reviewed_at TEXT NOT NULL,
    is_known INTEGER NOT NULL,
    state INTEGER NOT NULL,
    stability REAL NOT NULL,
    difficulty REAL NOT NULL,
    scheduled_days INTEGER NOT NULL,
    learning_steps INTEGER NOT NULL,
    review_count INTEGER NOT NULL,
    lapse_count INTEGER NOT NULL,
    PRIMARY KEY (lang, headword)
);
CREATE INDEX card_schedules_by_due_at ON card_schedules (due_at);

CREATE TABLE quiz_progress (
    level INTEGER PRIMARY KEY,
    best_stars INTEGER NOT NULL
);

CREATE TABLE lesson_progress (
    lesson_id TEXT PRIMARY KEY,
    best_score INTEGER NOT NULL,
    completed_at TEXT NOT NULL
);

CREATE TABLE game_scores (
    id INTEGER PRIMARY KEY,
    grid_size INTEGER NOT NULL,
    score INTEGER NOT NULL,
    duration_sec INTEGER NOT NULL,
    played_at TEXT NOT NULL,
    UNIQUE (played_at, grid_size)
);

CREATE TABLE study_days (
    date TEXT PRIMARY KEY
);
`;
