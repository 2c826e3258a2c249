/** Returns the next number of a sequence, from 0 inclusive to 1 exclusive. */
export type Random = () => number;

const UINT32_RANGE = 2 ** 32;

/** Creates a SplitMix32 generator: equal seeds give equal sequences. */
export function createSeededRandom(seed: number): Random {
    let state = seed | 0;
    return () => {
        state = (state + 0x9e3779b9) | 0;
        let hash = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
        hash = Math.imul(hash ^ (hash >>> 15), 0x735a2d97);
        return ((hash ^ (hash >>> 15)) >>> 0) / UINT32_RANGE;
    };
}

/** Returns an integer from 0 to `count` - 1. */
export function getRandomIndex(count: number, random: Random): number {
    return Math.floor(random() * count);
}

/** Returns a shuffled copy of `items`. */
export function shuffleItems<Item>(items: readonly Item[], random: Random): Item[] {
    const shuffledItems = [...items];
    for (let index = shuffledItems.length - 1; index > 0; index -= 1) {
        const otherIndex = getRandomIndex(index + 1, random);
        [shuffledItems[index], shuffledItems[otherIndex]] = [shuffledItems[otherIndex], shuffledItems[index]];
    }
    return shuffledItems;
}
