import { hasSpellingOverlap } from "@/domain/text/spelling-overlap";
import type { Level } from "@/models/level";
import type { PartOfSpeech } from "@/models/part-of-speech";
import type { WordKey } from "@/models/word";
import type { FalseFriend } from "@/models/word-detail";

/** The data of a word that building a question needs. */
export type StudyWord = WordKey & {
    pos: PartOfSpeech;
    level: Level | null;
    /** The IPA of each part of speech. */
    pronunciations: Partial<Record<PartOfSpeech, string | null>>;
    falseFriend: FalseFriend | null;
    /** The first meanings of each part of speech. */
    meanings: Partial<Record<PartOfSpeech, string[]>>;
    /** The serialized keys of the word and of all its translations, synonyms and antonyms, in both languages. */
    relatedKeys: Set<string>;
    /** The words of its main English definitions, which name broader terms: a jacket is "a short coat". */
    definitionWords: string[];
};

/** Returns the first meaning of the main entry that the headword's spelling does not give away. */
export function selectTranslation({ headword, pos, meanings }: StudyWord): string | undefined {
    return meanings[pos]?.find((meaning) => !hasSpellingOverlap(headword, meaning));
}

function isDefinedBy(word: StudyWord, other: StudyWord): boolean {
    const englishTexts = other.lang === "en" ? [other.headword] : (other.meanings[other.pos] ?? []);
    return englishTexts.some((text) => word.definitionWords.includes(text));
}

/** Tests whether one of two words could be taken for a right answer about the other. */
export function areWordsRelated(left: StudyWord, right: StudyWord): boolean {
    const hasCommonKey = [...left.relatedKeys].some((key) => right.relatedKeys.has(key));
    return hasCommonKey || isDefinedBy(left, right) || isDefinedBy(right, left);
}
