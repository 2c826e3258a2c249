import { z } from "zod";

import { type BundledQuote, QUOTE_KINDS } from "@/models/quote";

import { assertNoIssues, createDataReader } from "./lexicon/data-reader";

/** Keeps a quote within two lines of Home's card. */
const MAX_TEXT_LENGTH = 70;

const textSchema = z.string().min(1).max(MAX_TEXT_LENGTH);

const rowSchema = z
    .object({
        kind: z.enum(QUOTE_KINDS),
        text: textSchema,
        translation: textSchema,
        author: z.string().min(1).optional(),
        slovakAuthor: z.string().min(1).optional(),
    })
    .refine(({ kind, author }) => (kind === "saying") === (author !== undefined), {
        path: ["author"],
        message: 'expected for the kind "saying" and for no other',
    });

/** Reads the bundled quotes, numbered in file order. Throws with the file and line of each malformed or repeated one. */
export function readQuotes(dataDirectory: string): BundledQuote[] {
    const { readRows, issues } = createDataReader(dataDirectory);
    const texts = new Set<string>();
    const quotes = readRows("quotes.txt", rowSchema).map(({ file, line, author, slovakAuthor, ...row }, index) => {
        if (texts.has(row.text)) {
            issues.push({ file, line, message: `text: duplicate "${row.text}"` });
        }
        texts.add(row.text);
        return {
            ...row,
            id: index + 1,
            author: author === undefined ? null : { en: author, sk: slovakAuthor ?? author },
        };
    });
    assertNoIssues(issues);
    return quotes;
}
