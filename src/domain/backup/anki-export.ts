import type { WordSummary } from "@/models/word";

type AnkiWord = Pick<WordSummary, "lang" | "headword" | "meanings"> & { sentence: string | null };

const HEADER_LINES = ["#separator:tab", "#html:true", "#tags column:3"];
const FORMULA_PREFIX = /^\s*[=+\-@]/;

function escapeHtml(text: string): string {
    return text.replace(/&/g, "&amp;").replace(/</g, "&lt;").replace(/>/g, "&gt;").replace(/\s+/g, " ");
}

function formatField(html: string): string {
    // A spreadsheet reads the element as text. Unlike the usual apostrophe, it does not show on the card.
    const inertHtml = FORMULA_PREFIX.test(html) ? `<span>${html}</span>` : html;
    return `"${inertHtml.replace(/"/g, '""')}"`;
}

function formatNote({ lang, headword, meanings, sentence }: AnkiWord): string {
    const example = sentence === null ? "" : `<br><i>${escapeHtml(sentence)}</i>`;
    const fields = [escapeHtml(headword), escapeHtml(meanings.join(", ")) + example, `slovko::${lang}`];
    return fields.map(formatField).join("\t");
}

/** Formats `words` as tab-separated Anki notes with a front, a back and a tag. */
export function formatAnkiNotes(words: AnkiWord[]): string {
    return [...HEADER_LINES, ...words.map(formatNote), ""].join("\n");
}
