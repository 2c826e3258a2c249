import { LANGUAGES } from "@/models/language";

import { loadLessons } from "../../../test/support/bundled-lessons";
import { openTestDatabases } from "../../../test/support/test-databases";
import { getLesson } from "./lesson-storage";

test("has 30 lessons in ascending level", async () => {
    expect((await loadLessons()).map(({ level }) => level).join("")).toMatch(/^(A1){8}(A2){8}(B1){7}(B2){7}$/);
});

test.each([
    ["a table", "\n| --- |"],
    ["examples", "\n> "],
    ["typical mistakes", "\n- ~~"],
])("every lesson has %s in both languages", async (_name, marker) => {
    const incompleteLessons = (await loadLessons()).filter(({ body }) =>
        LANGUAGES.some((lang) => !body[lang].includes(marker)),
    );

    expect(incompleteLessons.map(({ id }) => id)).toEqual([]);
});

test("asks each question once", async () => {
    const prompts = (await loadLessons()).flatMap(({ questions }) => questions.map(({ prompt }) => prompt));

    expect([...new Set(prompts)]).toEqual(prompts);
});

test("names an unknown lesson id in its error", async () => {
    await expect(getLesson((await openTestDatabases()).dictionary, "missing")).rejects.toThrow('lessonId "missing"');
});
