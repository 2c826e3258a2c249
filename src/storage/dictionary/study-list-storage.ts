import type { Level } from "@/models/level";
import type { PartOfSpeech } from "@/models/part-of-speech";
import type { WordKey } from "@/models/word";
import type { Database } from "@/storage/database";
import { parseList } from "@/storage/dictionary/list-column";

type ClassifiedWord = WordKey & { pos: PartOfSpeech; level: Level | null };

/** Expressions are compared with expressions. A user's own word has no level and counts as intermediate. */
export function getDifficultyBand({ headword, level }: Pick<ClassifiedWord, "headword" | "level">): string {
    return headword.includes(" ") ? "expression" : (level ?? "B1");
}

/** Returns the name of the study list that holds the distractors of one language, part of speech and band. */
export function getDistractorListName({ lang, pos }: Pick<ClassifiedWord, "lang" | "pos">, band: string): string {
    return `${lang} ${pos} ${band}`;
}

/** Reads the headwords of the study lists in `names`: "important", "all" or a distractor list. */
export async function findStudyLists(dictionary: Database, names: string[]): Promise<Map<string, string[]>> {
    const rows = await dictionary.getAllAsync<{ name: string; headwords: string }>(
        "SELECT name, headwords FROM study_lists WHERE name IN (SELECT value FROM json_each(?))",
        [JSON.stringify(names)],
    );
    return new Map(rows.map((row) => [row.name, parseList(row.headwords)]));
}
