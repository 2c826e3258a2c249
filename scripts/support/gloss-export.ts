import type { GlossedPassage } from "@/domain/documents/document";
import { type ExportOptions, formatExport } from "@/domain/documents/document-export";
import type { Databases } from "@/storage/database";
import { glossDocument } from "@/storage/glossing/document-gloss-storage";

/** Glosses all of `text` and returns the File Translator's export, by default as text with every word glossed. */
export async function createGlossExport(
    databases: Databases,
    text: string,
    { format = "txt", hideEasyWords = false }: Partial<ExportOptions> = {},
): Promise<string> {
    let passages: GlossedPassage[] = [];
    for await (const glossedDocument of glossDocument(databases, text)) {
        passages = glossedDocument.passages;
    }
    return [...formatExport(passages, { format, hideEasyWords })].join("");
}
