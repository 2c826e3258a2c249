import type { Block, GlossedPassage } from "@/domain/documents/document";
import { listLines } from "@/domain/documents/passages";
import { formatGloss, isWordVisible, serializeGlossKey } from "@/domain/glossing/gloss-format";
import type { LookupResult } from "@/models/lookup";

export const EXPORT_FORMATS = ["txt", "srt"] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];
export type ExportOptions = { format: ExportFormat; hideEasyWords: boolean };

type GlossedBlock = { block: Block; glosses: LookupResult[] };

const MIME_TYPES: Record<ExportFormat, string> = { txt: "text/plain", srt: "application/x-subrip" };
const GLOSS_INDENT = "    ";
const SUBTITLE_MEANING_COUNT = 1;
const MAX_BASE_NAME_LENGTH = 60;

// A player would read these characters of a user's own entry as a tag or a timing arrow.
const SUBTITLE_SYNTAX_REPLACEMENTS: Record<string, string> = { "<": "‹", ">": "›", "{": "(", "}": ")", "\\": "/" };

/** Joins the passages of each block again, so that a long line is exported unbroken. */
function* listGlossedBlocks(passages: GlossedPassage[], hideEasyWords: boolean): Generator<GlossedBlock> {
    let glossesByKey = new Map<string, LookupResult>();
    for (const [index, { block, glosses }] of passages.entries()) {
        for (const word of glosses.filter((gloss) => isWordVisible(gloss, hideEasyWords))) {
            glossesByKey.set(serializeGlossKey(word), word);
        }
        if (passages[index + 1]?.block !== block) {
            yield { block, glosses: [...glossesByKey.values()] };
            glossesByKey = new Map();
        }
    }
}

function formatGlossLine(word: LookupResult, meaningCount?: number): string {
    const { label, meaning } = formatGloss(word, meaningCount);
    return `${label} – ${meaning}`.replace(/[\r\n]+/g, " ");
}

function* formatText(blocks: Iterable<GlossedBlock>): Generator<string> {
    for (const { block, glosses } of blocks) {
        const glossLines = glosses.map((word) => GLOSS_INDENT + formatGlossLine(word));
        yield [block.source.replace(/\r{1,2}\n|\r/g, "\n"), ...glossLines].join("\n");
    }
    yield "\n";
}

function* formatSubtitles(blocks: Iterable<GlossedBlock>): Generator<string> {
    let cueNumber = 0;
    for (const { block, glosses } of blocks) {
        if (block.cue === null) {
            continue;
        }
        cueNumber += 1;
        const glossText = glosses
            .map((word) => formatGlossLine(word, SUBTITLE_MEANING_COUNT))
            .join(" · ")
            .replace(/[<>{}\\]/g, (character) => SUBTITLE_SYNTAX_REPLACEMENTS[character]);
        const glossLines = glossText === "" ? [] : [`<i>${glossText}</i>`];
        yield `${[cueNumber, block.cue.timing, ...listLines(block.cue.markup), ...glossLines].join("\n")}\n\n`;
    }
}

/** Formats the export lazily, one block at a time. Its content is the concatenation of the chunks. */
export function formatExport(passages: GlossedPassage[], { format, hideEasyWords }: ExportOptions): Iterable<string> {
    const blocks = listGlossedBlocks(passages, hideEasyWords);
    return format === "srt" ? formatSubtitles(blocks) : formatText(blocks);
}

/** Names the export of the document `title`: "film.srt" gives "film.glossed.txt". */
export function describeExportFile(title: string, format: ExportFormat): { name: string; mimeType: string } {
    const baseName = Array.from(title.replace(/\.(txt|srt|vtt)$/i, "")).slice(0, MAX_BASE_NAME_LENGTH);
    return { name: `${baseName.join("")}.glossed.${format}`, mimeType: MIME_TYPES[format] };
}
