const FULL_COST = 1;
const DOUBLED_LETTER_COST = 0.4;
const TRANSPOSITION_COST = 0.6;
const SIMILAR_LETTER_COST = 0.7;
const ADJACENT_KEY_COST = 0.8;
const OMITTED_LETTER_COST = 0.8;
/** A dropped syllable or digraph is one error: "probly", "titely". */
const OMITTED_PAIR_COST = 1.1;
const VOWEL_DISCOUNT = 0.15;

const VOWELS = "aeiouy";
const SIMILAR_LETTERS = [VOWELS, "csz", "ckq", "dt", "bp", "fvw", "gj", "mn", "lr"];
const KEYBOARD_ROWS = ["qwertyuiop", "asdfghjkl", "zxcvbnm"];
const ASCII_SIZE = 128;

/** Returns the distance to `expected`, or Infinity as soon as it is certain to exceed `maxDistance`. */
export type DistanceMeasure = (expected: string, maxDistance: number) => number;

/** Lists, by character code, the cost of typing `typedLetter` for another ASCII letter. */
function listSubstitutionCosts(typedLetter: string): number[] {
    const costs = new Array<number>(ASCII_SIZE).fill(FULL_COST);
    const keyboardRow = KEYBOARD_ROWS.find((row) => row.includes(typedLetter)) ?? "";
    const keyIndex = keyboardRow.indexOf(typedLetter);
    for (const letter of keyboardRow.slice(Math.max(0, keyIndex - 1), keyIndex + 2)) {
        costs[letter.charCodeAt(0)] = ADJACENT_KEY_COST;
    }
    for (const letter of SIMILAR_LETTERS.filter((group) => group.includes(typedLetter)).join("")) {
        costs[letter.charCodeAt(0)] = SIMILAR_LETTER_COST;
    }
    return costs;
}

const SUBSTITUTION_COSTS = new Map(
    Array.from(KEYBOARD_ROWS.join(""), (letter) => [letter, listSubstitutionCosts(letter)]),
);

function getGapCost(text: string, index: number, consonantCost: number): number {
    if (index > 0 && text[index] === text[index - 1]) {
        return DOUBLED_LETTER_COST;
    }
    return VOWELS.includes(text[index]) ? consonantCost - VOWEL_DISCOUNT : consonantCost;
}

/** Creates a Damerau–Levenshtein distance from `typed`, in which the common spelling errors cost less than 1. */
export function createDistanceMeasure(typed: string): DistanceMeasure {
    const typedCodes = typed.split("").map((letter) => letter.charCodeAt(0));
    const substitutionCosts = typed.split("").map((letter) => SUBSTITUTION_COSTS.get(letter));
    const insertionCosts = typedCodes.map((_, index) => getGapCost(typed, index, FULL_COST));
    // Row `index` holds the distances to the first `index` expected letters. All calls reuse the rows.
    const rows = [[0]];
    insertionCosts.forEach((cost, column) => (rows[0][column + 1] = rows[0][column] + cost));

    return (expected, maxDistance) => {
        let lastRowMinimum = 0;
        for (let index = 0; index < expected.length; index++) {
            const code = expected.charCodeAt(index);
            const previousCode = index > 0 ? expected.charCodeAt(index - 1) : -1;
            const omissionCost = getGapCost(expected, index, OMITTED_LETTER_COST);
            const lastRow = rows[index];
            const row = (rows[index + 1] ??= lastRow.slice());
            let rowMinimum = (row[0] = lastRow[0] + omissionCost);
            for (let column = 0; column < typed.length; column++) {
                const isTransposed =
                    column > 0 && typedCodes[column] === previousCode && typedCodes[column - 1] === code;
                row[column + 1] = Math.min(
                    lastRow[column] +
                        (typedCodes[column] === code ? 0 : (substitutionCosts[column]?.[code] ?? FULL_COST)),
                    lastRow[column + 1] + omissionCost,
                    index > 0 ? rows[index - 1][column + 1] + OMITTED_PAIR_COST : Infinity,
                    row[column] + insertionCosts[column],
                    isTransposed ? rows[index - 1][column - 1] + TRANSPOSITION_COST : Infinity,
                );
                rowMinimum = Math.min(rowMinimum, row[column + 1]);
            }
            if (Math.min(rowMinimum, lastRowMinimum + TRANSPOSITION_COST) > maxDistance) {
                return Infinity;
            }
            lastRowMinimum = rowMinimum;
        }
        return rows[expected.length][typed.length];
    };
}

/** Computes the unbounded distance of `createDistanceMeasure` for one pair. */
export function getSpellingDistance(typed: string, expected: string): number {
    return createDistanceMeasure(typed)(expected, Infinity);
}

/** Returns the longest prefix of both `left` and `right`. */
export function getCommonPrefix(left: string, right: string): string {
    let length = 0;
    while (length < left.length && left[length] === right[length]) {
        length++;
    }
    return left.slice(0, length);
}
