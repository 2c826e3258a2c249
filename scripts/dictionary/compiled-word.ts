import type { Level } from "@/models/level";
import type { MatchedForm } from "@/models/lookup";
import type { PartOfSpeech } from "@/models/part-of-speech";
import type { WordKey } from "@/models/word";
import type { Entry, Sense, WordDetail } from "@/models/word-detail";

/** `translations` keep the lexicon's notation. `antonyms` are in the word's own language. */
export type CompiledSense = Omit<Sense, "translations"> & {
    translations: string[];
    synonyms: string[];
    antonyms: string[];
    /** The members of `translations` that only the full entry shows. */
    marginalTranslations?: string[];
};

export type Inflection = {
    /** The forms that Word Detail shows. */
    displayForms: string[];
    /** Every form that lookup recognizes. The forms of one paradigm tend to share a stem. */
    paradigms: MatchedForm[][];
};
export type Inflector = (lemma: string, pos: PartOfSpeech) => Inflection;

export type CompiledEntry = Pick<Entry, "pos" | "grammarMarks"> & Inflection & { senses: CompiledSense[] };

export type UnrankedWord = WordKey &
    Pick<WordDetail, "ipa" | "variants"> & { isVariant: boolean; entries: CompiledEntry[] };

/** `frequency` is the estimated share of running text. */
export type WeightedWord = UnrankedWord & { frequency: number; isRareHomograph: boolean };

export type CompiledWord = WeightedWord & {
    id: number;
    searchKey: string;
    frequencyRank: number;
    level: Level | null;
    isImportant: boolean;
    isVulgar: boolean;
};

/** Tests whether `sense` is labelled vulgar or offensive. */
export function isVulgarSense(sense: Pick<Sense, "labels">): boolean {
    return sense.labels.includes("vulgar") || sense.labels.includes("offensive");
}

/** Tests whether the first sense of `word` is vulgar or offensive, or it is English and mainly vulgar, like "prick". */
export function isVulgarWord({ lang, entries }: UnrankedWord): boolean {
    const senses = entries.flatMap((entry) => entry.senses);
    // A reversed Slovak sense has the labels of its English word, so their count says nothing about the Slovak one.
    const vulgarCount = lang === "en" ? senses.filter(({ labels }) => labels.includes("vulgar")).length : 0;
    return isVulgarSense(senses[0]) || (vulgarCount > 1 && vulgarCount * 2 >= senses.length);
}

/** Lists `headword` and the spellings of its forms in `inflections`. */
export function listSpellings(headword: string, inflections: Inflection[]): string[] {
    const spellings = new Set([headword]);
    for (const { displayForms, paradigms } of inflections) {
        displayForms.forEach((text) => spellings.add(text));
        paradigms.forEach((forms) => forms.forEach(({ text }) => spellings.add(text)));
    }
    return [...spellings];
}

/** Returns a copy of `words` in the order of their ids. */
export function sortById(words: CompiledWord[]): CompiledWord[] {
    return [...words].sort((left, right) => left.id - right.id);
}
