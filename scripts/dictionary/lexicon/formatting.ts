import fs from "node:fs";
import path from "node:path";

import { toSearchKey } from "@/domain/text/search-key";
import { sortAlphabetically } from "@/domain/text/sort-key";
import type { Language } from "@/models/language";
import { groupBy } from "@/utils/collections";

import { FIELD_SEPARATOR, listDataFiles, readDataLines } from "./data-reader";

/** Directories with one file for each initial letter, and the language of their headwords. */
const SHARDED_DIRECTORIES: Record<string, Language> = {
    english: "en",
    examples: "en",
    important: "en",
    slovak: "sk",
    "slovak-grammar": "sk",
    "spelling-exceptions": "sk",
};

/** Paths whose file names are categories, so that each line stays in its file. */
const CATEGORIZED_PATHS = ["false-friends.txt", "idioms", "phrasal-verbs.txt", "preposition-uses.txt", "prepositions"];

function readSortedLines(dataDirectory: string, relativePath: string, lang: Language): string[] {
    const texts = new Set(readDataLines(dataDirectory, relativePath).map(({ text }) => text));
    const lines = Array.from(texts, (text) => ({ text, lang, headword: text.split(FIELD_SEPARATOR)[0] }));
    return sortAlphabetically(lines).map(({ text }) => text);
}

function writeLines(dataDirectory: string, file: string, lines: string[]): void {
    fs.writeFileSync(path.join(dataDirectory, file), lines.map((line) => `${line}\n`).join(""));
}

function reshardDirectory(dataDirectory: string, directory: string, lang: Language): void {
    const shards = groupBy(
        readSortedLines(dataDirectory, directory, lang),
        (line) => `${directory}/${toSearchKey(line).match(/^[a-z]/)?.[0] ?? "0"}.txt`,
    );
    shards.forEach((lines, file) => writeLines(dataDirectory, file, lines));
    const obsoleteFiles = listDataFiles(dataDirectory, directory).filter((file) => !shards.has(file));
    obsoleteFiles.forEach((file) => fs.rmSync(path.join(dataDirectory, file)));
}

/** Sorts and reshards the lexicon by headword, and drops repeated lines. The lines of one headword keep their order. */
export function formatLexicon(dataDirectory: string): void {
    for (const [directory, lang] of Object.entries(SHARDED_DIRECTORIES)) {
        reshardDirectory(dataDirectory, directory, lang);
    }
    for (const file of CATEGORIZED_PATHS.flatMap((relativePath) => listDataFiles(dataDirectory, relativePath))) {
        writeLines(dataDirectory, file, readSortedLines(dataDirectory, file, "en"));
    }
}
