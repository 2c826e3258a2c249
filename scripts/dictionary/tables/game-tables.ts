import { readCircleLevels } from "../games/circle-levels";
import { compileGridWords } from "../games/grid-words";
import { insertRows, type TableWriter } from "./table-writer";

// `form_kind` is null when `text` is the headword.
const SCHEMA = `
CREATE TABLE circle_levels (
    level_number INTEGER PRIMARY KEY,
    difficulty TEXT NOT NULL,
    word TEXT NOT NULL,
    text_before TEXT NOT NULL,
    text_after TEXT NOT NULL,
    translation TEXT NOT NULL
);

CREATE TABLE grid_words (
    text TEXT PRIMARY KEY,
    word_id INTEGER NOT NULL,
    form_kind TEXT
) WITHOUT ROWID;

CREATE TABLE grid_seed_words (text TEXT PRIMARY KEY) WITHOUT ROWID;`;

/** Writes the circle quiz's levels and the word grid's vocabulary. */
export const writeGameTables: TableWriter = (connection, context) => {
    const levelRows = readCircleLevels(context.dataDirectory).map((level) => [
        level.levelNumber,
        level.difficulty,
        level.word,
        level.textBefore,
        level.textAfter,
        level.translation,
    ]);
    const { spellings, seedWords } = compileGridWords(context);
    const spellingRows = spellings.map(({ text, wordId, formKind }) => [text, wordId, formKind]);
    const seedWordRows = seedWords.map((text) => [text]);

    connection.exec(SCHEMA);
    insertRows(connection, "circle_levels", levelRows);
    insertRows(connection, "grid_words", spellingRows);
    insertRows(connection, "grid_seed_words", seedWordRows);
};
