import { extractSharedText } from "@/domain/reading/shared-text";

test.each([
    [null, ""],
    [" \n", ""],
    ["  house\n", "house"],
    ['"house"\n https://example.com/a#:~:text=house', "house"],
    ["„starý dom“ http://example.com", "starý dom"],
    ["https://example.com/house", ""],
    ['"Yes" or "no"', '"Yes" or "no"'],
    ["See https://example.com for more", "See https://example.com for more"],
])("extracts from %j the text %j", (text, expected) => {
    expect(extractSharedText(text)).toBe(expected);
});
