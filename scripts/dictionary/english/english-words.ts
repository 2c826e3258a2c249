import { findWordRange } from "@/domain/text/word-range";
import type { PartOfSpeech } from "@/models/part-of-speech";
import type { WordDetail } from "@/models/word-detail";
import { groupBy } from "@/utils/collections";

import {
    type CompiledEntry,
    type CompiledSense,
    type Inflector,
    listSpellings,
    type UnrankedWord,
} from "../compiled-word";
import { type Lexicon, type LexiconRow, parseSenseNumber } from "../lexicon/lexicon";
import { hasTranslation } from "../lexicon/validation";
import type { Sources } from "../sources/sources";
import type { WordNet } from "../sources/wordnet";
import { createTranscriber, type Transcriber } from "./pronunciation";
import { extractDefinition, extractExamples, listRelatedWords } from "./wordnet-sense";

type SenseRow = LexiconRow<"englishSenses"> & { pos: PartOfSpeech; examples: Lexicon["examples"] };

/** Groups the sense rows by headword, and gives each example to the first sense that has its translation. */
function groupSenseRows(lexicon: Lexicon): Map<string, SenseRow[]> {
    const rows = lexicon.englishSenses.flatMap((row): SenseRow[] =>
        row.pos === "variant" ? [] : [{ examples: [], ...row, pos: row.pos }],
    );
    // A word's general entry sets the order of its parts of speech; entries in the collections follow.
    const isCollectionRow = (row: SenseRow): boolean => !row.file.startsWith("english/");
    rows.sort((left, right) => Number(isCollectionRow(left)) - Number(isCollectionRow(right)));
    const rowsByHeadword = groupBy(rows, (row) => row.headword);
    for (const example of lexicon.examples) {
        const senseRows = rowsByHeadword.get(example.headword) ?? [];
        const senseRow =
            senseRows.find((row) => row.translations.includes(example.translation)) ??
            senseRows.find((row) => hasTranslation(row, example.translation));
        senseRow?.examples.push(example);
    }
    return rowsByHeadword;
}

function compileSense(row: SenseRow, spellings: string[], wordNet: WordNet): CompiledSense {
    const { headword, pos, translations, labels } = row;
    const examples = row.examples.map(({ english, slovak }) => ({
        text: english,
        translation: slovak,
        headwordRange: findWordRange(english, spellings),
    }));
    const senseNumber = parseSenseNumber(row.sense);
    const synset = senseNumber === null ? null : wordNet.findSynset(headword, pos, senseNumber);
    if (synset === null) {
        return { translations, labels, definition: row.sense, examples, synonyms: [], antonyms: [] };
    }
    return {
        translations,
        labels,
        definition: extractDefinition(synset.gloss),
        examples: [...examples, ...extractExamples(synset.gloss, spellings)],
        ...listRelatedWords(wordNet, pos, synset, headword),
    };
}

function compileEntries(headword: string, rows: SenseRow[], wordNet: WordNet, inflect: Inflector): CompiledEntry[] {
    return Array.from(
        groupBy(rows, (row) => row.pos),
        ([pos, entryRows]) => {
            const inflection = inflect(headword, pos);
            const spellings = listSpellings(headword, [inflection]);
            return {
                pos,
                grammarMarks: [],
                ...inflection,
                senses: entryRows.map((row) => compileSense(row, spellings, wordNet)),
            };
        },
    );
}

/** A word takes the IPA of its first sense. Its senses keep their own only if they differ. */
function transcribeEntries(
    entries: CompiledEntry[],
    headword: string,
    mainSpelling: string,
    transcribe: Transcriber,
): Pick<UnrankedWord, "ipa" | "entries"> {
    const transcribedEntries = entries.map((entry) => ({
        ...entry,
        senses: entry.senses.map((sense) => {
            const usage = { pos: entry.pos, translations: sense.translations };
            return { ...sense, ipa: transcribe(headword, usage) ?? transcribe(mainSpelling, usage) ?? undefined };
        }),
    }));
    const transcriptions = new Set(transcribedEntries.flatMap(({ senses }) => senses.flatMap(({ ipa }) => ipa ?? [])));
    const [ipa = null] = transcriptions;
    return { ipa, entries: transcriptions.size > 1 ? transcribedEntries : entries };
}

/** Joins the English senses with WordNet, pronunciations, forms and examples. */
export function compileEnglishWords(lexicon: Lexicon, sources: Sources, inflect: Inflector): UnrankedWord[] {
    const senseRows = groupSenseRows(lexicon);
    const variantRows = lexicon.englishSenses.filter((row) => row.pos === "variant");
    const mainSpellings = new Map(variantRows.map((row) => [row.headword, row.translations[0]]));
    const variantsByMainSpelling = groupBy(variantRows, (row) => row.translations[0]);
    const transcribe = createTranscriber(lexicon, sources);

    return [...new Set([...senseRows.keys(), ...mainSpellings.keys()])].map((headword) => {
        const mainSpelling = mainSpellings.get(headword);
        // A spelling with senses of its own, such as "cheque", does not show the other senses of "check".
        const rows = senseRows.get(headword) ?? senseRows.get(mainSpelling ?? headword) ?? [];
        const entries = compileEntries(headword, rows, sources.wordNet, inflect);
        const variants: WordDetail["variants"] = [
            ...(mainSpelling === undefined ? [] : [{ headword: mainSpelling, labels: [] }]),
            ...(variantsByMainSpelling.get(headword) ?? []).map((row) => ({
                headword: row.headword,
                labels: row.labels,
            })),
        ];
        const isVariant = !senseRows.has(headword);
        return {
            lang: "en",
            headword,
            variants,
            isVariant,
            ...transcribeEntries(entries, headword, rows[0].headword, transcribe),
        };
    });
}
