// The lexicon's own separators, which therefore occur in no value. They take less space than JSON.
const ITEM_SEPARATOR = ";";
const GROUP_SEPARATOR = "|";

/** Serializes `items` for a list column of the dictionary. */
export function serializeList(items: string[]): string {
    return items.join(ITEM_SEPARATOR);
}

/** Parses a list column of the dictionary. */
export function parseList<Item extends string = string>(column: string): Item[] {
    return column === "" ? [] : (column.split(ITEM_SEPARATOR) as Item[]);
}

/** Serializes a non-empty list of lists. */
export function serializeGroups(groups: string[][]): string {
    return groups.map(serializeList).join(GROUP_SEPARATOR);
}

/** Parses the output of `serializeGroups`. */
export function parseGroups(column: string): string[][] {
    return column.split(GROUP_SEPARATOR).map((group) => parseList(group));
}
