import type { Databases } from "@/storage/database";
import { addFavorites } from "@/storage/user/favorite-storage";

/** English words whose first translation is beyond doubt. */
export const TRANSLATIONS: Record<string, string> = {
    house: "dom",
    dog: "pes",
    cat: "mačka",
    tree: "strom",
    book: "kniha",
    water: "voda",
    window: "okno",
    apple: "jablko",
    horse: "kôň",
    bread: "chlieb",
};

export function addEnglishFavorites({ user }: Databases, headwords: string[], addedAt = new Date(2026, 2, 18, 9)) {
    return addFavorites(
        user,
        headwords.map((headword) => ({ lang: "en", headword, sentence: null })),
        addedAt,
    );
}
