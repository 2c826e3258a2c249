import { getOtherLanguage } from "@/models/language";
import { groupBy } from "@/utils/collections";

import type { BuildContext } from "../build-context";
import { listAllTranslations } from "./word-filters";

/** Lists for each word the headwords of the other language that translate to it and that its own entry omits. */
export function listReverseTranslations({ words, findWord }: BuildContext): { wordId: number; headwords: string[] }[] {
    const translationsByWord = new Map(words.map((word) => [word, listAllTranslations(word)]));
    const links = [...translationsByWord].flatMap(([{ lang, headword }, translations]) =>
        translations
            .flatMap((text) => findWord(getOtherLanguage(lang), text) ?? [])
            .filter((target) => !translationsByWord.get(target)?.includes(headword))
            .map((target) => ({ wordId: target.id, headword })),
    );
    const linksByWordId = groupBy(links, (link) => link.wordId);
    return Array.from(linksByWordId, ([wordId, group]) => ({ wordId, headwords: group.map((link) => link.headword) }));
}
