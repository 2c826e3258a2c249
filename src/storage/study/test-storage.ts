import { buildQuestion, type QuestionWords } from "@/domain/study/question-builder";
import { selectTranslation, type StudyWord } from "@/domain/study/study-word";
import { type PlannedQuestion, planQuestions } from "@/domain/study/test-plan";
import { MIN_TEST_WORD_COUNT, type Question, type TestOptions } from "@/models/question";
import { serializeWordKey, type WordKey } from "@/models/word";
import type { Databases } from "@/storage/database";
import { findStudyLists, getDifficultyBand, getDistractorListName } from "@/storage/dictionary/study-list-storage";
import { findStudyWords } from "@/storage/study/study-word-storage";
import { sampleSourceWords } from "@/storage/study/test-source-storage";
import { createSeededRandom, type Random, shuffleItems } from "@/utils/random";

/** More than the three that a question needs: related words are dropped, and the most plausible of the rest win. */
const CANDIDATE_COUNT = 8;
/** A word with many senses, such as "take", is related to most words of its level. */
const RETRY_CANDIDATE_COUNT = 60;

/** `listName` is null for a grammar question, whose fact brings its own distractors. */
type LoadedQuestion = PlannedQuestion & Omit<QuestionWords, "candidates"> & { listName: string | null };

function getAnswerKey({ word, fact }: PlannedQuestion): WordKey | null {
    return fact?.distractors.length === 0 ? { lang: word.lang, headword: fact.answer } : null;
}

function getFalseFriendKey({ lang, falseFriend }: StudyWord): WordKey | null {
    if (falseFriend === null) {
        return null;
    }
    return lang === "en"
        ? { lang: "sk", headword: falseFriend.slovakWord }
        : { lang: "en", headword: falseFriend.englishWord };
}

async function loadSubjects(databases: Databases, plan: PlannedQuestion[]): Promise<LoadedQuestion[]> {
    const subjects = await findStudyWords(
        databases,
        plan.map(({ word }) => word),
    );
    const linkedKeys = [...plan.map(getAnswerKey), ...Array.from(subjects.values(), getFalseFriendKey)];
    const linkedWords = await findStudyWords(
        databases,
        linkedKeys.filter((key) => key !== null),
    );
    const findLinkedWord = (key: WordKey | null): StudyWord | undefined =>
        key === null ? undefined : linkedWords.get(serializeWordKey(key));

    return plan.flatMap((question) => {
        const { word, fact } = question;
        const subject = subjects.get(serializeWordKey(word));
        if (!subject || (fact === null && selectTranslation(subject) === undefined)) {
            return [];
        }
        const answerWord = findLinkedWord(getAnswerKey(question));
        const falseFriendWord = findLinkedWord(getFalseFriendKey(subject));
        const band = getDifficultyBand(answerWord ?? subject);
        const listName = fact?.distractors.length
            ? null
            : getDistractorListName({ lang: word.lang, pos: fact?.pos ?? subject.pos }, band);
        return { ...question, subject, answerWord, falseFriendWord, listName };
    });
}

/** Returns null at the index of each question whose `candidateCount` candidates give too few distractors. */
async function attachOptions(
    databases: Databases,
    questions: LoadedQuestion[],
    candidateCount: number,
    random: Random,
): Promise<(Question | null)[]> {
    const lists = await findStudyLists(
        databases.dictionary,
        questions.flatMap(({ listName }) => listName ?? []),
    );
    const candidateKeys = questions.map(({ word, listName }) => {
        const headwords = listName === null ? [] : (lists.get(listName) ?? []);
        return shuffleItems(headwords, random)
            .slice(0, candidateCount)
            .map((headword) => ({ lang: word.lang, headword }));
    });
    const candidateWords = await findStudyWords(databases, candidateKeys.flat());
    return questions.map((question, index) => {
        const candidates = candidateKeys[index].flatMap((key) => candidateWords.get(serializeWordKey(key)) ?? []);
        return buildQuestion(question, { ...question, candidates }, random);
    });
}

async function buildQuestions(databases: Databases, plan: PlannedQuestion[], random: Random): Promise<Question[]> {
    const loadedQuestions = await loadSubjects(databases, plan);
    const questions = await attachOptions(databases, loadedQuestions, CANDIDATE_COUNT, random);
    const failedQuestions = loadedQuestions.filter((_, index) => questions[index] === null);
    if (failedQuestions.length > 0) {
        questions.push(...(await attachOptions(databases, failedQuestions, RETRY_CANDIDATE_COUNT, random)));
    }
    return questions.filter((question) => question !== null);
}

/**
 * Creates the questions of a test; equal `options` give equal questions. There are fewer than `questionCount` when
 * the source allows no more distinct questions, and none when it has fewer than four eligible words.
 */
export async function createTest(databases: Databases, options: TestOptions): Promise<Question[]> {
    const random = createSeededRandom(options.seed);
    const plan = planQuestions(await sampleSourceWords(databases, options, random), options, random);
    const questions: Question[] = [];
    while (questions.length < options.questionCount && plan.length > 0) {
        const batch = plan.splice(0, options.questionCount - questions.length);
        questions.push(...(await buildQuestions(databases, batch, random)));
    }
    const wordCount = new Set(questions.map(({ word }) => serializeWordKey(word))).size;
    return wordCount < MIN_TEST_WORD_COUNT ? [] : questions;
}
