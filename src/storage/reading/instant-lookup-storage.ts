import type { GlossedToken } from "@/domain/glossing/glossed-token";
import { extractSentence, getTokenSpelling } from "@/domain/reading/sentence";
import { selectToken } from "@/domain/reading/token-selection";
import { selectWholeWordResults } from "@/domain/reading/whole-word-results";
import type { TextSelection } from "@/models/instant-lookup";
import type { Language } from "@/models/language";
import type { LookupResult } from "@/models/lookup";
import { MAX_SUGGESTION_COUNT } from "@/models/settings";
import { serializeWordKey } from "@/models/word";
import type { WordDetail } from "@/models/word-detail";
import type { Databases } from "@/storage/database";
import type { GlossedText } from "@/storage/glossing/gloss-storage";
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

/** Catches the headwords that glossing splits, such as a proverb with a comma. */
async function isHeadword(databases: Databases, text: string): Promise<boolean> {
    const { results } = await lookupWord(databases, text, 1);
    return results[0]?.matchType === "exact";
}

async function resolveTarget(
    databases: Databases,
    { text, offset }: TextSelection,
    tokens: GlossedToken[],
): Promise<LookupTarget> {
    const selectedToken = selectToken(tokens, offset);
    if (selectedToken === undefined || (tokens.length > 1 && (await isHeadword(databases, text)))) {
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

/** Looks up the selected word or phrase. `glossedText` is the result of glossing `selection.text`. */
export async function lookupSelection(
    databases: Databases,
    selection: TextSelection,
    glossedText: GlossedText,
): Promise<InstantLookup> {
    const { query, context, gloss } = await resolveTarget(databases, selection, glossedText.tokens);
    const { lang, results } = await lookupWord(databases, query, MAX_SUGGESTION_COUNT);
    const wholeWordResults = selectWholeWordResults(query, results);
    const candidates = [selection.word, gloss, ...wholeWordResults].flatMap((candidate) => candidate ?? []);
    const [word, ...alternatives] = uniqueBy(candidates, serializeWordKey);
    const detail = candidates.length > 0 ? await getWordDetail(databases, word) : null;
    return {
        query,
        lang: context ? glossedText.lang : lang,
        context,
        match: detail && { word, detail, alternatives },
        suggestions: detail ? [] : results,
    };
}
