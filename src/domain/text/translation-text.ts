export type TranslationText = { text: string; hint: string | null; isParaphrase: boolean };

const HINT = /\s*\(([^()]*)\)/g;

/** Parses the lexicon's notation for a translation: a leading "~" marks a paraphrase, parentheses enclose a hint. */
export function parseTranslation(notation: string): TranslationText {
    const hints = Array.from(notation.matchAll(HINT), (match) => match[1]);
    return {
        text: notation.replace(/^~/, "").replace(HINT, "").trim(),
        hint: hints.length > 0 ? hints.join(", ") : null,
        isParaphrase: notation.startsWith("~"),
    };
}
