import { listFalseFriendDistractors, rankDistractors } from "@/domain/study/distractors";
import { areWordsRelated, selectTranslation, type StudyWord } from "@/domain/study/study-word";
import type { PlannedQuestion } from "@/domain/study/test-plan";
import { toSearchKey } from "@/domain/text/search-key";
import type { PartOfSpeech } from "@/models/part-of-speech";
import { type QuestionText, OPTION_COUNT, type Question, type QuestionFact } from "@/models/question";
import { uniqueBy } from "@/utils/collections";
import { type Random, shuffleItems } from "@/utils/random";

export type QuestionWords = {
    subject: StudyWord;
    /** The entry of the synonym or antonym that is asked for. */
    answerWord?: StudyWord;
    /** The entry of the other word in the false-friend pair of `subject`. */
    falseFriendWord?: StudyWord;
    /** Words of the same language, part of speech and difficulty, from which the distractors are chosen. */
    candidates: StudyWord[];
};

type QuestionDraft = { prompt: QuestionText; answer: QuestionText; distractors: QuestionText[] };

function glossHeadword({ headword, meanings }: StudyWord, pos: PartOfSpeech): QuestionText {
    return { text: headword, gloss: meanings[pos]?.[0] ?? null };
}

function draftMeaningQuestion(words: QuestionWords, isReversed: boolean): QuestionDraft | null {
    const { subject, falseFriendWord, candidates } = words;
    const listOptions = (word: StudyWord): { text: string; gloss: string }[] => {
        const translation = selectTranslation(word);
        if (translation === undefined) {
            return [];
        }
        return [isReversed ? { text: word.headword, gloss: translation } : { text: translation, gloss: word.headword }];
    };
    const [answer] = listOptions(subject);
    if (!answer) {
        return null;
    }
    return {
        prompt: { text: answer.gloss, gloss: null },
        answer: { text: answer.text, gloss: null },
        distractors: [
            ...(isReversed ? [] : listFalseFriendDistractors(subject, falseFriendWord)),
            ...rankDistractors(candidates.flatMap(listOptions), answer.gloss, answer.text),
        ],
    };
}

function draftFactQuestion({ subject, answerWord, candidates }: QuestionWords, fact: QuestionFact): QuestionDraft {
    const candidateOptions = candidates.map((word) => glossHeadword(word, fact.pos));
    return {
        prompt: fact.hint === null ? glossHeadword(subject, fact.pos) : { text: subject.headword, gloss: null },
        answer: answerWord ? glossHeadword(answerWord, fact.pos) : { text: fact.answer, gloss: null },
        distractors: [
            ...fact.distractors.map((text) => ({ text, gloss: null })),
            ...rankDistractors(candidateOptions, subject.headword, fact.answer),
        ],
    };
}

/** Completes `plannedQuestion` with four distinct options; null when `words` allow no fair question. */
export function buildQuestion(plannedQuestion: PlannedQuestion, words: QuestionWords, random: Random): Question | null {
    const { word, promptLang, fact } = plannedQuestion;
    const { subject, answerWord } = words;
    const isReversed = promptLang !== word.lang;
    const candidates = words.candidates.filter(
        (candidate) => !areWordsRelated(candidate, subject) && !(answerWord && areWordsRelated(candidate, answerWord)),
    );
    const draft = fact
        ? draftFactQuestion({ ...words, candidates }, fact)
        : draftMeaningQuestion({ ...words, candidates }, isReversed);
    if (draft === null) {
        return null;
    }

    const distinctOptions = uniqueBy([draft.answer, ...draft.distractors], ({ text }) => toSearchKey(text));
    if (distinctOptions.length < OPTION_COUNT) {
        return null;
    }
    const options = shuffleItems(distinctOptions.slice(0, OPTION_COUNT), random);
    const pos = fact?.pos ?? subject.pos;
    const ipa = isReversed ? null : (subject.pronunciations[pos] ?? null);
    return {
        kind: fact?.kind ?? "meaning",
        word,
        pos,
        prompt: { ...draft.prompt, lang: promptLang, ipa, hint: fact?.hint ?? null },
        options,
        correctIndex: options.indexOf(draft.answer),
        falseFriend: subject.falseFriend,
    };
}

/** Shuffles the options of `question` again, so that a second attempt cannot rely on their positions. */
export function reshuffleOptions(question: Question, random: Random): Question {
    const options = shuffleItems(question.options, random);
    return { ...question, options, correctIndex: options.indexOf(question.options[question.correctIndex]) };
}
