import type { ColorScheme, Settings } from "@/models/settings";
import { type Palette, TEXT_TOKENS } from "@/styles/color-tokens";
import {
    BLACK,
    ensureContrast,
    getContrastingColor,
    getContrastRatio,
    MIN_ICON_CONTRAST,
    MIN_TEXT_CONTRAST,
    mixColors,
    WHITE,
} from "@/styles/contrast";
import { THEMES } from "@/styles/themes";
import { createTypography, type Typography } from "@/styles/typography";

export type Theme = { scheme: ColorScheme; colors: Palette; typography: Typography };
export type ThemeSettings = Pick<
    Settings,
    "themeId" | "syncDark" | "colorScheme" | "fontColor" | "background" | "fontSize"
>;

function resolveScheme(settings: ThemeSettings, deviceScheme: ColorScheme): ColorScheme {
    if (settings.background !== null) {
        return getContrastingColor(settings.background) === BLACK ? "light" : "dark";
    }
    return settings.syncDark ? deviceScheme : settings.colorScheme;
}

function deriveSurfaces(background: string): Pick<Palette, "background" | "card" | "border"> {
    const textColor = getContrastingColor(background);
    const tintedCard = mixColors(background, textColor, 0.05);
    // A mid-tone background has no contrast to spare, so its cards move away from the text color.
    const card =
        getContrastRatio(textColor, tintedCard) >= MIN_TEXT_CONTRAST
            ? tintedCard
            : mixColors(background, textColor === BLACK ? WHITE : BLACK, 0.12);
    return { background, card, border: mixColors(background, textColor, 0.15) };
}

/** Resolves `settings` to a theme in which every text token is readable, whatever custom colors it holds. */
export function resolveTheme(settings: ThemeSettings, deviceScheme: ColorScheme): Theme {
    const scheme = resolveScheme(settings, deviceScheme);
    const base = {
        ...THEMES[settings.themeId][scheme],
        ...(settings.background !== null && deriveSurfaces(settings.background)),
        ...(settings.fontColor !== null && { foreground: settings.fontColor }),
    };
    const surfaces = [base.background, base.card];
    const colors: Palette = {
        ...base,
        star: ensureContrast(base.star, surfaces, MIN_ICON_CONTRAST),
        "accent-soft": mixColors(base.background, base.accent, 0.14),
        "success-soft": mixColors(base.background, base.success, 0.08),
        "error-soft": mixColors(base.background, base.error, 0.08),
    };
    for (const token of TEXT_TOKENS) {
        colors[token] = ensureContrast(base[token], surfaces);
    }
    colors["on-accent"] = ensureContrast(base["on-accent"], [colors.accent]);
    for (const token of ["accent", "success", "error"] as const) {
        colors[`${token}-soft`] = ensureContrast(colors[`${token}-soft`], [colors[token], colors.foreground]);
    }
    return { scheme, colors, typography: createTypography(settings.fontSize) };
}
