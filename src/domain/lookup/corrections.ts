import { doubleMetaphone } from "double-metaphone";

import { getSpellingDistance } from "@/domain/lookup/edit-distance";

const DELETION_PREFIX_LENGTH = 6;
const MIN_CORRECTABLE_LENGTH = 3;
const MAX_LENGTH_DIFFERENCE = 3;
const MAX_DISTANCE = 3.6;
const MAX_DISTANCE_PER_LETTER = 0.4;
const FREQUENCY_WEIGHT = 0.14;
/** Keeps the few commonest words from outranking closer spellings. */
const RANK_OFFSET = 100;
const PHONETIC_FACTOR = 0.75;
const REGULARIZATION_COST = 0.5;
const ENGLISH_SUFFIX = /(ed|ing|s)$/;

/** A word that shares a typo key with the query. `spellings` are the search keys of its headword and its forms. */
export type CorrectionCandidate = {
    wordId: number;
    frequencyRank: number;
    spellings: string[];
    isPhoneticMatch: boolean;
};

/** Tests whether `searchKey` is long enough and alphabetic enough to be a misspelled word. */
export function isCorrectable(searchKey: string): boolean {
    return searchKey.length >= MIN_CORRECTABLE_LENGTH && /[a-z]{2}/.test(searchKey);
}

/** Lists the single-letter deletions of the first letters of `searchKey`. Words one edit apart share a key. */
export function listDeletionKeys(searchKey: string): string[] {
    const prefix = searchKey.slice(0, DELETION_PREFIX_LENGTH);
    const deletions = prefix.split("").map((_, index) => prefix.slice(0, index) + prefix.slice(index + 1));
    return prefix.length < DELETION_PREFIX_LENGTH ? [prefix, ...deletions] : deletions;
}

/** Returns the uppercase key that English words of similar pronunciation share. */
export function toPhoneticKey(searchKey: string): string {
    return doubleMetaphone(searchKey)[0];
}

/** Lists two keys that survive several errors: the word's outer letters, and its first letter and set of consonants. */
export function listOutlineKeys(searchKey: string): string[] {
    const consonants = [...new Set(searchKey.replace(/[aeiouy]/g, ""))].sort().join("");
    return [`${searchKey.slice(0, 2)}*${searchKey.slice(-3)}`, `${searchKey[0]}+${consonants}`];
}

/** Lists the keys under which the corrections of `searchKey` may be indexed. */
export function listTypoQueryKeys(searchKey: string): string[] {
    const stem = searchKey.replace(ENGLISH_SUFFIX, "");
    return [
        ...new Set([...listDeletionKeys(searchKey), stem, toPhoneticKey(searchKey), ...listOutlineKeys(searchKey)]),
    ];
}

function measureDistance(searchKey: string, { spellings, isPhoneticMatch }: CorrectionCandidate): number {
    const distances = spellings
        .filter((spelling) => Math.abs(spelling.length - searchKey.length) <= MAX_LENGTH_DIFFERENCE)
        .filter((spelling, index) => index === 0 || searchKey.slice(-2).includes(spelling.slice(-1)))
        .map((spelling) => getSpellingDistance(searchKey, spelling));
    // A regular ending on a word that does not take it: "breaked", "childs".
    const isRegularized = searchKey.replace(ENGLISH_SUFFIX, "") === spellings[0].replace(/e$/, "");
    return (
        Math.min(...distances, isRegularized ? REGULARIZATION_COST : Infinity) * (isPhoneticMatch ? PHONETIC_FACTOR : 1)
    );
}

/** Returns the ids of the plausible corrections of `searchKey`, best first by spelling distance and frequency. */
export function rankCorrections(searchKey: string, candidates: CorrectionCandidate[]): number[] {
    const maxDistance = Math.min(MAX_DISTANCE, searchKey.length * MAX_DISTANCE_PER_LETTER);
    return candidates
        .map((candidate) => {
            const distance = measureDistance(searchKey, candidate);
            return {
                wordId: candidate.wordId,
                distance,
                cost: distance + FREQUENCY_WEIGHT * Math.log(candidate.frequencyRank + RANK_OFFSET),
            };
        })
        .filter(({ distance }) => distance <= maxDistance)
        .sort((left, right) => left.cost - right.cost)
        .map(({ wordId }) => wordId);
}
