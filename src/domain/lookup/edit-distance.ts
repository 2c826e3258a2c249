const FULL_COST = 1;
const DOUBLED_LETTER_COST = 0.4;
const TRANSPOSITION_COST = 0.6;
const SIMILAR_LETTER_COST = 0.7;
const OMITTED_LETTER_COST = 0.8;
const VOWEL_DISCOUNT = 0.15;

const VOWELS = "aeiouy";
const SIMILAR_LETTERS = [VOWELS, "csz", "ckq", "dt", "bp", "fvw", "gj", "mn", "lr"];
const SIMILAR_PAIRS = new Set(
    SIMILAR_LETTERS.flatMap((group) => [...group].flatMap((first) => [...group].map((second) => first + second))),
);

function getSubstitutionCost(typedLetter: string, expectedLetter: string): number {
    if (typedLetter === expectedLetter) {
        return 0;
    }
    return SIMILAR_PAIRS.has(typedLetter + expectedLetter) ? SIMILAR_LETTER_COST : FULL_COST;
}

function listGapCosts(text: string, consonantCost: number): number[] {
    return text.split("").map((letter, index) => {
        if (letter === text[index - 1]) {
            return DOUBLED_LETTER_COST;
        }
        return VOWELS.includes(letter) ? consonantCost - VOWEL_DISCOUNT : consonantCost;
    });
}

/** Computes a Damerau–Levenshtein distance in which the common spelling errors cost less than 1. */
export function getSpellingDistance(typed: string, expected: string): number {
    const insertionCosts = listGapCosts(typed, FULL_COST);
    const omissionCosts = listGapCosts(expected, OMITTED_LETTER_COST);
    let secondLastRow: number[] = [];
    let lastRow = [0];
    omissionCosts.forEach((cost, column) => lastRow.push(lastRow[column] + cost));
    for (let index = 0; index < typed.length; index++) {
        const row = [lastRow[0] + insertionCosts[index]];
        for (let column = 0; column < expected.length; column++) {
            const isTransposed =
                index > 0 &&
                column > 0 &&
                typed[index] === expected[column - 1] &&
                typed[index - 1] === expected[column];
            row.push(
                Math.min(
                    lastRow[column] + getSubstitutionCost(typed[index], expected[column]),
                    lastRow[column + 1] + insertionCosts[index],
                    row[column] + omissionCosts[column],
                    isTransposed ? secondLastRow[column - 1] + TRANSPOSITION_COST : Infinity,
                ),
            );
        }
        secondLastRow = lastRow;
        lastRow = row;
    }
    return lastRow[expected.length];
}

/** Returns the longest prefix of both `left` and `right`. */
export function getCommonPrefix(left: string, right: string): string {
    let length = 0;
    while (length < left.length && left[length] === right[length]) {
        length++;
    }
    return left.slice(0, length);
}
