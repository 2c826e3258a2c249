import { findWordRange } from "@/domain/text/word-range";
import type { PartOfSpeech } from "@/models/part-of-speech";
import type { Example } from "@/models/word-detail";

import type { CompiledSense } from "../compiled-word";
import type { Synset, WordNet } from "../sources/wordnet";

const MAX_DEFINITION_LENGTH = 110;
const MAX_EXAMPLE_LENGTH = 120;
const MAX_EXAMPLE_COUNT = 2;
const ANTONYM_POINTER = "!";
const SIMILAR_POINTER = "&";

function replaceQuotes(text: string): string {
    return text
        .replace(/`([^`']*)'/g, "‘$1’")
        .replaceAll("`", "'")
        .replace(/\s*--\s*/g, " – ");
}

/** Extracts the definition from a WordNet gloss. A long one keeps only its first clause. */
export function extractDefinition(gloss: string): string {
    const definition = replaceQuotes(gloss.split(/[;:,] *(?:e\.g\.,? *)?"/)[0]).replace(/[\s;:,]+$/, "");
    return definition.length > MAX_DEFINITION_LENGTH ? definition.split(/;(?![^(]*\))/)[0] : definition;
}

/** Extracts the examples of a WordNet gloss that contain one of `spellings`. Attributed quotations are left out. */
export function extractExamples(gloss: string, spellings: string[]): Example[] {
    return Array.from(gloss.matchAll(/"([^"]+)"(\s*-)?/g))
        .filter(([, text, attribution]) => attribution === undefined && text.length <= MAX_EXAMPLE_LENGTH)
        .map(([, text]) => replaceQuotes(text).trim())
        .map((text) => ({ text, translation: null, headwordRange: findWordRange(text, spellings) }))
        .filter((example) => example.headwordRange !== null)
        .slice(0, MAX_EXAMPLE_COUNT);
}

function listAntonyms(wordNet: WordNet, pos: PartOfSpeech, synset: Synset, word: string): string[] {
    return synset.pointers
        .filter((pointer) => pointer.symbol === ANTONYM_POINTER && synset.words[pointer.sourceWord - 1] === word)
        .map((pointer) => wordNet.getSynsetAt(pos, pointer.offset).words[pointer.targetWord - 1]);
}

/** Lists the related words of `headword` in `synset`. A satellite adjective ("huge") adds those of its head ("large"). */
export function listRelatedWords(
    wordNet: WordNet,
    pos: PartOfSpeech,
    synset: Synset,
    headword: string,
): Pick<CompiledSense, "synonyms" | "antonyms"> {
    const heads = synset.pointers
        .filter((pointer) => synset.isSatellite && pointer.symbol === SIMILAR_POINTER)
        .map((pointer) => wordNet.getSynsetAt(pos, pointer.offset));
    return {
        synonyms: [...synset.words, ...heads.map((head) => head.words[0])],
        antonyms: [
            ...listAntonyms(wordNet, pos, synset, headword),
            ...heads.flatMap((head) => listAntonyms(wordNet, pos, head, head.words[0])),
        ],
    };
}
