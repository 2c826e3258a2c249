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

/** Parses the first group of `column`, which must contain a group separator. `remainder` is the text after it. */
export function splitFirstGroup(column: string): { fields: string[]; remainder: string } {
    const separatorIndex = column.indexOf(GROUP_SEPARATOR);
    return { fields: parseList(column.slice(0, separatorIndex)), remainder: column.slice(separatorIndex + 1) };
}
