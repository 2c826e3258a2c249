import { selectPromptLanguage } from "@/domain/study/direction";
import { getOtherLanguage, type Language } from "@/models/language";
import type { QuestionFact, QuestionType, TestOptions } from "@/models/question";
import { serializeWordKey, type WordKey } from "@/models/word";
import { type Random, shuffleItems } from "@/utils/random";

export type SourceWord = { word: WordKey; facts: QuestionFact[] };

/** A question without its options. A meaning question has no `fact`. */
export type PlannedQuestion = { word: WordKey; promptLang: Language; fact: QuestionFact | null };

function getFactType({ kind }: QuestionFact): QuestionType {
    return kind === "synonym" || kind === "antonym" ? kind : "grammar";
}

/** Tests whether `sourceWords` cover each type's share of a test twice over, as some words allow no fair question. */
export function hasEnoughWords(sourceWords: SourceWord[], { types, questionCount }: TestOptions): boolean {
    const countWords = (type: QuestionType): number =>
        sourceWords.filter(({ facts }) => type === "meaning" || facts.some((fact) => getFactType(fact) === type))
            .length;
    return types.every((type) => countWords(type) >= (2 * questionCount) / types.length);
}

/** Takes the first item of each list, then the second of each, and so on. */
function interleaveLists<Item>(lists: Item[][]): Item[] {
    const maxLength = Math.max(0, ...lists.map((list) => list.length));
    return Array.from({ length: maxLength }, (_, index) => lists.flatMap((list) => list[index] ?? [])).flat();
}

/** Moves the first question about each word ahead of every further question, keeping the order otherwise. */
function deferRepeatedWords(questions: PlannedQuestion[]): PlannedQuestion[] {
    const useCounts = new Map<string, number>();
    const rounds: PlannedQuestion[][] = [];
    for (const question of questions) {
        const key = serializeWordKey(question.word);
        const useCount = useCounts.get(key) ?? 0;
        useCounts.set(key, useCount + 1);
        (rounds[useCount] ??= []).push(question);
    }
    return rounds.flat();
}

/**
 * Lists every question that `sourceWords` allow, in the order in which a test takes them: the types alternate, each
 * word comes once before any comes twice, and meaning questions against `direction` come last.
 */
export function planQuestions(
    sourceWords: SourceWord[],
    { types, direction }: Pick<TestOptions, "types" | "direction">,
    random: Random,
): PlannedQuestion[] {
    const listQuestions = (type: QuestionType, { word, facts }: SourceWord): PlannedQuestion[] =>
        type === "meaning"
            ? [{ word, promptLang: selectPromptLanguage(direction, random), fact: null }]
            : facts.filter((fact) => getFactType(fact) === type).map((fact) => ({ word, promptLang: word.lang, fact }));
    const questionsByType = types.map((type) => sourceWords.flatMap((sourceWord) => listQuestions(type, sourceWord)));
    const questions = interleaveLists(questionsByType.map((typeQuestions) => shuffleItems(typeQuestions, random)));
    const reversedQuestions = questions
        .filter((question) => question.fact === null)
        .map((question) => ({ ...question, promptLang: getOtherLanguage(question.promptLang) }));
    return [...deferRepeatedWords(questions), ...reversedQuestions];
}
