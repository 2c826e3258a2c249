import { normalizeText, toSearchKey } from "@/domain/text/search-key";
import { compareText, sortAlphabetically } from "@/domain/text/sort-key";
import type { Level } from "@/models/level";
import { sum } from "@/utils/collections";

import { type CompiledWord, isVulgarWord, type UnrankedWord, type WeightedWord } from "./compiled-word";
import { removeReflexivePronoun } from "./slovak/phrase-structure";

/** `weight` is proportional to the expected number of occurrences of a word in the spelling `text`. */
export type SpellingWeight = { text: string; weight: number };

const RARE_HOMOGRAPH_SHARE = 1 / 3;
const LEVEL_BANDS: { maxRank: number; level: Level }[] = [
    { maxRank: 600, level: "A1" },
    { maxRank: 1500, level: "A2" },
    { maxRank: 3000, level: "B1" },
    { maxRank: 6000, level: "B2" },
    { maxRank: 12_000, level: "C1" },
];

/** Divides the frequency of each token among the words that can be spelled so, in proportion to their weights. */
export function distributeFrequencies(
    words: UnrankedWord[],
    tokenFrequencies: Map<string, number>,
    listWeights: (word: UnrankedWord) => SpellingWeight[],
): WeightedWord[] {
    const weightsByWord = words.map((word) =>
        listWeights(word).map(({ text, weight }) => ({ text: text.toLowerCase(), weight })),
    );
    const totalWeights = new Map<string, number>();
    for (const { text, weight } of weightsByWord.flat()) {
        totalWeights.set(text, (totalWeights.get(text) ?? 0) + weight);
    }
    return words.map((word, index) => {
        const shares = weightsByWord[index].map(({ text, weight }) => ({
            text,
            share: weight / (totalWeights.get(text) ?? weight),
        }));
        const headword = word.headword.toLowerCase();
        const headwordShares = shares.filter(({ text }) => text === headword);
        return {
            frequency: sum(shares.map(({ text, share }) => share * (tokenFrequencies.get(text) ?? 0))),
            isRareHomograph: sum(headwordShares.map(({ share }) => share)) < RARE_HOMOGRAPH_SHARE,
            ...word,
        };
    });
}

function getBandLevel(headword: string, frequencyRank: number): Level | null {
    // The corpora count single words, so the rank of a phrase says too little; `phrase-levels.ts` grades it instead.
    if (/[ ']/.test(normalizeText(removeReflexivePronoun(headword)))) {
        return null;
    }
    return LEVEL_BANDS.find(({ maxRank }) => frequencyRank <= maxRank)?.level ?? "C2";
}

/** Orders the words of one language by frequency. Ids from `firstId` are alphabetical, which compresses far better. */
export function rankWords(words: WeightedWord[], firstId: number, importantLevels: Map<string, Level>): CompiledWord[] {
    // The spreads come last because V8 gives each object that adds properties after a spread its own hidden class.
    return sortAlphabetically(words)
        .map((word, index) => ({ word, id: firstId + index }))
        .sort(
            ({ word: left }, { word: right }) =>
                right.frequency - left.frequency || compareText(left.headword, right.headword),
        )
        .map(({ word, id }, index) => ({
            id,
            searchKey: toSearchKey(word.headword),
            frequencyRank: index + 1,
            level: importantLevels.get(word.headword) ?? getBandLevel(word.headword, index + 1),
            isImportant: importantLevels.has(word.headword),
            isVulgar: isVulgarWord(word),
            ...word,
        }));
}
