import type { GlossedPassage, VocabularyItem } from "@/domain/documents/document";
import { findSentenceRange } from "@/domain/reading/sentence";
import type { TextRange } from "@/models/text-range";
import { serializeWordKey } from "@/models/word";

const DIALOGUE_DASH = /^[-–—] ?/;

function findSentence(text: string, wordRange: TextRange): string {
    const { start, end } = findSentenceRange(text, wordRange);
    return text.slice(start, end).replace(/\s+/g, " ").trim().replace(DIALOGUE_DASH, "");
}

/** Counts the words and phrases of `passage` into `vocabulary`, whose keys are serialized word keys. */
export function addToVocabulary(vocabulary: Map<string, VocabularyItem>, { text, tokens }: GlossedPassage): void {
    tokens.forEach(({ word, start, end, headIndex }, index) => {
        if (word === null || headIndex !== index) {
            return;
        }
        const key = serializeWordKey(word);
        const item = vocabulary.get(key) ?? { word, occurrenceCount: 0, sentence: findSentence(text, { start, end }) };
        vocabulary.set(key, { ...item, occurrenceCount: item.occurrenceCount + 1 });
    });
}

/** Returns a copy of `vocabulary` with the most frequent words first. */
export function sortVocabulary(vocabulary: VocabularyItem[]): VocabularyItem[] {
    return [...vocabulary].sort((left, right) => right.occurrenceCount - left.occurrenceCount);
}
