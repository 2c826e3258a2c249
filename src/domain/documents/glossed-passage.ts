import type { GlossedPassage, Passage } from "@/domain/documents/document";
import { listGlosses, serializeGlossKey } from "@/domain/glossing/gloss-format";
import type { GlossedToken } from "@/domain/glossing/glossed-token";
import type { LookupResult } from "@/models/lookup";

function internWord(word: LookupResult, wordPool: Map<string, LookupResult>): LookupResult {
    const key = `${serializeGlossKey(word)}:${word.form?.text ?? ""}`;
    const pooledWord = wordPool.get(key) ?? word;
    wordPool.set(key, pooledWord);
    return pooledWord;
}

/** Attaches `tokens` to `passage`. Equal words share one object of `wordPool`, which keeps a large document small. */
export function createGlossedPassage(
    passage: Passage,
    tokens: GlossedToken[],
    wordPool: Map<string, LookupResult>,
): GlossedPassage {
    const internedTokens = tokens.map((token) => ({ ...token, word: token.word && internWord(token.word, wordPool) }));
    return { ...passage, tokens: internedTokens, glosses: listGlosses(internedTokens) };
}
