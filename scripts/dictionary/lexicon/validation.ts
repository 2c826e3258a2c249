import { parseTranslation } from "@/domain/text/translation-text";
import { groupBy } from "@/utils/collections";

import type { SlovakSpelling } from "../sources/slovak-spelling";
import type { WordNet } from "../sources/wordnet";
import type { LexiconIssue, Location } from "./data-reader";
import { type Lexicon, parseSenseNumber } from "./lexicon";

type References = { wordNet: Pick<WordNet, "findSynset">; slovakSpelling: Pick<SlovakSpelling, "findUnknownWords"> };

function createIssue({ file, line }: Location, message: string): LexiconIssue {
    return { file, line, message };
}

function findDuplicates<Row extends Location>(rows: Row[], getKey: (row: Row) => string): LexiconIssue[] {
    return [...groupBy(rows, getKey)].flatMap(([key, [first, ...duplicates]]) =>
        duplicates.map((row) => createIssue(row, `"${key}" duplicates ${first.file}:${first.line}`)),
    );
}

function getEntryKey(row: { headword: string; pos: string }): string {
    return `${row.headword}|${row.pos}`;
}

function findDuplicateSenses(rows: Lexicon["englishSenses"]): LexiconIssue[] {
    const splitEntries = [...groupBy(rows, getEntryKey)].flatMap(([key, [first, ...others]]) =>
        others
            .filter((row) => row.file !== first.file)
            .map((row) => createIssue(row, `"${key}" is already defined at ${first.file}:${first.line}`)),
    );
    return [
        ...splitEntries,
        ...findDuplicates(rows, (row) => `${getEntryKey(row)}|${row.translations.join("; ")}`),
        ...findDuplicates(
            rows.filter((row) => row.sense !== ""),
            (row) => `${getEntryKey(row)}|${row.sense}`,
        ),
    ];
}

function findDuplicateRows(lexicon: Lexicon): LexiconIssue[] {
    const headwordTables = [
        lexicon.importantWords,
        lexicon.phraseLevels,
        lexicon.falseFriends,
        lexicon.irregularVerbs,
        lexicon.modalVerbs,
        lexicon.intransitivePhrases,
        lexicon.overcountedWords,
    ];
    return [
        ...findDuplicateSenses(lexicon.englishSenses),
        ...findDuplicateSenses(lexicon.slovakSenses),
        ...findDuplicates(lexicon.slovakGrammar, getEntryKey),
        ...findDuplicates([...lexicon.examples, ...lexicon.prepositionUses], (row) => `${row.headword}|${row.english}`),
        ...findDuplicates(lexicon.spellingExceptions, (row) => row.word),
        ...findDuplicates(lexicon.pronunciations, (row) =>
            [row.headword, row.pos, row.translations].filter(Boolean).join("|"),
        ),
        ...headwordTables.flatMap((rows) =>
            findDuplicates<Location & { headword: string }>(rows, (row) => row.headword),
        ),
    ];
}

function findBadLinks(lexicon: Lexicon, { wordNet }: References): LexiconIssue[] {
    const rowsByHeadword = groupBy(lexicon.englishSenses, (row) => row.headword);
    const listSenses = (headword: string): Lexicon["englishSenses"] =>
        (rowsByHeadword.get(headword) ?? []).filter((row) => row.pos !== "variant");

    const senseIssues = lexicon.englishSenses.flatMap((row) => {
        if (row.pos === "variant") {
            return listSenses(row.translations[0]).length > 0
                ? []
                : createIssue(row, `main spelling "${row.translations[0]}" has no senses`);
        }
        const senseNumber = parseSenseNumber(row.sense);
        const isValid = senseNumber === null || wordNet.findSynset(row.headword, row.pos, senseNumber) !== null;
        return isValid ? [] : createIssue(row, `WordNet has no ${row.pos} sense ${senseNumber} of "${row.headword}"`);
    });
    const headwordIssues = [lexicon.importantWords, lexicon.phraseLevels, lexicon.prepositionUses, lexicon.falseFriends]
        .flat()
        .filter((row) => !rowsByHeadword.has(row.headword))
        .map((row) => createIssue(row, `"${row.headword}" is not an English headword`));
    const exampleIssues = lexicon.examples
        .filter((row) => !listSenses(row.headword).some((sense) => hasTranslation(sense, row.translation)))
        .map((row) => createIssue(row, `no sense of "${row.headword}" has the translation "${row.translation}"`));
    const pronunciationIssues = lexicon.pronunciations.flatMap((row) => {
        const senses = listSenses(row.headword).filter(({ pos }) => pos === row.pos);
        return (row.translations ?? [])
            .filter((translation) => !senses.some((sense) => hasTranslation(sense, translation)))
            .map((translation) =>
                createIssue(row, `no ${row.pos} sense of "${row.headword}" has the translation "${translation}"`),
            );
    });
    return [...senseIssues, ...headwordIssues, ...exampleIssues, ...pronunciationIssues];
}

function findUnknownSlovakWords(lexicon: Lexicon, { slovakSpelling }: References): LexiconIssue[] {
    const exceptions = new Set(lexicon.spellingExceptions.map((row) => row.word.toLowerCase()));
    const occurrences = [
        ...[...lexicon.englishSenses.filter((row) => row.pos !== "variant"), ...lexicon.prepositionUses].map((row) => ({
            row,
            text: row.translations.join(" "),
        })),
        ...lexicon.slovakSenses.map((row) => ({ row, text: row.headword })),
        ...[...lexicon.examples, ...lexicon.prepositionUses].map((row) => ({ row, text: row.slovak })),
        ...lexicon.falseFriends.map((row) => ({ row, text: row.slovakWord })),
    ].flatMap(({ row, text }) => [...new Set(text.match(/\p{L}+/gu))].map((word) => ({ row, word })));
    const unknownWords = slovakSpelling.findUnknownWords(occurrences.map(({ word }) => word));
    return occurrences
        .filter(({ word }) => unknownWords.has(word) && !exceptions.has(word.toLowerCase()))
        .map(({ row, word }) => createIssue(row, `unknown Slovak word "${word}"`));
}

/** Tests whether `sense` lists the translation `notation`, ignoring hints and the paraphrase marker. */
export function hasTranslation(sense: { translations: string[] }, notation: string): boolean {
    const { text } = parseTranslation(notation);
    return sense.translations.some((translation) => parseTranslation(translation).text === text);
}

/** Finds the duplicates, bad links and unknown Slovak words of a parsed lexicon. */
export function validateLexicon(lexicon: Lexicon, references: References): LexiconIssue[] {
    return [
        ...findDuplicateRows(lexicon),
        ...findBadLinks(lexicon, references),
        ...findUnknownSlovakWords(lexicon, references),
    ];
}
