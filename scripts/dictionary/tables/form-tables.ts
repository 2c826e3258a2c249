import type { JSValue } from "node-sqlite3-wasm";

import { normalizeText, removeDiacritics } from "@/domain/text/search-key";
import type { MatchedForm } from "@/models/lookup";
import { uniqueBy } from "@/utils/collections";

import type { BuildContext } from "../build-context";
import type { CompiledWord } from "../compiled-word";
import { removeReflexivePronoun } from "../slovak/phrase-structure";
import { groupByStem, type StemGroup } from "../stems";
import { insertRows, type TableWriter } from "./table-writer";

// A form is a stem plus an ending of the stem's paradigm; words that inflect alike share a paradigm.
// `stem` is null when it equals `stem_key`, `lemma` when it is the headword, and `word_id` when only phrases use it.
const SCHEMA = `
CREATE TABLE stems (
    stem_key TEXT NOT NULL,
    stem_index INTEGER NOT NULL,
    stem TEXT,
    paradigm_id INTEGER NOT NULL,
    word_id INTEGER,
    lemma TEXT,
    PRIMARY KEY (stem_key, stem_index)
) WITHOUT ROWID;

CREATE TABLE endings (
    paradigm_id INTEGER NOT NULL,
    ending_key TEXT NOT NULL,
    ending TEXT NOT NULL,
    kind TEXT NOT NULL,
    is_negated INTEGER NOT NULL,
    PRIMARY KEY (paradigm_id, ending_key, ending)
) WITHOUT ROWID;`;

type Lemma = { text: string; word: CompiledWord | null; paradigms: MatchedForm[][] };

/** The forms of a reflexive verb lead to it only when the verb has no entry without "sa" or "si". */
function listWordLemmas({ words, findWord }: BuildContext): Lemma[] {
    return words.flatMap((word) => {
        const text = word.lang === "sk" ? removeReflexivePronoun(word.headword) : word.headword;
        const paradigms = word.entries.flatMap((entry) => entry.paradigms);
        if (text === word.headword || paradigms.length === 0) {
            return { text, word, paradigms };
        }
        const hasPlainVerb = findWord("sk", text)?.entries.some(({ pos }) => pos === "verb");
        const infinitive: MatchedForm = { text, kind: "form", isNegated: false };
        return hasPlainVerb ? [] : { text, word, paradigms: [[infinitive, ...paradigms[0]], ...paradigms.slice(1)] };
    });
}

function listPhraseOnlyLemmas({ phrases, inflectors, findWord }: BuildContext): Lemma[] {
    const elements = phrases.flatMap(({ word, pattern }) =>
        pattern.flatMap((element) => (typeof element === "string" ? [] : { ...element, lang: word.lang })),
    );
    return uniqueBy(elements, ({ lang, lemma, pos }) => `${lang} ${pos} ${lemma}`)
        .filter(({ lang, lemma, pos }) =>
            [lemma, `${lemma} sa`, `${lemma} si`].every(
                (headword) => !findWord(lang, headword)?.entries.some((entry) => entry.pos === pos),
            ),
        )
        .map(({ lang, lemma, pos }) => {
            const [firstParadigm = [], ...otherParadigms] = inflectors[lang](lemma, pos).paradigms;
            const citationForm: MatchedForm = { text: lemma, kind: "form", isNegated: false };
            return { text: lemma, word: null, paradigms: [[citationForm, ...firstParadigm], ...otherParadigms] };
        });
}

/** Keeps the first kind of each spelling. Multiword forms are phrase patterns instead. */
function listStemGroups({ word, paradigms }: Lemma): StemGroup[] {
    const seenTexts = new Set(word ? [normalizeText(word.headword)] : []);
    return paradigms.flatMap((paradigm) => {
        const forms: MatchedForm[] = [];
        for (const form of paradigm) {
            const text = normalizeText(form.text);
            if (!seenTexts.has(text) && !form.text.includes(" ")) {
                seenTexts.add(text);
                forms.push(text === form.text ? form : { ...form, text });
            }
        }
        return groupByStem(forms);
    });
}

/** Writes the index of inflected forms. */
export const writeFormTables: TableWriter = (connection, context) => {
    const paradigmIds = new Map<string, number>();
    const stemCounts = new Map<string, number>();
    const stemRows: JSValue[][] = [];
    const endingRows: JSValue[][] = [];

    const internParadigm = ({ stem, forms }: StemGroup): number => {
        const signature = forms
            .map(({ text, kind, isNegated }) => `${text.slice(stem.length)} ${kind} ${isNegated}`)
            .join();
        const paradigmId = paradigmIds.get(signature) ?? paradigmIds.size;
        if (!paradigmIds.has(signature)) {
            paradigmIds.set(signature, paradigmId);
            for (const { text, kind, isNegated } of forms) {
                const ending = text.slice(stem.length);
                endingRows.push([paradigmId, removeDiacritics(ending), ending, kind, isNegated]);
            }
        }
        return paradigmId;
    };

    for (const lemma of [...listWordLemmas(context), ...listPhraseOnlyLemmas(context)]) {
        const lemmaColumn = lemma.text === lemma.word?.headword ? null : lemma.text;
        for (const group of listStemGroups(lemma)) {
            const stemKey = removeDiacritics(group.stem);
            const stemIndex = stemCounts.get(stemKey) ?? 0;
            stemCounts.set(stemKey, stemIndex + 1);
            const stemColumn = group.stem === stemKey ? null : group.stem;
            stemRows.push([stemKey, stemIndex, stemColumn, internParadigm(group), lemma.word?.id ?? null, lemmaColumn]);
        }
    }

    connection.exec(SCHEMA);
    insertRows(connection, "stems", stemRows);
    insertRows(connection, "endings", endingRows);
};
