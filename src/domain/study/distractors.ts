import { getSpellingDistance } from "@/domain/lookup/edit-distance";
import { areWordsRelated, type StudyWord } from "@/domain/study/study-word";
import { hasSpellingOverlap } from "@/domain/text/spelling-overlap";
import type { QuestionText } from "@/models/question";

/** Orders `candidates` so that those shaped most like `answer` come first. Drops any that repeat it or `prompt`. */
export function rankDistractors(candidates: QuestionText[], prompt: string, answer: string): QuestionText[] {
    return candidates
        .filter(({ text }) => !hasSpellingOverlap(text, answer) && !hasSpellingOverlap(text, prompt))
        .map((candidate) => ({
            candidate,
            distance: getSpellingDistance(candidate.text, answer) + Math.abs(candidate.text.length - answer.length),
        }))
        .sort((left, right) => left.distance - right.distance)
        .map(({ candidate }) => candidate);
}

/** Lists `falseFriend` as a wrong translation of `word`, provided that it has its part of speech and is unrelated. */
export function listFalseFriendDistractors(word: StudyWord, falseFriend: StudyWord | undefined): QuestionText[] {
    const isUsable = falseFriend?.pos === word.pos && !areWordsRelated(word, falseFriend);
    return isUsable ? [{ text: falseFriend.headword, gloss: null }] : [];
}
