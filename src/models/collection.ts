import type { WordSummary } from "@/models/word";

/** The categories of each bundled list, in display order. The categories of `important` are exam topics. */
export const COLLECTION_CATEGORIES = {
    important: [
        "people",
        "feelings",
        "home",
        "food",
        "health",
        "education",
        "work",
        "money",
        "travel",
        "nature",
        "technology",
        "media",
        "culture",
        "sport",
        "society",
        "law",
        "communication",
        "thinking",
        "actions",
        "qualities",
    ],
    idioms: [
        "everyday",
        "travel",
        "feelings",
        "relationships",
        "character",
        "communication",
        "thinking",
        "work",
        "money",
        "time",
        "success",
        "problems",
        "conflict",
        "health",
        "quantity",
        "linking",
        "proverbs",
    ],
    verbs: ["irregular", "phrasal", "modal"],
    prepositions: ["time", "place", "movement", "other", "verbs", "adjectives"],
} as const;

export type Collection = keyof typeof COLLECTION_CATEGORIES;
export type Category = (typeof COLLECTION_CATEGORIES)[Collection][number];

export type CollectionItem = WordSummary & {
    category: Category;
    /** An irregular verb's forms ("went · gone") or a preposition's example ("at five o'clock · o piatej"). */
    note: string | null;
};
