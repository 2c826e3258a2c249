import { z } from "zod";

import { parseTranslation } from "@/domain/text/translation-text";
import { COLLECTION_CATEGORIES } from "@/models/collection";
import { IMPORTANT_LEVELS } from "@/models/level";
import type { PartOfSpeech } from "@/models/part-of-speech";
import { GRAMMAR_MARKS, USAGE_LABELS } from "@/models/word-detail";

const POS_CODES = [
    "n",
    "v",
    "adj",
    "adv",
    "pron",
    "det",
    "prep",
    "conj",
    "num",
    "part",
    "interj",
    "idiom",
    "phrase",
] as const;
const EXPANDED_POS_CODES: Record<string, PartOfSpeech> = { n: "noun", v: "verb", part: "particle" };
const MAX_ENGLISH_SENSE_TRANSLATIONS = 3;

function expandPosCode(code: (typeof POS_CODES)[number]): PartOfSpeech {
    return EXPANDED_POS_CODES[code] ?? code;
}

function createListSchema<Item>(separator: string, itemSchema: z.ZodType<Item, string>): z.ZodType<Item[], string> {
    return z
        .string()
        .transform((field) => field.split(separator).map((item) => item.trim()))
        .pipe(z.array(itemSchema).refine((items) => new Set(items).size === items.length, "duplicate list item"));
}

function isValidTranslation(notation: string): boolean {
    return /^[^()~]+$/.test(parseTranslation(notation).text);
}

function isValidPattern(source: string): boolean {
    try {
        return Boolean(new RegExp(source));
    } catch {
        return false;
    }
}

const text = z.string().min(1, "empty value");
const headword = text.regex(/^[^;~()]*[\p{L}\p{N}][^;~()]*$/u, "expected a word without ; ~ ( or )");
const pos = z.enum(POS_CODES).transform(expandPosCode);
const textList = createListSchema(";", text);
const translations = createListSchema(";", z.string().refine(isValidTranslation, "expected [~]text[ (hint)]"));
const labels = z
    .string()
    .default("")
    .transform((field) => field.split(" ").filter(Boolean))
    .pipe(z.array(z.enum(USAGE_LABELS)));
const arpabet = text.regex(/^[A-Z]+\d?(,? [A-Z]+\d?)*$/);
const slovakFormType = z.enum(["form", "negated", "declined", "comparative"]);

export const englishSenseSchema = z
    .object({
        headword,
        pos: z.enum([...POS_CODES, "variant"]).transform((code) => (code === "variant" ? code : expandPosCode(code))),
        translations,
        sense: z.string().default(""),
        labels,
    })
    .refine((row) => row.pos === "variant" || row.sense !== "", {
        path: ["sense"],
        error: "expected a WordNet sense number or a definition",
    })
    .refine((row) => row.translations.length <= (row.pos === "variant" ? 1 : MAX_ENGLISH_SENSE_TRANSLATIONS), {
        path: ["translations"],
        error: `expected at most ${MAX_ENGLISH_SENSE_TRANSLATIONS} translations, or one main spelling`,
    });

export const slovakSenseSchema = z.object({ headword, pos, translations, sense: z.string().default(""), labels });
export const grammarSchema = z.object({ headword, pos, marks: createListSchema(" ", z.enum(GRAMMAR_MARKS)) });
export const importantWordSchema = z.object({
    headword,
    level: z.enum(IMPORTANT_LEVELS),
    topic: z.enum(COLLECTION_CATEGORIES.important),
});
export const phraseLevelSchema = importantWordSchema.omit({ topic: true });
export const exampleSchema = z.object({ headword, translation: text, english: text, slovak: text });
export const prepositionUseSchema = z.object({
    headword,
    category: z.enum(["time", "place", "movement", "other"]),
    translations,
    english: text,
    slovak: text,
});
export const falseFriendSchema = z.object({ headword, slovakWord: headword, slovakWordMeanings: textList });
export const spellingExceptionSchema = z.object({
    word: text,
    reason: z.enum(["loanword", "term", "colloquial", "derived", "name"]),
});

export const headwordListSchema = z.object({ headword });
export const overcountedWordSchema = z.object({ headword, reason: z.enum(["name", "contraction", "caption"]) });
export const pronunciationSchema = z.object({
    headword,
    arpabet,
    pos: pos.optional(),
    translations: textList.optional(),
});
export const irregularVerbSchema = z.object({ headword, past: textList, pastParticiple: textList });
export const englishFormSchema = z.object({
    headword,
    kind: z.enum([
        "plural",
        "present",
        "past",
        "presentParticiple",
        "comparative",
        "superlative",
        "contraction",
        "form",
    ]),
    forms: textList,
    negation: z.literal("negated").optional(),
});
export const slovakFormSchema = z.object({ headword, type: slovakFormType, forms: textList });
export const slovakRuleSchema = z.object({
    pos,
    suffix: z
        .string()
        .refine(isValidPattern, "expected a regular expression")
        .transform((source) => new RegExp(`${source}$`)),
    type: slovakFormType,
    replacements: createListSchema(";", z.string()),
});
