import { getSpellingDistance } from "@/domain/lookup/edit-distance";
import type { StudyWord } from "@/domain/study/study-word";
import { hasSpellingOverlap } from "@/domain/text/spelling-overlap";
import { getOtherLanguage } from "@/models/language";
import type { GlossedText } from "@/models/question";
import { serializeWordKey } from "@/models/word";

/** Orders `candidates` so that those shaped most like `answer` come first. Drops any that repeat it or `prompt`. */
export function rankDistractors(candidates: GlossedText[], prompt: string, answer: string): GlossedText[] {
    return candidates
        .filter(({ text }) => !hasSpellingOverlap(text, answer) && !hasSpellingOverlap(text, prompt))
        .map((candidate) => ({
            candidate,
            distance: getSpellingDistance(candidate.text, answer) + Math.abs(candidate.text.length - answer.length),
        }))
        .sort((left, right) => left.distance - right.distance)
        .map(({ candidate }) => candidate);
}

/** Lists the false friend of `word` as a wrong translation, unless some sense makes it a right one. */
export function listFalseFriendDistractors({ lang, falseFriend, relatedKeys }: StudyWord): GlossedText[] {
    if (falseFriend === null) {
        return [];
    }
    const text = lang === "en" ? falseFriend.slovakWord : falseFriend.englishWord;
    const isRelated = relatedKeys.has(serializeWordKey({ lang: getOtherLanguage(lang), headword: text }));
    return isRelated ? [] : [{ text, gloss: null }];
}
