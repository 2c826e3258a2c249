import { doubleMetaphone } from "double-metaphone";

import { getSpellingDistance } from "@/domain/lookup/edit-distance";

const DELETION_PREFIX_LENGTH = 6;
const MIN_CORRECTABLE_LENGTH = 3;
const MAX_DISTANCE = 3;
const MAX_DISTANCE_PER_LETTER = 0.36;
const FREQUENCY_WEIGHT = 0.14;

/** A word that shares a typo key with the query. `spellings` are the search keys of its headword and its forms. */
export type CorrectionCandidate = { wordId: number; frequencyRank: number; spellings: string[] };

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

/** Returns the ids of the plausible corrections of `searchKey`, best first by spelling distance and frequency. */
export function rankCorrections(searchKey: string, candidates: CorrectionCandidate[]): number[] {
    const maxDistance = Math.min(MAX_DISTANCE, searchKey.length * MAX_DISTANCE_PER_LETTER);
    return candidates
        .map(({ wordId, frequencyRank, spellings }) => {
            const distances = spellings
                .filter((spelling) => Math.abs(spelling.length - searchKey.length) <= MAX_DISTANCE)
                .map((spelling) => getSpellingDistance(searchKey, spelling));
            const distance = Math.min(...distances);
            return { wordId, distance, cost: distance + FREQUENCY_WEIGHT * Math.log(frequencyRank) };
        })
        .filter(({ distance }) => distance <= maxDistance)
        .sort((left, right) => left.cost - right.cost)
        .map(({ wordId }) => wordId);
}
