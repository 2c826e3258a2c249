import { MarkedLexer, type Token, type Tokens } from "react-native-marked";

import { loadLessons } from "../../../test/support/bundled-lessons";

const THEMED_TYPES = [
    "heading",
    "paragraph",
    "blockquote",
    "list",
    "list_item",
    "table",
    "text",
    "strong",
    "em",
    "del",
    "space",
];

function flattenToken(token: Tokens.Generic): Token[] {
    const cells: Tokens.TableCell[] = token.type === "table" ? [token.header, ...token.rows].flat() : [];
    const children: Token[] = token.tokens ?? token.items ?? cells.flatMap((cell) => cell.tokens);
    return [token, ...children.flatMap(flattenToken)];
}

async function tokenizeLessons() {
    return (await loadLessons())
        .flatMap(({ body }) => Object.values(body))
        .flatMap((text) => MarkedLexer(text).flatMap(flattenToken));
}

test("the lessons use exactly the Markdown elements that the renderer themes", async () => {
    expect(new Set((await tokenizeLessons()).map(({ type }) => type))).toEqual(new Set(THEMED_TYPES));
});

test("no lesson shows a Markdown delimiter as text", async () => {
    expect((await tokenizeLessons()).filter(({ type, raw }) => type === "text" && /[*~|]/.test(raw))).toEqual([]);
});
