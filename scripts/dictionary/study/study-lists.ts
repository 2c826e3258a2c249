import { getSpellingDistance } from "@/domain/lookup/edit-distance";
import { toSearchKey } from "@/domain/text/search-key";
import { hasSpellingOverlap } from "@/domain/text/spelling-overlap";
import { parseTranslation } from "@/domain/text/translation-text";
import { LEVELS } from "@/models/level";
import { getDifficultyBand, getDistractorListName } from "@/storage/dictionary/study-list-storage";
import { groupBy } from "@/utils/collections";

import type { CompiledWord } from "../compiled-word";
import { getMainSense, isContentWord, isStandardWord } from "./word-filters";

type StudyList = { name: string; words: CompiledWord[] };

const DIFFICULTY_BANDS: string[] = [...LEVELS, "expression"];
const MAX_COGNATE_DISTANCE_PER_LETTER = 0.38;
const MAX_TRANSLATION_WORD_COUNT = 2;
/** Commoner words are known to every learner, and rarer ones are seldom worth learning. */
const LEARNABLE_RANKS = { min: 300, max: 7000 };
const DISTRACTOR_COUNTS = { min: 40, max: 400 };

/** Removes the regular spelling differences of loanwords: "function" and "funkcia", "physics" and "fyzika". */
function toLoanwordKey(text: string): string {
    return toSearchKey(text)
        .replace(/tion$/, "cia")
        .replace(/c(?![ehi])/g, "k")
        .replaceAll("ph", "f")
        .replaceAll("th", "t")
        .replaceAll("qu", "kv")
        .replaceAll("y", "i")
        .replaceAll("z", "s");
}

function isCognate(headword: string, translation: string): boolean {
    const distance = getSpellingDistance(toLoanwordKey(headword), toLoanwordKey(translation));
    const maxDistance = Math.max(headword.length, translation.length) * MAX_COGNATE_DISTANCE_PER_LETTER;
    return distance <= maxDistance || hasSpellingOverlap(headword, translation);
}

/** A cognate or a descriptive translation stands out among the options, whether it is right or wrong. */
function isTestable(word: CompiledWord): boolean {
    const { text, isParaphrase } = parseTranslation(getMainSense(word).translations[0]);
    const isDescriptive = !word.headword.includes(" ") && text.split(" ").length > MAX_TRANSLATION_WORD_COUNT;
    const isName = text !== text.toLowerCase();
    return isStandardWord(word) && !isParaphrase && !isDescriptive && !isName && !isCognate(word.headword, text);
}

/** Takes the words of `band`, only the important ones where they suffice, and fills up from the nearest bands. */
function selectDistractors(words: CompiledWord[], band: string): CompiledWord[] {
    const getBandDistance = (word: CompiledWord): number =>
        Math.abs(DIFFICULTY_BANDS.indexOf(getDifficultyBand(word)) - DIFFICULTY_BANDS.indexOf(band));
    const bandWords = words.filter((word) => getBandDistance(word) === 0);
    const sufficientWords = [bandWords.filter((word) => word.isImportant), bandWords].find(
        (candidates) => candidates.length >= DISTRACTOR_COUNTS.min,
    );
    return (
        sufficientWords?.slice(0, DISTRACTOR_COUNTS.max) ??
        [...words].sort((left, right) => getBandDistance(left) - getBandDistance(right)).slice(0, DISTRACTOR_COUNTS.min)
    );
}

function isInLearnerVocabulary(word: CompiledWord): boolean {
    const { lang, frequencyRank, isImportant } = word;
    const isInRange = frequencyRank >= LEARNABLE_RANKS.min && (isImportant || frequencyRank <= LEARNABLE_RANKS.max);
    return lang === "en" && isInRange && isContentWord(word);
}

/** Lists the words that a test draws its questions and distractors from. `words` is ordered by frequency. */
export function createStudyLists(words: CompiledWord[]): StudyList[] {
    const testableWords = words.filter(isTestable);
    const groups = groupBy(testableWords, (word) => `${word.lang} ${word.entries[0].pos}`);
    const distractorLists = [...groups.values()].flatMap((group) =>
        DIFFICULTY_BANDS.map((band) => ({
            name: getDistractorListName({ lang: group[0].lang, pos: group[0].entries[0].pos }, band),
            words: selectDistractors(group, band),
        })),
    );
    return [
        { name: "important", words: testableWords.filter((word) => word.isImportant) },
        { name: "all", words: testableWords.filter(isInLearnerVocabulary) },
        ...distractorLists,
    ];
}
