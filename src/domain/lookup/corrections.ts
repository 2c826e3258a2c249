import { doubleMetaphone } from "double-metaphone";

import { getCommonPrefix, getSpellingDistance } from "@/domain/lookup/edit-distance";

/** Words up to this frequency rank are searched more thoroughly for corrections. */
export const MAX_COMMON_WORD_RANK = 10_000;

const DELETION_PREFIX_LENGTH = 6;
const SUFFIX_KEY_LENGTH = 6;
const MIN_CORRECTABLE_LENGTH = 3;
const MAX_LENGTH_DIFFERENCE = 3;
const MAX_DISTANCE = 3.6;
const MAX_DISTANCE_PER_LETTER = 0.45;
const FREQUENCY_WEIGHT = 0.22;
/** Keeps the few commonest words from outranking closer spellings. */
const RANK_OFFSET = 100;
const PHONETIC_FACTOR = 0.75;
const INFLECTION_COST = 0.15;
const REGULARIZATION_COST = 0.5;
const SUFFIX_LETTER_COST = 0.25;
const MIN_STEM_LENGTH = 4;
const ENGLISH_SUFFIX = /(ed|ing|s)$/;

/** A word that shares a typo key with the query. `spellings` are the search keys of its headword and its forms. */
type CorrectionCandidate = {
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

/** Lists keys that survive several errors: the outer letters, the set of consonants, and the end of a long word. */
export function listOutlineKeys(searchKey: string): string[] {
    const consonants = [...new Set(searchKey.replace(/[aeiouy]/g, ""))].sort().join("");
    const keys = [`${searchKey.slice(0, 2)}*${searchKey.slice(-3)}`, `${searchKey[0]}+${consonants}`];
    return searchKey.length > SUFFIX_KEY_LENGTH ? [...keys, `*${searchKey.slice(-SUFFIX_KEY_LENGTH)}`] : keys;
}

/** Lists the keys under which the corrections of `searchKey` may be indexed. */
export function listTypoQueryKeys(searchKey: string): string[] {
    const stems = [searchKey.replace(ENGLISH_SUFFIX, ""), searchKey.slice(0, MIN_STEM_LENGTH)];
    return [
        ...new Set([...listDeletionKeys(searchKey), ...stems, toPhoneticKey(searchKey), ...listOutlineKeys(searchKey)]),
    ];
}

/** Tests whether `searchKey` is `headword` with a regular ending that it does not take: "breaked", "childs". */
export function isRegularizedForm(searchKey: string, headword: string): boolean {
    return ENGLISH_SUFFIX.test(searchKey) && searchKey.replace(ENGLISH_SUFFIX, "") === headword.replace(/e$/, "");
}

/** A wrong suffix on the right stem is one error, however many letters it changes. */
function measureSuffixDistance(searchKey: string, headword: string): number {
    if (isRegularizedForm(searchKey, headword)) {
        return REGULARIZATION_COST;
    }
    const stemLength = getCommonPrefix(searchKey, headword).length;
    const letterCount = searchKey.length + headword.length - 2 * stemLength;
    return stemLength >= (stemLength === headword.length ? MIN_STEM_LENGTH : MIN_STEM_LENGTH + 1)
        ? 1 + letterCount * SUFFIX_LETTER_COST
        : Infinity;
}

function measureDistance(searchKey: string, { spellings, isPhoneticMatch }: CorrectionCandidate): number {
    const [headword, ...forms] = spellings;
    const measureSpelling = (spelling: string): number =>
        Math.abs(spelling.length - searchKey.length) > MAX_LENGTH_DIFFERENCE
            ? Infinity
            : getSpellingDistance(searchKey, spelling);
    const formDistances = forms
        .filter((form) => searchKey.slice(-2).includes(form.slice(-1)))
        .map((form) => measureSpelling(form) + INFLECTION_COST);
    const distance = Math.min(measureSpelling(headword), measureSuffixDistance(searchKey, headword), ...formDistances);
    return isPhoneticMatch ? distance * PHONETIC_FACTOR : distance;
}

/** Keeps the plausible corrections of `searchKey`, best first by spelling distance and frequency. */
export function rankCorrections<Candidate extends CorrectionCandidate>(
    searchKey: string,
    candidates: Candidate[],
    maxDistance: number = MAX_DISTANCE,
): Candidate[] {
    return candidates
        .map((candidate) => {
            const distance = measureDistance(searchKey, candidate);
            const rarity = Math.log(candidate.frequencyRank + RANK_OFFSET);
            return { candidate, distance, cost: distance + FREQUENCY_WEIGHT * rarity };
        })
        .filter(({ distance }) => distance <= Math.min(maxDistance, searchKey.length * MAX_DISTANCE_PER_LETTER))
        .sort((left, right) => left.cost - right.cost)
        .map(({ candidate }) => candidate);
}
