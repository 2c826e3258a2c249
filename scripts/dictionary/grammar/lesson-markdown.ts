import type { Language } from "@/models/language";

import type { LessonLine } from "./lesson-line";

function formatTableRow(cells: string[]): string {
    return `| ${cells.join(" | ")} |`;
}

/** Each block starts with a line break, which leaves a blank line before it; a table's body rows do not. */
function formatLine(line: LessonLine, previousLine: LessonLine | undefined, lang: Language): string[] {
    switch (line.kind) {
        case "heading":
            return [`\n## ${line.value[lang]}`];
        case "paragraph":
            return [`\n${line.value[lang]}`];
        case "example":
            return [`\n> ${line.value.en}\n>\n> ${line.value.sk}`];
        case "mistake":
            return [`\n- ~~${line.value.wrong}~~\n\n  ${line.value.right}\n\n  ${line.value[lang]}`];
        case "tableRow": {
            const row = formatTableRow(line.value.map((cell) => cell[lang]));
            return previousLine?.kind === "tableRow"
                ? [row]
                : [`\n${row}`, formatTableRow(line.value.map(() => "---"))];
        }
        case "header":
        case "question":
            return [];
    }
}

/** Formats the body of a lesson as Markdown in `lang`. */
export function formatLessonMarkdown(lines: LessonLine[], lang: Language): string {
    return lines
        .flatMap((line, index) => formatLine(line, lines[index - 1], lang))
        .join("\n")
        .trim();
}
