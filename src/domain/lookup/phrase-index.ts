import type { PhrasePattern } from "@/domain/lookup/phrase-pattern";
import type { AnalyzedToken } from "@/domain/lookup/token-analysis";

/** The patterns read so far, by anchor key. `loadedKeys` are the keys whose bundled patterns are all present. */
export type PhraseIndex = { patternsByKey: Map<string, PhrasePattern[]>; loadedKeys: Set<string> };

/** Creates an empty index. */
export function createPhraseIndex(): PhraseIndex {
    return { patternsByKey: new Map(), loadedKeys: new Set() };
}

/** Adds each of `patterns` to the index under its anchor key. */
export function addPatterns({ patternsByKey }: PhraseIndex, patterns: PhrasePattern[]): void {
    for (const pattern of patterns) {
        const keyPatterns = patternsByKey.get(pattern.anchorKey) ?? [];
        keyPatterns.push(pattern);
        patternsByKey.set(pattern.anchorKey, keyPatterns);
    }
}

/** Lists the keys that may anchor a phrase of `clauses` and are not loaded yet. */
export function listMissingKeys({ loadedKeys }: PhraseIndex, clauses: AnalyzedToken[][]): string[] {
    const missingKeys = new Set<string>();
    for (const clause of clauses.filter((tokens) => tokens.length > 1)) {
        for (const { phraseKeys } of clause) {
            for (const key of phraseKeys) {
                if (!loadedKeys.has(key)) {
                    missingKeys.add(key);
                }
            }
        }
    }
    return [...missingKeys];
}
