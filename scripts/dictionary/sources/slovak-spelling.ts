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

const PACKAGE_DIRECTORY = path.dirname(require.resolve("dictionary-sk"));
const PREFIXES_BY_FLAG = { N: "ne", F: "naj" };

function readRoots(): Map<string, string> {
    const flagsByRoot = new Map<string, string>();
    const lines = fs.readFileSync(path.join(PACKAGE_DIRECTORY, "index.dic"), "utf8").trim().split("\n");
    for (const line of lines.slice(1)) {
        const [root, flags = ""] = line.trim().split("/");
        flagsByRoot.set(root, (flagsByRoot.get(root) ?? "") + flags);
    }
    return flagsByRoot;
}

/** Loads the sk-spell Hunspell dictionary from the dictionary-sk package. */
export async function loadSlovakSpelling(): Promise<SlovakSpelling> {
    const { readAffFile } = await import("hunspell-reader");
    const { SFX: suffixRules } = await readAffFile(path.join(PACKAGE_DIRECTORY, "index.aff"));
    const flagsByRoot = readRoots();

    const applySuffixes: SlovakSpelling["applySuffixes"] = (root, flags) =>
        [...new Set(flags)]
            .flatMap(
                (flag) => suffixRules?.get(flag)?.substitutionsForRegExps.filter(({ match }) => match.test(root)) ?? [],
            )
            .flatMap((rule) => rule.substitutions)
            .filter(({ replace }) => replace.test(root))
            .map(({ replace, attach }) => root.replace(replace, attach));

    const findUnknownWords: SlovakSpelling["findUnknownWords"] = (words) => {
        const unseenSpellings = new Set(words.flatMap((word) => [word, word.toLowerCase()]));
        for (const [root, flags] of flagsByRoot) {
            const prefixes = Object.entries(PREFIXES_BY_FLAG).flatMap(([flag, prefix]) =>
                flags.includes(flag) ? prefix : [],
            );
            for (const form of [root, ...applySuffixes(root, flags)]) {
                unseenSpellings.delete(form);
                prefixes.forEach((prefix) => unseenSpellings.delete(prefix + form));
            }
        }
        return new Set(words.filter((word) => unseenSpellings.has(word) && unseenSpellings.has(word.toLowerCase())));
    };

    return { flagsByRoot, applySuffixes, findUnknownWords };
}
