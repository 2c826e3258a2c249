import { getLesson, listLessons } from "@/storage/dictionary/lesson-storage";

import { openTestDatabases } from "./test-databases";

/** Loads every lesson of the built dictionary with its body and questions. */
export async function loadLessons() {
    const { dictionary } = await openTestDatabases();
    return Promise.all((await listLessons(dictionary)).map(({ id }) => getLesson(dictionary, id)));
}
