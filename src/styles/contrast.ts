import { colord, extend } from "colord";
import a11yPlugin from "colord/plugins/a11y";
import mixPlugin from "colord/plugins/mix";

extend([a11yPlugin, mixPlugin]);

export const MIN_TEXT_CONTRAST = 4.5;
export const MIN_ICON_CONTRAST = 3;
export const BLACK = "#000000";
export const WHITE = "#ffffff";

const ADJUSTMENT_STEP = 0.04;

/** Returns the WCAG contrast ratio of two colors. */
export function getContrastRatio(first: string, second: string): number {
    return colord(first).contrast(second);
}

/** Mixes `ratio` (0 to 1) of `tint` into `base`. */
export function mixColors(base: string, tint: string, ratio: number): string {
    return colord(base).mix(tint, ratio).toHex();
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
