import type { AffInfo } from "hunspell-reader";
import fs from "node:fs";
import path from "node:path";

export type SlovakSpelling = {
    /** The affix flags of each listed word; empty for a word that is listed without a paradigm. */
    flagsByRoot: Map<string, string>;
    /** Applies the suffix rules of `flags` to `root`. */
    applySuffixes: (root: string, flags: string) => string[];
    /** Returns the members of `words` that the spelling dictionary cannot generate. */
    findUnknownWords: (words: string[]) => Set<string>;
};

type SuffixGroup = NonNullable<AffInfo["SFX"]> extends Map<string, infer Group> ? Group : never;

const CONDITION_LETTER = /\[.*?\]|[\p{L}.]/gu;
const PACKAGE_DIRECTORY = path.dirname(require.resolve("dictionary-sk"));
const PREFIX_FLAGS = [
    { flag: "N", prefix: "ne" },
    { flag: "F", prefix: "naj" },
];

function readRoots(): Map<string, string> {
    const flagsByRoot = new Map<string, string>();
    const lines = fs.readFileSync(path.join(PACKAGE_DIRECTORY, "index.dic"), "utf8").trim().split("\n");
    for (const line of lines.slice(1)) {
        const [root, flags = ""] = line.trim().split("/");
        flagsByRoot.set(root, (flagsByRoot.get(root) ?? "") + flags);
    }
    return flagsByRoot;
}

/** A flag's conditions test only the last few letters, so its results are cached by those letters. */
function createFlagApplier({ substitutionsForRegExps }: SuffixGroup): (root: string) => string[] {
    const rules = substitutionsForRegExps.flatMap(({ match, substitutions }) =>
        substitutions.map((rule) => ({ ...rule, match })),
    );
    const tailLength = Math.max(
        ...rules.flatMap(({ match, remove }) => [remove.length, match.source.match(CONDITION_LETTER)?.length ?? 0]),
    );
    const endingsByTail = new Map<string, string[]>();
    return (root) => {
        const tail = root.slice(-tailLength);
        const endings =
            endingsByTail.get(tail) ??
            rules
                .filter(({ match, replace }) => match.test(tail) && replace.test(tail))
                .map(({ replace, attach }) => tail.replace(replace, attach));
        endingsByTail.set(tail, endings);
        const head = root.slice(0, -tailLength);
        return endings.map((ending) => head + ending);
    };
}

function createSuffixApplier(suffixGroups: Map<string, SuffixGroup>): SlovakSpelling["applySuffixes"] {
    const appliers = new Map(Array.from(suffixGroups, ([flag, group]) => [flag, createFlagApplier(group)]));
    return (root, flags) => {
        const forms: string[] = [];
        for (const flag of flags) {
            forms.push(...(appliers.get(flag)?.(root) ?? []));
        }
        return forms;
    };
}

function getMaxRemovedLength({ substitutionsForRegExps }: SuffixGroup): number {
    return Math.max(
        ...substitutionsForRegExps.flatMap(({ substitutions }) => substitutions.map(({ remove }) => remove.length)),
    );
}

function listPossibleStems(word: string): string[] {
    const bases = PREFIX_FLAGS.flatMap(({ prefix }) => (word.startsWith(prefix) ? word.slice(prefix.length) : []));
    return [word, ...bases].flatMap((base) =>
        Array.from({ length: base.length + 1 }, (_, length) => base.slice(0, length)),
    );
}

/** Loads the sk-spell Hunspell dictionary from the dictionary-sk package. */
export async function loadSlovakSpelling(): Promise<SlovakSpelling> {
    const { readAffFile } = await import("hunspell-reader");
    const { SFX: suffixGroups = new Map<string, SuffixGroup>() } = await readAffFile(
        path.join(PACKAGE_DIRECTORY, "index.aff"),
    );
    const applySuffixes = createSuffixApplier(suffixGroups);
    const removedLengths = new Map(Array.from(suffixGroups, ([flag, group]) => [flag, getMaxRemovedLength(group)]));
    const flagsByRoot = readRoots();

    const findUnknownWords: SlovakSpelling["findUnknownWords"] = (words) => {
        const spellings = [...new Set(words)].flatMap((word) => [word, word.toLowerCase()]);
        const unseenSpellings = new Set(spellings.filter((spelling) => !flagsByRoot.has(spelling)));
        const possibleStems = new Set([...unseenSpellings].flatMap(listPossibleStems));
        for (const [root, flags] of flagsByRoot) {
            // Every form starts with `stem`, so most roots need no expansion.
            const stem = root.slice(0, -Math.max(1, ...Array.from(flags, (flag) => removedLengths.get(flag) ?? 0)));
            if (flags === "" || !possibleStems.has(stem)) {
                continue;
            }
            const prefixes = PREFIX_FLAGS.filter(({ flag }) => flags.includes(flag));
            for (const form of [root, ...applySuffixes(root, flags)]) {
                unseenSpellings.delete(form);
                prefixes.forEach(({ prefix }) => unseenSpellings.delete(prefix + form));
            }
        }
        return new Set(words.filter((word) => unseenSpellings.has(word) && unseenSpellings.has(word.toLowerCase())));
    };

    return { flagsByRoot, applySuffixes, findUnknownWords };
}
