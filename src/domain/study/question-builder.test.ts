import { buildQuestion, reshuffleOptions } from "@/domain/study/question-builder";
import type { StudyWord } from "@/domain/study/study-word";
import type { QuestionFact } from "@/models/question";
import { createSeededRandom } from "@/utils/random";

function createWord(headword: string, meanings: string[], overrides: Partial<StudyWord> = {}): StudyWord {
    return {
        lang: "en",
        headword,
        pos: "noun",
        level: "B1",
        pronunciations: {},
        falseFriend: null,
        meanings: { noun: meanings },
        relatedKeys: new Set([`en:${headword}`, ...meanings.map((meaning) => `sk:${meaning}`)]),
        definitionWords: [],
        ...overrides,
    };
}

const UNRELATED_WORDS = [createWord("dog", ["pes"]), createWord("tree", ["strom"]), createWord("window", ["okno"])];

function buildMeaningQuestion(subject: StudyWord, candidates = UNRELATED_WORDS) {
    const words = { subject, candidates };
    return buildQuestion({ word: subject, promptLang: "en", fact: null }, words, createSeededRandom(1));
}

function listOptions(subject: StudyWord, candidates = UNRELATED_WORDS) {
    return buildMeaningQuestion(subject, candidates)
        ?.options.map(({ text }) => text)
        .sort();
}

test("a word that shares any translation is no distractor", () => {
    const candidates = [createWord("palace", ["palác", "zámok"]), ...UNRELATED_WORDS];

    expect(listOptions(createWord("castle", ["hrad", "zámok"]), candidates)).toEqual(["hrad", "okno", "pes", "strom"]);
});

test("a question about a heteronym shows the pronunciation of its part of speech", () => {
    const subject = createWord("wind", ["vietor"], { pronunciations: { noun: "wɪnd", verb: "waɪnd" } });
    const fact = {
        kind: "synonym",
        pos: "verb",
        answer: "wrap",
        hint: null,
        distractors: ["jump"],
    } satisfies QuestionFact;
    const words = { subject, candidates: UNRELATED_WORDS };

    const question = buildQuestion({ word: subject, promptLang: "en", fact }, words, createSeededRandom(1));

    expect(question?.prompt.ipa).toBe("waɪnd");
});

test("a word that occurs in the definition is no distractor", () => {
    const jacket = createWord("jacket", ["bunda"], { definitionWords: ["a", "short", "coat"] });

    expect(buildMeaningQuestion(jacket, [createWord("coat", ["kabát"]), ...UNRELATED_WORDS.slice(1)])).toBeNull();
});

test("a translation spelled like the word is replaced by the next one", () => {
    expect(listOptions(createWord("problem", ["problém", "úloha"]))).toEqual(["okno", "pes", "strom", "úloha"]);
});

test("a word whose only translation is spelled like it gets no question", () => {
    expect(buildMeaningQuestion(createWord("hotel", ["hotel"]))).toBeNull();
});

test("reshuffling updates correctIndex", () => {
    const question = buildMeaningQuestion(createWord("house", ["dom"]))!;
    const questions = [1, 2, 3, 4].map((seed) => reshuffleOptions(question, createSeededRandom(seed)));

    expect(new Set(questions.map(({ correctIndex }) => correctIndex)).size).toBeGreaterThan(1);
    expect(questions.map(({ options, correctIndex }) => options[correctIndex].text)).toEqual(Array(4).fill("dom"));
});
