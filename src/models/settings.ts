import { z } from "zod";

export const THEME_IDS = [
    "danube",
    "lagoon",
    "forest",
    "olive",
    "amber",
    "poppy",
    "raspberry",
    "plum",
    "indigo",
    "slate",
    "sepia",
    "black",
] as const;
export const HOME_TABS = ["words", "important", "history", "favorites", "idioms", "verbs", "prepositions"] as const;
export const INTERFACE_LANGUAGES = ["system", "en", "sk"] as const;
export const STUDY_DIRECTIONS = ["en-sk", "sk-en", "mixed"] as const;
export const OCR_DETAILS = ["word", "line", "block"] as const;
export const WALLPAPER_SOURCE_LISTS = ["important", "favorites", "history", "custom"] as const;
export const BACKUP_PROVIDERS = ["none", "directory", "drive", "dropbox"] as const;
export const BACKUP_SCHEDULES = ["daily", "weekly", "monthly"] as const;

export const MIN_FONT_SIZE = 12;
export const DEFAULT_FONT_SIZE = 16;
export const MAX_FONT_SIZE = 28;
export const MAX_SUGGESTION_COUNT = 20;
export const MIN_WALLPAPER_FONT_SIZE = 20;
export const MAX_WALLPAPER_FONT_SIZE = 64;

const hexColorSchema = z.string().regex(/^#[0-9a-f]{6}$/i);

/** Creates an object schema whose fields fall back one by one, and all together when the value is not an object. */
function createGroupSchema<Shape extends z.ZodRawShape>(shape: Shape): z.ZodCatch<z.ZodObject<Shape>> {
    const schema = z.object(shape);
    return schema.catch(() => schema.parse({}));
}

function createSuggestionSchema(defaultMax: number): z.ZodType<{ on: boolean; max: number }> {
    return createGroupSchema({
        on: z.boolean().catch(true),
        max: z.int().min(1).max(MAX_SUGGESTION_COUNT).catch(defaultMax),
    });
}

/** Every field has its own fallback, so one invalid stored value leaves the others intact. */
export const settingsSchema = z.object({
    themeId: z.enum(THEME_IDS).catch("danube"),
    colorScheme: z.enum(["light", "dark"]).catch("light"),
    syncDark: z.boolean().catch(true),
    fontColor: hexColorSchema.nullable().catch(null),
    background: hexColorSchema.nullable().catch(null),
    fontSize: z.int().min(MIN_FONT_SIZE).max(MAX_FONT_SIZE).catch(DEFAULT_FONT_SIZE),
    interfaceLanguage: z.enum(INTERFACE_LANGUAGES).catch("system"),
    keyboardOnStart: z.boolean().catch(false),
    bubble: z.boolean().catch(false),
    tabOrder: z
        .array(z.enum(HOME_TABS).nullable().catch(null))
        .transform((tabs) => [...new Set([...tabs.filter((tab) => tab !== null), ...HOME_TABS])])
        .catch([...HOME_TABS]),
    wodHome: z.boolean().catch(true),
    wodNotify: z.boolean().catch(false),
    wodTime: z.iso.time({ precision: -1 }).catch("08:00"),
    suggestApp: createSuggestionSchema(8),
    suggestInstant: createSuggestionSchema(5),
    studyDirection: z.enum(STUDY_DIRECTIONS).catch("en-sk"),
    hideEasyWords: z.boolean().catch(true),
    ocrToast: z.boolean().catch(true),
    ocrDetail: z.enum(OCR_DETAILS).catch("word"),
    wallpaper: createGroupSchema({
        fontSize: z.int().min(MIN_WALLPAPER_FONT_SIZE).max(MAX_WALLPAPER_FONT_SIZE).catch(36),
        bg: hexColorSchema.catch("#0f2a47"),
        intervalMin: z.int().min(1).max(1440).catch(30),
        sourceList: z.enum(WALLPAPER_SOURCE_LISTS).catch("important"),
    }),
    backup: createGroupSchema({
        provider: z.enum(BACKUP_PROVIDERS).catch("none"),
        schedule: z.enum(BACKUP_SCHEDULES).catch("weekly"),
        directoryUri: z.string().nullable().catch(null),
        lastAt: z.iso.datetime().nullable().catch(null),
        lastStatus: z.string().catch(""),
    }),
});

export type Settings = z.infer<typeof settingsSchema>;
export type ThemeId = Settings["themeId"];
export type ColorScheme = Settings["colorScheme"];
export type HomeTab = (typeof HOME_TABS)[number];

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
