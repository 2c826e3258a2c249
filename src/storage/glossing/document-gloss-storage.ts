import type { GlossedDocument, GlossedPassage, VocabularyItem } from "@/domain/documents/document";
import { createGlossedPassage } from "@/domain/documents/glossed-passage";
import { batchPassages, splitPassages } from "@/domain/documents/passages";
import { removeTags } from "@/domain/documents/subtitle-parsing";
import { addToVocabulary } from "@/domain/documents/vocabulary";
import { sampleText } from "@/domain/glossing/text-language";
import type { LookupResult } from "@/models/lookup";
import type { Databases } from "@/storage/database";
import { detectTextLanguage, glossTexts } from "@/storage/glossing/gloss-storage";

/** In characters. The JavaScript thread is free only between queries, so a batch bounds how long a tap can wait. */
const BATCH_LENGTH = 2_000;

/**
 * Glosses `text` in batches, as far as the caller iterates. Yields the document so far after the first batch and after
 * each further percent; the last value is complete.
 */
export async function* glossDocument(databases: Databases, text: string): AsyncGenerator<GlossedDocument> {
    const lang = await detectTextLanguage(databases, removeTags(sampleText(text)));
    const textLength = text.trimEnd().length;
    const passages: GlossedPassage[] = [];
    const vocabulary = new Map<string, VocabularyItem>();
    const wordPool = new Map<string, LookupResult>();
    let reportedPercent = -1;
    for (const batch of batchPassages(splitPassages(text), BATCH_LENGTH)) {
        const texts = batch.map((passage) => passage.text);
        for (const [index, tokens] of (await glossTexts(databases, texts, lang)).entries()) {
            const passage = createGlossedPassage(batch[index], tokens, wordPool);
            passages.push(passage);
            addToVocabulary(vocabulary, passage);
        }
        const progressPercent = Math.floor((batch[batch.length - 1].endOffset * 100) / textLength);
        if (progressPercent > reportedPercent && progressPercent < 100) {
            reportedPercent = progressPercent;
            yield { lang, passages: [...passages], vocabulary: [...vocabulary.values()], progressPercent };
        }
    }
    yield { lang, passages, vocabulary: [...vocabulary.values()], progressPercent: 100 };
}
