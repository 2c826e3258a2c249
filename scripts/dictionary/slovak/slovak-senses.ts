import { parseTranslation } from "@/domain/text/translation-text";
import type { PartOfSpeech } from "@/models/part-of-speech";
import { groupBy, uniqueBy } from "@/utils/collections";

import { type CompiledSense, isVulgarSense } from "../compiled-word";
import type { Lexicon } from "../lexicon/lexicon";
import { hasTranslation } from "../lexicon/validation";
import { deferMarkedSenses } from "./marginal-senses";
import { isExpressionPos, type ReversedSense } from "./reversal";

/** `sharedSenses` are the English senses that this one corresponds to. */
export type SlovakSense = Pick<CompiledSense, "translations" | "definition" | "labels"> & {
    pos: PartOfSpeech;
    sharedSenses: ReversedSense[];
    /** Whether the sense was written from Slovak, rather than reversed. */
    isWritten: boolean;
};

const MAX_REVERSED_SENSE_COUNT = 8;
const MAX_SENSE_TRANSLATION_COUNT = 3;
/** After this many senses, one that scores below `MIN_RELATIVE_SCORE` of the best is left out. */
const UNCONDITIONAL_SENSE_COUNT = 4;
const MIN_RELATIVE_SCORE = 0.03;

/** "zomrieť" stays a verb although it also translates the idiom "kick the bucket". */
function resolveExpressionPos(senses: ReversedSense[], writtenRows: Lexicon["slovakSenses"]): ReversedSense[] {
    const wordPos = [...writtenRows, ...senses.filter((sense) => !isExpressionPos(sense.pos))][0]?.pos;
    return senses.map((sense) => {
        const fallbackPos = /^\S+(?<!os)ť( s[ai])?$/.test(sense.headword) ? "verb" : senses[0].pos;
        return isExpressionPos(sense.pos) ? { ...sense, pos: wordPos ?? fallbackPos } : sense;
    });
}

/** English words that share a definition and labels become one sense. */
function mergeReversedSenses(senses: ReversedSense[]): SlovakSense[] {
    const groups = groupBy(senses, ({ pos, englishSense }) =>
        [pos, englishSense.definition, ...englishSense.labels].join(),
    );
    return Array.from(groups.values(), (sharedSenses) => ({
        pos: sharedSenses[0].pos,
        translations: sharedSenses.slice(0, MAX_SENSE_TRANSLATION_COUNT).map((sense) => sense.englishHeadword),
        definition: sharedSenses[0].englishSense.definition,
        labels: sharedSenses[0].englishSense.labels,
        sharedSenses,
        isWritten: false,
    }));
}

/** A word that translates any neutral sense is neutral itself, even if it oftener translates a vulgar word. */
function deferVulgarSenses(senses: SlovakSense[]): SlovakSense[] {
    const isNeutral = senses.some((sense) => !isVulgarSense(sense) && !sense.labels.includes("informal"));
    return isNeutral ? [...senses.filter((sense) => !isVulgarSense(sense)), ...senses.filter(isVulgarSense)] : senses;
}

/** Lists the senses of one Slovak word: those written from Slovak, then the reversed ones that they do not cover. */
export function mergeSlovakSenses(
    writtenRows: Lexicon["slovakSenses"],
    reversedSenses: ReversedSense[],
): SlovakSense[] {
    const candidates = uniqueBy(
        resolveExpressionPos(reversedSenses, writtenRows),
        (sense) => `${sense.pos} ${sense.englishHeadword}`,
    );
    const writtenSenses = writtenRows.map((row): SlovakSense => {
        const { pos, translations, labels } = row;
        const sharedSenses = candidates.filter(
            (sense) =>
                sense.pos === pos &&
                writtenRows.find((other) => other.pos === pos && hasTranslation(other, sense.englishHeadword)) === row,
        );
        const mainSense = sharedSenses.find(
            (sense) => sense.englishHeadword === parseTranslation(translations[0]).text,
        );
        return {
            pos,
            translations,
            labels,
            definition: row.sense || (mainSense?.englishSense.definition ?? null),
            sharedSenses,
            isWritten: true,
        };
    });
    const uncoveredSenses = candidates.filter(
        (sense) => !writtenRows.some((row) => hasTranslation(row, sense.englishHeadword)),
    );
    const additionalSenses = mergeReversedSenses(uncoveredSenses)
        .filter(
            ({ sharedSenses }, index) =>
                writtenSenses.length + index < UNCONDITIONAL_SENSE_COUNT ||
                sharedSenses[0].score >= candidates[0].score * MIN_RELATIVE_SCORE,
        )
        .slice(0, MAX_REVERSED_SENSE_COUNT);
    return deferMarkedSenses([...writtenSenses, ...deferVulgarSenses(additionalSenses)]);
}
