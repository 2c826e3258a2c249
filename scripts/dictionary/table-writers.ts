import { writeCollectionTables } from "./tables/collection-tables";
import { writeCompletionTables } from "./tables/completion-tables";
import { writeEntryTables } from "./tables/entry-tables";
import { writeFormTables } from "./tables/form-tables";
import { writeGameTables } from "./tables/game-tables";
import { writeLessonTables } from "./tables/lesson-tables";
import { writePhraseTables } from "./tables/phrase-tables";
import { writeQuoteTables } from "./tables/quote-tables";
import { writeStudyTables } from "./tables/study-tables";
import type { TableWriter } from "./tables/table-writer";
import { writeTypoTables } from "./tables/typo-tables";
import { writeWordTables } from "./tables/word-tables";

/** The build runs these in order, in one transaction. `name` appears in the progress output. */
export const TABLE_WRITERS: { name: string; write: TableWriter }[] = [
    { name: "words", write: writeWordTables },
    { name: "entries", write: writeEntryTables },
    { name: "forms", write: writeFormTables },
    { name: "phrases", write: writePhraseTables },
    { name: "completions", write: writeCompletionTables },
    { name: "typo keys", write: writeTypoTables },
    { name: "collections", write: writeCollectionTables },
    { name: "study lists", write: writeStudyTables },
    { name: "games", write: writeGameTables },
    { name: "grammar lessons", write: writeLessonTables },
    { name: "quotes", write: writeQuoteTables },
];
