import { readQuotes } from "../quotes";
import { insertRows, type TableWriter } from "./table-writer";

// `author` is JSON: the name in each language, or null.
const SCHEMA = `
CREATE TABLE quotes (
    id INTEGER PRIMARY KEY,
    kind TEXT NOT NULL,
    text TEXT NOT NULL,
    translation TEXT NOT NULL,
    author TEXT NOT NULL
);`;

/** Writes the bundled quotes. */
export const writeQuoteTables: TableWriter = (connection, context) => {
    const rows = readQuotes(context.dataDirectory).map(({ id, kind, text, translation, author }) => [
        id,
        kind,
        text,
        translation,
        JSON.stringify(author),
    ]);

    connection.exec(SCHEMA);
    insertRows(connection, "quotes", rows);
};
