import { DEFAULT_FONT_SIZE, MAX_FONT_SIZE, MIN_FONT_SIZE } from "@/models/settings";
import { createTypography } from "@/styles/typography";

describe.each([MIN_FONT_SIZE, DEFAULT_FONT_SIZE, MAX_FONT_SIZE])("at font size %d", (fontSize) => {
    test("body text has exactly that size", () => {
        expect(createTypography(fontSize).body.fontSize).toBe(fontSize);
    });

    test("every variant's line leaves room for Slovak diacritics", () => {
        const styles = Object.values(createTypography(fontSize));

        expect(styles.filter((style) => style.lineHeight < style.fontSize * 1.2)).toEqual([]);
    });
});

test("no variant is smaller than 11 at the minimum font size", () => {
    const sizes = Object.values(createTypography(MIN_FONT_SIZE)).map((style) => style.fontSize);

    expect(Math.min(...sizes)).toBeGreaterThanOrEqual(11);
});
