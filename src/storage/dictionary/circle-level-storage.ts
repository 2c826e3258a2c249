import type { CircleLevel } from "@/models/circle-level";
import type { Database } from "@/storage/database";

/** Lists the circle quiz's levels in playing order. */
export function listCircleLevels(dictionary: Database): Promise<CircleLevel[]> {
    return dictionary.getAllAsync(
        `SELECT level_number AS levelNumber, difficulty, word, translation,
                text_before AS textBefore, text_after AS textAfter
         FROM circle_levels ORDER BY level_number`,
        [],
    );
}
