import * as fc from "fast-check";

import { type ColorScheme, DEFAULT_SETTINGS, THEME_IDS } from "@/models/settings";
import { type ColorToken, type Palette, TEXT_TOKENS } from "@/styles/color-tokens";
import { resolveTheme, type ThemeSettings } from "@/styles/resolve-theme";
import { THEMES } from "@/styles/themes";

const SCHEMES: ColorScheme[] = ["light", "dark"];
const THEME_VARIANTS = THEME_IDS.flatMap((themeId) => SCHEMES.map((scheme) => ({ themeId, scheme })));

/** Each text or icon token, a surface that it is drawn on, and the ratio that the pair needs. */
const REQUIRED_CONTRASTS: (readonly [ColorToken, ColorToken, number])[] = [
    ...TEXT_TOKENS.flatMap((token) => [[token, "background", 4.5] as const, [token, "card", 4.5] as const]),
    ...(["accent", "success", "error"] as const).flatMap((token) => [
        [token, `${token}-soft`, 4.5] as const,
        ["foreground", `${token}-soft`, 4.5] as const,
    ]),
    ["on-accent", "accent", 4.5],
    ["star", "background", 3],
    ["star", "card", 3],
];

/** WCAG's formula, independent of the library that `resolveTheme` uses. */
function getLuminance(color: string) {
    const [red, green, blue] = [1, 3, 5].map((offset) => {
        const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
        return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function listUnreadablePairs(colors: Palette) {
    return REQUIRED_CONTRASTS.filter(([token, surface, minRatio]) => {
        const luminances = [getLuminance(colors[token]) + 0.05, getLuminance(colors[surface]) + 0.05];
        return !(Math.max(...luminances) / Math.min(...luminances) >= minRatio);
    });
}

function createTheme(settings: Partial<ThemeSettings>, deviceScheme: ColorScheme = "light") {
    return resolveTheme({ ...DEFAULT_SETTINGS, ...settings }, deviceScheme);
}

describe.each(THEME_VARIANTS)("the $scheme $themeId theme", ({ themeId, scheme }) => {
    test("reaches 4.5:1 for every text token", () => {
        expect(listUnreadablePairs(createTheme({ themeId }, scheme).colors)).toEqual([]);
    });

    test("needs no adjustment of the colors in its table", () => {
        expect(createTheme({ themeId }, scheme).colors).toMatchObject(THEMES[themeId][scheme]);
    });
});

test("no custom colors make any token unreadable, in either device scheme", () => {
    const color = fc.noBias(fc.nat(0xffffff)).map((value) => `#${value.toString(16).padStart(6, "0")}`);
    const settings = fc.record({
        themeId: fc.constantFrom(...THEME_IDS),
        syncDark: fc.boolean(),
        colorScheme: fc.constantFrom(...SCHEMES),
        fontColor: fc.option(color),
        background: fc.option(color),
    });

    fc.assert(
        fc.property(settings, fc.constantFrom(...SCHEMES), (customSettings, deviceScheme) => {
            expect(listUnreadablePairs(createTheme(customSettings, deviceScheme).colors)).toEqual([]);
        }),
        { seed: 1, numRuns: 1000 },
    );
});

test("text in the background's own gray stays readable for every gray", () => {
    const grays = Array.from({ length: 256 }, (_, value) => `#${value.toString(16).padStart(2, "0").repeat(3)}`);

    const unreadableGrays = grays.filter(
        (gray) => listUnreadablePairs(createTheme({ background: gray, fontColor: gray }).colors).length > 0,
    );

    expect(unreadableGrays).toEqual([]);
});

test("readable custom colors are used unchanged", () => {
    const { colors } = createTheme({ fontColor: "#17408b", background: "#fdf6e3" });

    expect(colors).toMatchObject({ foreground: "#17408b", background: "#fdf6e3" });
});

test.each<[Partial<ThemeSettings>, ColorScheme, ColorScheme]>([
    [{ syncDark: true, colorScheme: "light" }, "dark", "dark"],
    [{ syncDark: true, colorScheme: "dark" }, "light", "light"],
    [{ syncDark: false, colorScheme: "light" }, "dark", "light"],
    [{ syncDark: false, colorScheme: "dark" }, "light", "dark"],
    [{ syncDark: true, background: "#fdf6e3" }, "dark", "light"],
    [{ syncDark: true, background: "#0f2a47" }, "light", "dark"],
])("%j on a %s device resolves to the %s scheme", (settings, deviceScheme, expectedScheme) => {
    expect(createTheme(settings, deviceScheme).scheme).toBe(expectedScheme);
});
