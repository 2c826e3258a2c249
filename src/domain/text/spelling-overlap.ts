import { toSearchKey } from "@/domain/text/search-key";

const MIN_STEM_LENGTH = 4;

/** Tests whether two texts are spelled alike apart from case and diacritics, or one is a stem inside the other. */
export function hasSpellingOverlap(left: string, right: string): boolean {
    const [shorterKey, longerKey] = [left, right]
        .map(toSearchKey)
        .sort((first, second) => first.length - second.length);
    return shorterKey.length < MIN_STEM_LENGTH
        ? longerKey.split(" ").includes(shorterKey)
        : longerKey.includes(shorterKey);
}
