/** Groups `items` by key, keeping their order. Hermes has no `Map.groupBy`. */
export function groupBy<Item, Key>(items: Iterable<Item>, getKey: (item: Item) => Key): Map<Key, Item[]> {
    const groups = new Map<Key, Item[]>();
    for (const item of items) {
        const key = getKey(item);
        const group = groups.get(key);
        if (group) {
            group.push(item);
        } else {
            groups.set(key, [item]);
        }
    }
    return groups;
}

/** Keeps the first item of each key. */
export function uniqueBy<Item, Key>(items: Iterable<Item>, getKey: (item: Item) => Key): Item[] {
    return Array.from(groupBy(items, getKey).values(), (group) => group[0]);
}

/** Adds up `values`. */
export function sum(values: number[]): number {
    return values.reduce((total, value) => total + value, 0);
}

/** Creates the set of the space-separated words in `lines`. */
export function createWordSet(...lines: string[]): Set<string> {
    return new Set(lines.join(" ").split(" "));
}
