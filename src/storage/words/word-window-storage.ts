import type { Language } from "@/models/language";
import type { WordSummary } from "@/models/word";
import type { Databases } from "@/storage/database";
import { listWordPage } from "@/storage/words/word-list-storage";

const PAGE_SIZE = 48;
/** Smaller than the list's overscan, so that the visible rows stay mounted while they move. */
const PREPEND_SIZE = 24;
const MAX_ROWS_PER_SIDE = 300;

/** A contiguous slice of one language's alphabetical word list. */
export type WordWindow = {
    lang: Language;
    anchor: string;
    words: WordSummary[];
    /** The index in `words` of the entry nearest to `anchor`; out of range once the window has moved past it. */
    anchorIndex: number;
};

/** Loads the words on both sides of the entry nearest to `anchor`. */
export async function loadWordWindow(databases: Databases, lang: Language, anchor: string): Promise<WordWindow> {
    const followingWords = await listWordPage(databases, { lang, anchor, direction: "from", limit: PAGE_SIZE });
    if (anchor === "") {
        return { lang, anchor, words: followingWords, anchorIndex: 0 };
    }
    const precedingWords = await listWordPage(databases, {
        lang,
        anchor: followingWords[0]?.headword ?? anchor,
        direction: "before",
        // Android clamps the offset that follows a prepend to the old content, so a short window would jump.
        limit: 2 * PAGE_SIZE - followingWords.length,
    });
    const words = [...precedingWords, ...followingWords];
    return { lang, anchor, words, anchorIndex: Math.min(precedingWords.length, words.length - 1) };
}

/** Appends the next page. Returns `wordWindow` itself at the end of the list. */
export async function extendWordWindow(databases: Databases, wordWindow: WordWindow): Promise<WordWindow> {
    const { lang, words } = wordWindow;
    const anchor = words[words.length - 1].headword;
    const page = await listWordPage(databases, { lang, anchor, direction: "after", limit: PAGE_SIZE });
    return page.length === 0 ? wordWindow : { ...wordWindow, words: [...words, ...page] };
}

/** Prepends rows when `firstVisibleIndex` is near the start, and drops those far from it. */
export async function recenterWordWindow(
    databases: Databases,
    wordWindow: WordWindow,
    firstVisibleIndex: number,
): Promise<WordWindow> {
    const { lang, words, anchorIndex } = wordWindow;
    if (firstVisibleIndex > 2 * MAX_ROWS_PER_SIDE) {
        const droppedCount = firstVisibleIndex - MAX_ROWS_PER_SIDE;
        return { ...wordWindow, words: words.slice(droppedCount), anchorIndex: anchorIndex - droppedCount };
    }
    if (firstVisibleIndex >= PAGE_SIZE) {
        return wordWindow;
    }
    const anchor = words[0].headword;
    const page = await listWordPage(databases, { lang, anchor, direction: "before", limit: PREPEND_SIZE });
    if (page.length === 0) {
        return wordWindow;
    }
    const keptWords = words.slice(0, MAX_ROWS_PER_SIDE);
    return { ...wordWindow, words: [...page, ...keptWords], anchorIndex: anchorIndex + page.length };
}
