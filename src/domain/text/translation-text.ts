export type TranslationText = { text: string; hint: string | null; isParaphrase: boolean };

const MARKUP = /^~|\(/;
const HINT = /\s*\(([^()]*)\)/g;
const PREPOSITIONS = "bez|cez|do|ku?|medzi|nad?|od?|pod?|pred?|pri|proti|so?|u|vo?|voči|z[ao]?";
const PLACEHOLDERS = "(?:nie)?(?:koho|komu?|kým|čo|čoho|čomu?|čím)";
// "o" and "o niečo" are governed, whereas "o cene" names a context.
const GOVERNED_PREPOSITION = new RegExp(`^(${PREPOSITIONS})(?: ${PLACEHOLDERS})?(?:,|$)`);

/** Parses the lexicon's notation for a translation: a leading "~" marks a paraphrase, parentheses enclose a hint. */
export function parseTranslation(notation: string): TranslationText {
    if (!MARKUP.test(notation)) {
        return { text: notation.trim(), hint: null, isParaphrase: false };
    }
    const hints = Array.from(notation.matchAll(HINT), (match) => match[1]);
    return {
        text: notation.replace(/^~/, "").replace(HINT, "").trim(),
        hint: hints.length > 0 ? hints.join(", ") : null,
        isParaphrase: notation.startsWith("~"),
    };
}

/** Formats a translation for a list row or a gloss. Of its hints only a governed preposition stays: "prísť (o)". */
export function formatSummaryMeaning({ text, hint }: Pick<TranslationText, "text" | "hint">): string {
    const preposition = hint?.match(GOVERNED_PREPOSITION)?.[1];
    return preposition === undefined ? text : `${text} (${preposition})`;
}
