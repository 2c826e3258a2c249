import type { ColorScheme, ThemeId } from "@/models/settings";
import type { TextToken } from "@/styles/color-tokens";

export type ThemeColors = Record<TextToken | "background" | "card" | "border" | "on-accent" | "star", string>;

const LIGHT: ThemeColors = {
    background: "#ffffff",
    card: "#f3f6f9",
    border: "#dfe4e8",
    foreground: "#11181c",
    muted: "#5b656d",
    accent: "#126bc2",
    "on-accent": "#ffffff",
    noun: "#1d5fd1",
    verb: "#047857",
    adjective: "#a15207",
    adverb: "#7038d9",
    success: "#047857",
    error: "#c2372f",
    star: "#c47500",
};

const DARK: ThemeColors = {
    background: "#151718",
    card: "#1e2426",
    border: "#2d3438",
    foreground: "#ecedee",
    muted: "#9ba1a6",
    accent: "#5aaaf7",
    "on-accent": "#0b1620",
    noun: "#7db0ff",
    verb: "#3ecf9b",
    adjective: "#f5b13d",
    adverb: "#b49bfb",
    success: "#3ecf9b",
    error: "#ff8a80",
    star: "#f5a623",
};

export const THEMES: Record<ThemeId, Record<ColorScheme, ThemeColors>> = {
    danube: { light: LIGHT, dark: DARK },
    lagoon: {
        light: { ...LIGHT, accent: "#0f766e", card: "#f0f7f6", border: "#d9e6e4" },
        dark: { ...DARK, accent: "#45d0bf", background: "#121818", card: "#1a2524", border: "#283735" },
    },
    forest: {
        light: { ...LIGHT, accent: "#2b762f", card: "#f2f7f1", border: "#dde6db" },
        dark: { ...DARK, accent: "#7bcf7f", background: "#141814", card: "#1d251d", border: "#2c362c" },
    },
    olive: {
        light: { ...LIGHT, accent: "#756800", card: "#f7f6ee", border: "#e5e3d4" },
        dark: { ...DARK, accent: "#cfc255", background: "#171712", card: "#24231a", border: "#363529" },
    },
    amber: {
        light: { ...LIGHT, accent: "#ab4e08", card: "#faf5ef", border: "#ebe1d6" },
        dark: { ...DARK, accent: "#f6a65a", background: "#191613", card: "#26211b", border: "#39322a" },
    },
    poppy: {
        light: { ...LIGHT, accent: "#bb332b", card: "#faf4f3", border: "#ebdfdd" },
        dark: { ...DARK, accent: "#ff958b", background: "#191515", card: "#271f1e", border: "#3a2f2e" },
    },
    raspberry: {
        light: { ...LIGHT, accent: "#b92667", card: "#faf3f6", border: "#ebdde3" },
        dark: { ...DARK, accent: "#f88cbb", background: "#191517", card: "#271e22", border: "#3a2e33" },
    },
    plum: {
        light: { ...LIGHT, accent: "#7635e4", card: "#f6f4fb", border: "#e3dfed" },
        dark: { ...DARK, accent: "#b9a0fc", background: "#16151a", card: "#221f2a", border: "#332f3e" },
    },
    indigo: {
        light: { ...LIGHT, accent: "#4345c6", card: "#f4f5fb", border: "#dfe1ed" },
        dark: { ...DARK, accent: "#9da5fb", background: "#14151b", card: "#1e202b", border: "#2e3140" },
    },
    slate: {
        light: { ...LIGHT, accent: "#475569", card: "#f4f5f7", border: "#e0e3e7" },
        dark: { ...DARK, accent: "#aab8cc", background: "#15171a", card: "#1f2328", border: "#2f343b" },
    },
    sepia: {
        light: {
            ...LIGHT,
            accent: "#7a5230",
            background: "#fbf4e4",
            card: "#f3e9d2",
            border: "#e1d3b4",
            foreground: "#33271a",
            muted: "#6b5b45",
            error: "#b5322b",
            star: "#b56c00",
        },
        dark: {
            ...DARK,
            accent: "#d9ae7e",
            background: "#1e1913",
            card: "#2a231a",
            border: "#3e3427",
            foreground: "#efe4d0",
            muted: "#b0a28b",
        },
    },
    black: {
        light: { ...LIGHT, accent: "#000000", card: "#f4f4f4", border: "#dedede", foreground: "#000000" },
        dark: { ...DARK, accent: "#ffffff", background: "#000000", card: "#121212", border: "#2a2a2a" },
    },
};
