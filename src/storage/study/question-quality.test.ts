import * as fc from "fast-check";

import { toSearchKey } from "@/domain/text/search-key";
import { parseTranslation } from "@/domain/text/translation-text";
import { getOtherLanguage, type Language } from "@/models/language";
import { type Question, QUESTION_TYPES, type TestOptions } from "@/models/question";
import { STUDY_DIRECTIONS } from "@/models/settings";
import type { WordKey } from "@/models/word";
import type { Databases } from "@/storage/database";
import { getBundledWord } from "@/storage/dictionary/bundled-word-storage";
import { parseList } from "@/storage/dictionary/list-column";
import { createTest } from "@/storage/study/test-storage";
import { addFavorites } from "@/storage/user/favorite-storage";

import { openTestDatabases } from "../../../test/support/test-databases";

const TEST_COUNT = 30;
const optionsArbitrary: fc.Arbitrary<TestOptions> = fc.record({
    source: fc.constantFrom("important", "all", "favorites"),
    types: fc.subarray([...QUESTION_TYPES], { minLength: 1 }),
    questionCount: fc.integer({ min: 5, max: 50 }),
    direction: fc.constantFrom(...STUDY_DIRECTIONS),
    seed: fc.integer(),
});

let databases: Databases;
let vulgarHeadwords: Set<string>;
let translationGraph: Map<string, Set<string>>;

/** Links each word with its translations, whichever of the two entries names the other. */
async function readTranslationGraph() {
    const rows = await databases.dictionary.getAllAsync<WordKey & { translations: string }>(
        "SELECT lang, headword, translations FROM senses JOIN words ON words.id = word_id",
        [],
    );
    const graph = new Map<string, Set<string>>();
    const addEdge = (from: string, to: string) => graph.set(from, (graph.get(from) ?? new Set<string>()).add(to));
    for (const { lang, headword, translations } of rows) {
        for (const notation of parseList(translations)) {
            const translationKey = `${getOtherLanguage(lang)} ${parseTranslation(notation).text}`;
            addEdge(`${lang} ${headword}`, translationKey);
            addEdge(translationKey, `${lang} ${headword}`);
        }
    }
    return graph;
}

function hasCommonTranslation(lang: Language, text: string, otherText: string) {
    const otherTranslations = translationGraph.get(`${lang} ${otherText}`);
    return [...(translationGraph.get(`${lang} ${text}`) ?? [])].some((key) => otherTranslations?.has(key));
}

beforeAll(async () => {
    databases = await openTestDatabases();
    const listWords = (condition: string) =>
        databases.dictionary.getAllAsync<WordKey>(`SELECT lang, headword FROM words WHERE ${condition}`, []);
    // Both languages, and every frequency and part of speech.
    const favorites = (await listWords("id % 20 = 0 OR frequency_rank <= 1500")).map((word) => ({
        ...word,
        sentence: null,
    }));
    await addFavorites(databases.user, favorites, new Date(2026, 2, 18));
    vulgarHeadwords = new Set((await listWords("is_vulgar")).map(({ lang, headword }) => `${lang} ${headword}`));
    translationGraph = await readTranslationGraph();
});

/** A meaning can carry a hint, as in "túžiť (po)", which is not part of its headword. */
async function createTestWithoutHints(options: TestOptions) {
    const stripHint = <Item extends { text: string }>(item: Item) => ({
        ...item,
        text: parseTranslation(item.text).text,
    });
    const questions = await createTest(databases, options);
    return questions.map((question) => ({
        ...question,
        prompt: stripHint(question.prompt),
        options: question.options.map(stripHint),
    }));
}

async function listEntries(lang: Language, headword: string) {
    return (await getBundledWord(databases.dictionary, { lang, headword }))?.entries ?? [];
}

async function listTranslations(lang: Language, headword: string) {
    const senses = (await listEntries(lang, headword)).flatMap((entry) => entry.senses);
    return senses.flatMap((sense) => sense.translations.map(({ text }) => text));
}

/** Checks `option` against the entries that a user can read. Null where an entry does not name the kind of a form. */
async function isCorrectOption({ kind, prompt: { lang, text } }: Question, option: string) {
    switch (kind) {
        case "meaning":
            return (
                (await listTranslations(lang, text)).includes(option) ||
                (await listTranslations(getOtherLanguage(lang), option)).includes(text)
            );
        case "synonym":
        case "antonym":
            return (
                (await listEntries(lang, text)).some((entry) => entry[`${kind}s`].includes(option)) ||
                (await listEntries(lang, option)).some((entry) => entry[`${kind}s`].includes(text))
            );
        case "preposition":
            return (await listEntries(lang, `${text} ${option}`)).length > 0;
        default:
            return null;
    }
}

async function checkQuestion(question: Question) {
    const { kind, prompt, correctIndex } = question;
    const options = question.options.map(({ text }) => text);
    const optionLang = kind === "meaning" ? getOtherLanguage(prompt.lang) : prompt.lang;
    const correctFlags = await Promise.all(options.map((option) => isCorrectOption(question, option)));

    expect(options).toHaveLength(4);
    expect(new Set(options.map(toSearchKey)).size).toBe(4);
    expect(options.filter((option) => vulgarHeadwords.has(`${optionLang} ${option}`))).toEqual([]);
    if (correctFlags.includes(null)) {
        expect((await listEntries("en", prompt.text)).flatMap((entry) => entry.forms)).toContain(options[correctIndex]);
        return;
    }
    expect([prompt.text, ...options.filter((_, index) => correctFlags[index])]).toEqual([
        prompt.text,
        options[correctIndex],
    ]);
    expect(toSearchKey(options[correctIndex])).not.toBe(toSearchKey(prompt.text));
}

test("every question has four distinct, inoffensive options of which exactly one is correct", async () => {
    const property = fc.asyncProperty(optionsArbitrary, async (options) => {
        const questions = await createTestWithoutHints(options);

        expect(questions).toHaveLength(options.questionCount);
        for (const question of questions) {
            await checkQuestion(question);
        }
    });

    await fc.assert(property, { seed: 1, numRuns: TEST_COUNT, endOnFailure: true });
});

test("no distractor shares a translation with the correct option", async () => {
    const property = fc.asyncProperty(optionsArbitrary, async (options) => {
        const questions = await createTestWithoutHints({ ...options, types: ["meaning", "synonym", "antonym"] });
        const nearSynonyms = questions.flatMap(({ kind, prompt, options, correctIndex }) => {
            const lang = kind === "meaning" ? getOtherLanguage(prompt.lang) : prompt.lang;
            const answer = options[correctIndex].text;
            return options
                .filter(({ text }) => text !== answer && hasCommonTranslation(lang, text, answer))
                .map(({ text }) => `${answer}: ${text}`);
        });

        expect(nearSynonyms).toEqual([]);
    });

    await fc.assert(property, { seed: 2, numRuns: TEST_COUNT, endOnFailure: true });
});
