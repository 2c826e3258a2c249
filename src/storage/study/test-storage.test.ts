import type { Question, TestOptions } from "@/models/question";
import type { Databases } from "@/storage/database";
import { createTest } from "@/storage/study/test-storage";
import { getWordSummaries } from "@/storage/words/word-summary-storage";

import { listQueryPlanSteps } from "../../../test/support/query-plan";
import { saveTestEntry } from "../../../test/support/save-test-entry";
import { addEnglishFavorites, TRANSLATIONS } from "../../../test/support/study-words";
import { openTestDatabases } from "../../../test/support/test-databases";

const DEFAULT_OPTIONS: TestOptions = {
    source: "favorites",
    types: ["meaning"],
    questionCount: 50,
    direction: "en-sk",
    seed: 1,
};

let databases: Databases;

beforeEach(async () => {
    databases = await openTestDatabases();
});

function createQuestions(options: Partial<TestOptions> = {}) {
    return createTest(databases, { ...DEFAULT_OPTIONS, ...options });
}

function mapAnswers(questions: Question[]) {
    return Object.fromEntries(
        questions.map(({ prompt, options, correctIndex }) => [prompt.text, options[correctIndex].text]),
    );
}

test("each word is asked once when the source has enough of them", async () => {
    await addEnglishFavorites(databases, Object.keys(TRANSLATIONS));

    expect(mapAnswers(await createQuestions({ questionCount: 10 }))).toEqual(TRANSLATIONS);
});

test("four words are reused in the other direction, and no question repeats", async () => {
    await addEnglishFavorites(databases, ["house", "dog", "cat", "tree"]);

    const questions = await createQuestions({ direction: "sk-en" });

    expect(questions.map(({ prompt }) => prompt.lang)).toEqual([...Array(4).fill("sk"), ...Array(4).fill("en")]);
});

test.each([1, 2, 3, 4, 5])("words with many senses fill the requested length with seed %i", async (seed) => {
    await addEnglishFavorites(databases, ["take", "get", "make", "go", "put"]);

    expect(await createQuestions({ questionCount: 10, seed })).toHaveLength(10);
});

test.each([
    ["missing", []],
    ["not in the dictionary", ["qzxqzx"]],
    ["vulgar", ["fuck"]],
])("there is no test when the fourth word is %s", async (_description, headwords) => {
    await addEnglishFavorites(databases, ["house", "dog", "cat", ...headwords]);

    expect(await createQuestions()).toEqual([]);
});

test("a user entry supplies the meaning and the synonym", async () => {
    await addEnglishFavorites(databases, ["house", "dog", "cat", "tree"]);
    await saveTestEntry(databases.user, {
        lang: "en",
        headword: "house",
        meanings: ["chalupa"],
        synonyms: ["cottage"],
    });

    const questions = await createQuestions({ types: ["meaning", "synonym"] });

    expect(mapAnswers(questions.filter(({ kind }) => kind === "meaning")).house).toBe("chalupa");
    expect(mapAnswers(questions.filter(({ kind }) => kind === "synonym")).house).toBe("cottage");
});

test("grammar questions ask for irregular forms, plurals, comparison and prepositions", async () => {
    await addEnglishFavorites(databases, ["go", "child", "big", "depend"]);

    const questions = await createQuestions({ types: ["grammar"] });

    expect(questions.map(({ kind, options, correctIndex }) => `${kind} ${options[correctIndex].text}`).sort()).toEqual([
        "comparative bigger",
        "past went",
        "pastParticiple gone",
        "plural children",
        "preposition on",
        "superlative biggest",
    ]);
});

test.each([
    ["actual", "aktuálny", true],
    ["affect", "afekt", false],
])(
    "%s notes its false friend %s, which is an option only with the same part of speech",
    async (headword, slovakWord, isOption) => {
        await addEnglishFavorites(databases, ["house", "dog", "cat", headword]);

        const question = (await createQuestions()).find(({ prompt }) => prompt.text === headword);

        expect(question?.falseFriend).toMatchObject({ slovakWord });
        expect(question?.options.some(({ text }) => text === slovakWord)).toBe(isOption);
    },
);

test("the mixed direction asks in both languages", async () => {
    const questions = await createQuestions({ source: "important", direction: "mixed" });

    expect(new Set(questions.map(({ prompt }) => prompt.lang))).toEqual(new Set(["en", "sk"]));
});

test("all words excludes the rarest ones", async () => {
    const questions = await createQuestions({ source: "all" });
    const words = await getWordSummaries(
        databases,
        questions.map(({ word }) => word),
    );

    expect(words.filter(({ level }) => level !== "C2")).toHaveLength(50);
});

test("the seed determines the questions", async () => {
    const questions = await createQuestions({ source: "all" });

    expect(await createQuestions({ source: "all" })).toEqual(questions);
    expect(await createQuestions({ source: "all", seed: 2 })).not.toEqual(questions);
});

test("no query scans a table of the dictionary", async () => {
    const steps = await listQueryPlanSteps(databases.dictionary, () =>
        createQuestions({ source: "all", types: ["meaning", "synonym", "antonym", "grammar"] }),
    );

    expect(steps).toContainEqual(expect.stringMatching(/^SEARCH words .*search_key=\?/));
    expect(steps.filter((step) => /^SCAN (?!.*VIRTUAL TABLE)|AUTOMATIC|\(lang=\?\)/.test(step))).toEqual([]);
});
