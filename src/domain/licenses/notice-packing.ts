import type { LicenseNotice } from "@/models/license-notice";

type PackedNotices = {
    paragraphs: string[];
    notices: (Omit<LicenseNotice, "text"> & { paragraphIndexes: number[] })[];
};

const PARAGRAPH_SEPARATOR = "\n\n";

/** Stores each distinct paragraph once, because most license texts differ only in their copyright line. */
export function packNotices(notices: LicenseNotice[]): PackedNotices {
    const paragraphs = [...new Set(notices.flatMap(({ text }) => text.split(PARAGRAPH_SEPARATOR)))];
    return {
        paragraphs,
        notices: notices.map(({ text, ...notice }) => ({
            ...notice,
            paragraphIndexes: text.split(PARAGRAPH_SEPARATOR).map((paragraph) => paragraphs.indexOf(paragraph)),
        })),
    };
}

/** The inverse of `packNotices`. */
export function unpackNotices({ paragraphs, notices }: PackedNotices): LicenseNotice[] {
    return notices.map(({ paragraphIndexes, ...notice }) => ({
        ...notice,
        text: paragraphIndexes.map((index) => paragraphs[index]).join(PARAGRAPH_SEPARATOR),
    }));
}
