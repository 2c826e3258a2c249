import { createDistanceMeasure, type DistanceMeasure, getCommonPrefix } from "@/domain/lookup/edit-distance";
import { ENGLISH_SUFFIX, MIN_STEM_LENGTH } from "@/domain/lookup/typo-keys";

const MIN_CORRECTABLE_LENGTH = 3;
const MAX_LENGTH_DIFFERENCE = 3;
const MAX_DISTANCE = 3.6;
const MAX_DISTANCE_PER_LETTER = 0.45;
const NEAR_DISTANCE_PER_LETTER = 0.18;
const MAX_NEAR_DISTANCE = 1.7;
const FREQUENCY_WEIGHT = 0.22;
/** Keeps the few commonest words from outranking closer spellings. */
const RANK_OFFSET = 100;
const PHONETIC_FACTOR = 0.75;
/** A form is several times rarer than its lemma, whose rank it has. */
const INFLECTION_COST = 0.35;
/** Writers seldom get the first letter wrong. */
const FIRST_LETTER_COST = 0.4;
const REGULARIZATION_COST = 0.5;
const SUFFIX_LETTER_COST = 0.25;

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

/** Returns the distance within which a word is near `searchKey`: one edit, or two slight ones in a long word. */
export function getMaxNearDistance(searchKey: string): number {
    return Math.min(MAX_NEAR_DISTANCE, Math.max(1, searchKey.length * NEAR_DISTANCE_PER_LETTER));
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

function measureDistance(
    searchKey: string,
    spellings: string[],
    measure: DistanceMeasure,
    maxDistance: number,
): number {
    let distance = measureSuffixDistance(searchKey, spellings[0]);
    spellings.forEach((spelling, index) => {
        const hasSimilarEnding = index === 0 || searchKey.includes(spelling.slice(-1), searchKey.length - 2);
        if (hasSimilarEnding && Math.abs(spelling.length - searchKey.length) <= MAX_LENGTH_DIFFERENCE) {
            const formCost = index === 0 ? 0 : INFLECTION_COST;
            distance = Math.min(distance, measure(spelling, Math.min(distance, maxDistance)) + formCost);
        }
    });
    return distance;
}

function getPriorCost(searchKey: string, { frequencyRank, spellings }: CorrectionCandidate): number {
    const hasFirstLetter = spellings.some((spelling) => spelling[0] === searchKey[0]);
    return FREQUENCY_WEIGHT * Math.log(frequencyRank + RANK_OFFSET) + (hasFirstLetter ? 0 : FIRST_LETTER_COST);
}

/** Selects at most `limit` plausible corrections of `searchKey`, best first by spelling distance and frequency. */
export function rankCorrections<Candidate extends CorrectionCandidate>(
    searchKey: string,
    candidates: Candidate[],
    limit: number,
    maxDistance: number = MAX_DISTANCE,
): Candidate[] {
    const measure = createDistanceMeasure(searchKey);
    const corrections: { candidate: Candidate; cost: number }[] = [];
    // Common words go first, so that their costs bound the distance computation of the rarer ones.
    for (const candidate of [...candidates].sort((left, right) => left.frequencyRank - right.frequencyRank)) {
        const priorCost = getPriorCost(searchKey, candidate);
        const maxCost = corrections[limit - 1]?.cost ?? Infinity;
        const bound = Math.min(maxDistance, searchKey.length * MAX_DISTANCE_PER_LETTER, maxCost - priorCost);
        const factor = candidate.isPhoneticMatch ? PHONETIC_FACTOR : 1;
        const distance = factor * measureDistance(searchKey, candidate.spellings, measure, bound / factor);
        if (distance <= bound) {
            corrections.push({ candidate, cost: distance + priorCost });
            corrections.sort((left, right) => left.cost - right.cost);
        }
    }
    return corrections.slice(0, limit).map(({ candidate }) => candidate);
}
