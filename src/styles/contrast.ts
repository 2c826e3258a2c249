import { colord, extend } from "colord";
import a11yPlugin from "colord/plugins/a11y";

extend([a11yPlugin]);

export const MIN_TEXT_CONTRAST = 4.5;
export const MIN_ICON_CONTRAST = 3;
export const BLACK = "#000000";
export const WHITE = "#ffffff";

const ADJUSTMENT_STEP = 0.04;

/** Returns the WCAG contrast ratio of two colors. */
export function getContrastRatio(first: string, second: string): number {
    return colord(first).contrast(second);
}

/** Mixes `ratio` (0 to 1) of `tint` into `base` in sRGB; colord's own LAB mix turns tints of blue violet. */
export function mixColors(base: string, tint: string, ratio: number): string {
    const baseChannels = colord(base).toRgb();
    const tintChannels = colord(tint).toRgb();
    const mixChannel = (name: "r" | "g" | "b"): number => baseChannels[name] * (1 - ratio) + tintChannels[name] * ratio;
    return colord({ r: mixChannel("r"), g: mixChannel("g"), b: mixChannel("b") }).toHex();
}

/** Returns black or white, whichever contrasts more with `surface`. */
export function getContrastingColor(surface: string): string {
    return getContrastRatio(BLACK, surface) >= getContrastRatio(WHITE, surface) ? BLACK : WHITE;
}

/** Moves `color` toward black or white until it reaches `minContrast` on all of `surfaces`. */
export function ensureContrast(color: string, surfaces: string[], minContrast: number = MIN_TEXT_CONTRAST): string {
    const target = getContrastingColor(surfaces[0]);
    for (let ratio = 0; ratio < 1; ratio += ADJUSTMENT_STEP) {
        const candidate = ratio === 0 ? color : mixColors(color, target, ratio);
        if (surfaces.every((surface) => getContrastRatio(candidate, surface) >= minContrast)) {
            return candidate;
        }
    }
    return target;
}
