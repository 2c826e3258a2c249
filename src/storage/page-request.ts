/** One page of a list, narrowed to the rows that match the typed `filter`. */
export type PageRequest = { filter: string; offset: number; limit: number };

/** Matches a `search_key` in which any word starts with the bound search key. */
export const SEARCH_KEY_CONDITION = "instr(' ' || search_key, ' ' || ?) > 0";
