import { assert, constantFrom, property, record, string } from "fast-check";

import { createWordUrl, parseDeepLink } from "@/domain/links/deep-link";

test("parses the URL of any word back to that word", () => {
    const words = record({ lang: constantFrom("en", "sk"), headword: string({ minLength: 1, unit: "grapheme" }) });

    assert(
        property(words, (word) => {
            expect(parseDeepLink(createWordUrl("slovko", "word", word))).toEqual({ target: "word", word });
        }),
        { seed: 1 },
    );
});

test("parses a link to a tab", () => {
    expect(parseDeepLink("slovko://learn")).toEqual({ target: "learn" });
});

test.each(["", "slovko://", "slovko://unknown", "slovko://word", "slovko://word/de/Haus", "slovko://word/en/%E0%A4"])(
    "rejects %j",
    (url) => {
        expect(parseDeepLink(url)).toBeNull();
    },
);
