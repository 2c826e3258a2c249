import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { Resvg } from "@resvg/resvg-js";

import appConfig from "../app.config";
import { PROJECT_DIRECTORY } from "./support/paths";

/** `markScale` is the mark's share of the icon's side. Without `background`, the icon is transparent. */
type Icon = { outputPath: string; size: number; markScale: number; background?: string };

const BRAND_COLOR = appConfig.expo.primaryColor;

const ICONS: Icon[] = [
    { outputPath: "assets/icons/icon.png", size: 1024, markScale: 0.66, background: BRAND_COLOR },
    // Launchers mask everything outside the central 61%. The same white shape is the monochrome layer.
    { outputPath: "assets/icons/adaptive-icon.png", size: 1024, markScale: 0.44 },
    { outputPath: "assets/icons/splash-icon.png", size: 1024, markScale: 1 },
    { outputPath: "assets/icons/notification-icon.png", size: 96, markScale: 0.94 },
    {
        outputPath: "modules/floating-bubble/android/src/main/res/drawable-xxxhdpi/floating_bubble_mark.png",
        size: 128,
        markScale: 0.94,
    },
    {
        outputPath: "modules/live-wallpaper/android/src/main/res/drawable-nodpi/live_wallpaper_thumbnail.png",
        size: 480,
        markScale: 0.44,
        background: BRAND_COLOR,
    },
];

function renderIcon(markSvg: string, { size, markScale, background = "none" }: Icon): Buffer {
    const markSize = size * markScale;
    const offset = (size - markSize) / 2;
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
        <rect width="${size}" height="${size}" fill="${background}" />
        <svg x="${offset}" y="${offset}" width="${markSize}" height="${markSize}">${markSvg}</svg>
    </svg>`;
    return new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng();
}

const markSvg = readFileSync(path.join(PROJECT_DIRECTORY, "assets/brand/mark.svg"), "utf8");
for (const icon of ICONS) {
    const outputPath = path.join(PROJECT_DIRECTORY, icon.outputPath);
    mkdirSync(path.dirname(outputPath), { recursive: true });
    writeFileSync(outputPath, renderIcon(markSvg, icon));
    console.log(`Wrote ${icon.outputPath}`);
}
