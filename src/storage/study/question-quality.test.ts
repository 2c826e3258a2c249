import * as fc from "fast-check";

import { toSearchKey } from "@/domain/text/search-key";
import { getOtherLanguage, type Language } from "@/models/language";
import { type Question, QUESTION_TYPES, type TestOptions } from "@/models/question";
import { STUDY_DIRECTIONS } from "@/models/settings";
import type { WordKey } from "@/models/word";
import type { Databases } from "@/storage/database";
import { getBundledWord } from "@/storage/dictionary/bundled-word-storage";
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
});

async function listEntries(lang: Language, headword: string) {
    return (await getBundledWord(databases.dictionary, { lang, headword }))?.entries ?? [];
}

async function listTranslations(lang: Language, headword: string) {
    const senses = (await listEntries(lang, headword)).flatMap((entry) => entry.senses);
    return senses.flatMap((sense) => sense.translations.map(({ text }) => text));
}

/** Judges an option by the entries that a user can read. Null where an entry does not name the kind of a form. */
async function isRightOption({ kind, prompt: { lang, text } }: Question, option: string) {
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
    const verdicts = await Promise.all(options.map((option) => isRightOption(question, option)));

    expect(options).toHaveLength(4);
    expect(new Set(options.map(toSearchKey)).size).toBe(4);
    expect(options.filter((option) => vulgarHeadwords.has(`${optionLang} ${option}`))).toEqual([]);
    if (verdicts.includes(null)) {
        expect((await listEntries("en", prompt.text)).flatMap((entry) => entry.forms)).toContain(options[correctIndex]);
        return;
    }
    expect([prompt.text, ...options.filter((_, index) => verdicts[index])]).toEqual([
        prompt.text,
        options[correctIndex],
    ]);
    expect(toSearchKey(options[correctIndex])).not.toBe(toSearchKey(prompt.text));
}

test("every question has four distinct, inoffensive options of which exactly one is right", async () => {
    const property = fc.asyncProperty(optionsArbitrary, async (options) => {
        const questions = await createTest(databases, options);

        expect(questions).toHaveLength(options.questionCount);
        for (const question of questions) {
            await checkQuestion(question);
        }
    });

    await fc.assert(property, { seed: 1, numRuns: TEST_COUNT, endOnFailure: true });
});
