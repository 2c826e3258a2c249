import type { GlossedToken } from "@/domain/glossing/glossed-token";
import { extractSentence, getTokenSpelling } from "@/domain/reading/sentence";
import { selectToken } from "@/domain/reading/token-selection";
import { selectWholeWordResults } from "@/domain/reading/whole-word-results";
import type { TextSelection } from "@/models/instant-lookup";
import type { Language } from "@/models/language";
import type { LookupResponse, LookupResult } from "@/models/lookup";
import { MAX_SUGGESTION_COUNT } from "@/models/settings";
import { serializeWordKey } from "@/models/word";
import type { WordDetail } from "@/models/word-detail";
import type { Databases } from "@/storage/database";
import { type GlossedText, glossText } from "@/storage/glossing/gloss-storage";
import { lookupWord } from "@/storage/words/lookup-storage";
import { getWordDetail } from "@/storage/words/word-detail-storage";
import { uniqueBy } from "@/utils/collections";

/** The running text around a word. `sentence` is null when the text is only the selected phrase. */
export type WordContext = {
    text: string;
    tokens: GlossedToken[];
    selectedToken: GlossedToken;
    sentence: string | null;
};

export type InstantLookup = {
    /** The spelling that was looked up. */
    query: string;
    lang: Language | null;
    /** Null when the whole text is one word or phrase. */
    context: WordContext | null;
    /** `alternatives` are the other lemmas that `query` is a form of, in both languages. */
    match: { word: LookupResult; detail: WordDetail; alternatives: LookupResult[] } | null;
    /** Completions and corrections, for a query without a match. */
    suggestions: LookupResult[];
};

type LookupTarget = Pick<InstantLookup, "query" | "context"> & { gloss: LookupResult | null };

/** What all selections within one text share. `wholeTextLookup` treats the text as one query. */
type TextAnalysis = GlossedText & { wholeTextLookup: LookupResponse };

/** Glosses `text` and looks it up as a whole, concurrently. */
export async function analyzeText(databases: Databases, text: string): Promise<TextAnalysis> {
    const [glossedText, wholeTextLookup] = await Promise.all([
        glossText(databases, text),
        lookupWord(databases, text, MAX_SUGGESTION_COUNT),
    ]);
    return { ...glossedText, wholeTextLookup };
}

function resolveTarget({ text, offset }: TextSelection, { tokens, wholeTextLookup }: TextAnalysis): LookupTarget {
    const selectedToken = selectToken(tokens, offset);
    // Glossing splits some headwords, such as a proverb with a comma.
    const isSplitHeadword = tokens.length > 1 && wholeTextLookup.results[0]?.matchType === "exact";
    if (selectedToken === undefined || isSplitHeadword) {
        return { query: text, context: null, gloss: null };
    }
    const isSinglePhrase = tokens.every(({ headIndex }) => headIndex === selectedToken.headIndex);
    const sentence = isSinglePhrase ? null : extractSentence(text, tokens, selectedToken);
    return {
        query: getTokenSpelling(text, selectedToken),
        context: tokens.length > 1 ? { text, tokens, selectedToken, sentence } : null,
        gloss: selectedToken.word,
    };
}

/** Looks up the selected word or phrase. `analysis` is the result of `analyzeText` for `selection.text`. */
export async function lookupSelection(
    databases: Databases,
    selection: TextSelection,
    analysis: TextAnalysis,
): Promise<InstantLookup> {
    const { query, context, gloss } = resolveTarget(selection, analysis);
    const preferredWord = selection.word ?? gloss;
    const [{ lang, results }, preferredDetail] = await Promise.all([
        query === selection.text ? analysis.wholeTextLookup : lookupWord(databases, query, MAX_SUGGESTION_COUNT),
        preferredWord && getWordDetail(databases, preferredWord),
    ]);
    const wholeWordResults = selectWholeWordResults(query, results);
    const candidates = [selection.word, gloss, ...wholeWordResults].flatMap((candidate) => candidate ?? []);
    const [word, ...alternatives] = uniqueBy(candidates, serializeWordKey);
    const detail = !preferredWord && candidates.length > 0 ? await getWordDetail(databases, word) : preferredDetail;
    return {
        query,
        lang: context ? analysis.lang : lang,
        context,
        match: detail && { word, detail, alternatives },
        suggestions: detail ? [] : results,
    };
}
