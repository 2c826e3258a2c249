import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { Database as Connection } from "node-sqlite3-wasm";

import type { WordKey } from "@/models/word";

import { openDictionary } from "../../scripts/support/node-database";
import { DICTIONARY_FILE_NAME, OUTPUT_DIRECTORY } from "../../scripts/support/paths";

const SELECT_ID_COLUMNS = `
    SELECT tables.name AS tableName, columns.name AS columnName
    FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
    WHERE tables.type = 'table' AND (columns.name = 'word_id' OR (tables.name = 'words' AND columns.name = 'id'))`;

function renumberWords(connection: Connection, words: WordKey[]) {
    const ids = words.map(({ lang, headword }) =>
        Number(connection.all("SELECT id FROM words WHERE lang = ? AND headword = ?", [lang, headword])[0].id),
    );
    for (const { tableName, columnName } of connection.all(SELECT_ID_COLUMNS)) {
        connection.run(`DELETE FROM ${tableName} WHERE ${columnName} = ?`, [ids[0]]);
        for (let index = 1; index < ids.length; index++) {
            connection.run(`UPDATE ${tableName} SET ${columnName} = ? WHERE ${columnName} = ?`, [
                ids[index - 1],
                ids[index],
            ]);
        }
    }
}

/** Opens a copy of the dictionary that lacks `removedWord`. Each of `movedWords` has the row id of the word before it. */
export function openRenumberedDictionary(removedWord: WordKey, movedWords: WordKey[]) {
    const directory = fs.mkdtempSync(path.join(os.tmpdir(), "slovko-"));
    try {
        const filePath = path.join(directory, DICTIONARY_FILE_NAME);
        fs.copyFileSync(path.join(OUTPUT_DIRECTORY, DICTIONARY_FILE_NAME), filePath);
        const connection = new Connection(filePath);
        connection.exec("PRAGMA synchronous = OFF");
        renumberWords(connection, [removedWord, ...movedWords]);
        connection.close();
        return openDictionary(directory);
    } finally {
        fs.rmSync(directory, { recursive: true, force: true });
    }
}
