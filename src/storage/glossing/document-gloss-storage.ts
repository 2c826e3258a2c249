import type { GlossedDocument, GlossedPassage, VocabularyItem } from "@/domain/documents/document";
import { batchPassages, splitPassages } from "@/domain/documents/passages";
import { removeTags } from "@/domain/documents/subtitle-parsing";
import { addToVocabulary } from "@/domain/documents/vocabulary";
import { listGlosses } from "@/domain/glossing/gloss-format";
import { sampleText } from "@/domain/glossing/text-language";
import type { Databases } from "@/storage/database";
import { createGlossCache, detectTextLanguage, glossTexts } from "@/storage/glossing/gloss-storage";
import { yieldToEventLoop } from "@/utils/event-loop";

/** In characters. A batch bounds how long a tap can wait. */
const BATCH_LENGTH = 2_000;
/** Exceeds the vocabulary of a novel, and bounds the memory for a file in which no token repeats. */
const MAX_CACHED_TOKEN_COUNT = 40_000;

/**
 * Glosses `text` in batches, as far as the caller iterates. Yields the document so far after the first batch and after
 * each further percent; the last value is complete.
 */
export async function* glossDocument(databases: Databases, text: string): AsyncGenerator<GlossedDocument> {
    let cache = createGlossCache();
    const lang = await detectTextLanguage(databases, removeTags(sampleText(text)), cache);
    const textLength = text.trimEnd().length;
    const passages: GlossedPassage[] = [];
    const vocabulary = new Map<string, VocabularyItem>();
    let reportedPercent = -1;
    for (const batch of batchPassages(splitPassages(text), BATCH_LENGTH)) {
        if (cache.resultsByToken.size > MAX_CACHED_TOKEN_COUNT) {
            cache = createGlossCache();
        }
        const texts = batch.map((passage) => passage.text);
        for (const [index, tokens] of (await glossTexts(databases, texts, lang, cache)).entries()) {
            const passage = { tokens, glosses: listGlosses(tokens), ...batch[index] };
            passages.push(passage);
            addToVocabulary(vocabulary, passage);
        }
        const progressPercent = Math.floor((batch[batch.length - 1].endOffset * 100) / textLength);
        if (progressPercent > reportedPercent && progressPercent < 100) {
            reportedPercent = progressPercent;
            yield { lang, passages: [...passages], vocabulary: [...vocabulary.values()], progressPercent };
        }
        // A batch whose tokens are all cached runs no query, so nothing else would free the thread.
        await yieldToEventLoop();
    }
    yield { lang, passages, vocabulary: [...vocabulary.values()], progressPercent: 100 };
}
