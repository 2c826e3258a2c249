import { z } from "zod";

import { MIN_WORD_LENGTH } from "@/domain/word-grid/scoring";
import type { FormKind } from "@/models/lookup";
import { uniqueBy } from "@/utils/collections";

import type { BuildContext } from "../build-context";
import { type CompiledWord, isVulgarSense } from "../compiled-word";
import { assertNoIssues, createDataReader } from "../lexicon/data-reader";

type Spelling = { text: string; wordId: number; formKind: FormKind | null };

/** Names and most abbreviations have a capital letter or a period, so they do not match. */
const PLAYABLE_SPELLING = new RegExp(`^[a-z]{${MIN_WORD_LENGTH},}$`);

const seedWordSchema = z.object({ word: z.string().regex(PLAYABLE_SPELLING) });
// `allowed` admits an everyday word that would be excluded because of a secondary sense, such as "cow".
const exceptionSchema = z.object({
    word: z.string().min(1),
    type: z.enum(["abbreviation", "nonword", "vulgar", "allowed"]),
});

/** The grid shows a spelling before any meaning, so it also excludes a word with a quarter of its senses vulgar. */
function isOftenVulgar({ isVulgar, entries }: CompiledWord): boolean {
    const senses = entries.flatMap((entry) => entry.senses);
    return isVulgar || senses.filter(isVulgarSense).length * 4 >= senses.length;
}

function listFormSpellings({ id, entries }: CompiledWord): Spelling[] {
    return entries
        .flatMap((entry) => entry.paradigms.flat())
        .filter((form) => form.kind !== "contraction" && !form.isNegated)
        .map((form) => ({ text: form.text, wordId: id, formKind: form.kind }));
}

function toHeadwordSpelling({ id, headword }: CompiledWord): Spelling {
    return { text: headword, wordId: id, formKind: null };
}

/** Lists the spellings that the word grid accepts, and the common words that its boards are built from. */
export function compileGridWords({ dataDirectory, words }: BuildContext): {
    spellings: Spelling[];
    seedWords: string[];
} {
    const { readRows, issues } = createDataReader(dataDirectory);
    const seedWords = readRows("games/word-grid-seed-words.txt", seedWordSchema).map((row) => row.word);
    const exceptions = readRows("games/word-grid-exceptions.txt", exceptionSchema);
    assertNoIssues(issues);

    const candidates = words.filter((word) => word.lang === "en" && /^[a-z]+$/.test(word.headword));
    const excludedTexts = new Set(candidates.filter(isOftenVulgar).map((word) => word.headword));
    exceptions.forEach(({ word, type }) => (type === "allowed" ? excludedTexts.delete(word) : excludedTexts.add(word)));
    const acceptedWords = candidates.filter((word) => !excludedTexts.has(word.headword));

    // A spelling keeps its first reading in this order, so "going" is a form of "go" and "people" a headword.
    const spellings = [
        ...acceptedWords.filter((word) => word.isImportant || !word.isRareHomograph).map(toHeadwordSpelling),
        ...acceptedWords.flatMap(listFormSpellings),
        ...acceptedWords.map(toHeadwordSpelling),
    ].filter(({ text }) => PLAYABLE_SPELLING.test(text) && !excludedTexts.has(text));
    return { spellings: uniqueBy(spellings, ({ text }) => text), seedWords };
}
