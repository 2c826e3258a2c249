import type { GlossedPassage, VocabularyItem } from "@/domain/documents/document";
import { serializeWordKey } from "@/models/word";

const SENTENCE = /.+?(?:[.!?…]["'”“’)]?(?=\s)|$)/gs;

function findSentence(text: string, offset: number): string {
    const sentence = Array.from(text.matchAll(SENTENCE)).find((match) => offset < match.index + match[0].length);
    return (sentence?.[0] ?? text).replace(/\s+/g, " ").trim();
}

/** Counts the words and phrases of `passage` into `vocabulary`, whose keys are serialized word keys. */
export function addToVocabulary(vocabulary: Map<string, VocabularyItem>, { text, tokens }: GlossedPassage): void {
    tokens.forEach(({ word, start, headIndex }, index) => {
        if (word === null || headIndex !== index) {
            return;
        }
        const key = serializeWordKey(word);
        const item = vocabulary.get(key) ?? { word, occurrenceCount: 0, sentence: findSentence(text, start) };
        vocabulary.set(key, { ...item, occurrenceCount: item.occurrenceCount + 1 });
    });
}

/** Returns a copy of `vocabulary` with the most frequent words first. */
export function sortVocabulary(vocabulary: VocabularyItem[]): VocabularyItem[] {
    return [...vocabulary].sort((left, right) => right.occurrenceCount - left.occurrenceCount);
}
