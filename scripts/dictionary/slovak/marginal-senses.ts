import type { PartOfSpeech } from "@/models/part-of-speech";
import type { UsageLabel } from "@/models/word-detail";

import { isVulgarSense } from "../compiled-word";
import type { ReversedSense } from "./reversal";

type MergedSense = { pos: PartOfSpeech; labels: UsageLabel[]; sharedSenses: ReversedSense[]; isWritten: boolean };

const REGISTER_LABELS: UsageLabel[] = ["informal", "dated"];
/** About the frequency of the 22,000th English word. */
const RARE_WORD_FREQUENCY = 4e-7;
const MIN_REMOTE_POSITION = 3;

function listRegisterLabels({ labels }: MergedSense): UsageLabel[] {
    return labels.filter((label) => REGISTER_LABELS.includes(label));
}

function isPlainSense(sense: MergedSense): boolean {
    return listRegisterLabels(sense).length === 0 && !isVulgarSense(sense);
}

/** The corpora count single words, so a compound such as "watering can" only seems rare. */
function isRareWord({ englishHeadword, wordFrequency }: ReversedSense): boolean {
    return wordFrequency < RARE_WORD_FREQUENCY && !englishHeadword.includes(" ");
}

/** A reader takes "bed" or "price" in its main sense, not in the one that "dno" or "daň" translates. */
function isRemoteSense({ isMainSense, position }: ReversedSense): boolean {
    return !isMainSense && position >= MIN_REMOTE_POSITION;
}

function isObscureSense(sense: ReversedSense): boolean {
    return isRareWord(sense) || isRemoteSense(sense);
}

/** Moves the reversed senses that are informal or dated to the end, provided that a plain, common sense exists. */
export function deferMarkedSenses<Sense extends MergedSense>(senses: Sense[]): Sense[] {
    const hasPlainWord = senses
        .filter(isPlainSense)
        .some(({ isWritten, sharedSenses }) => isWritten || !sharedSenses.every(isObscureSense));
    const isDeferred = (sense: Sense): boolean => hasPlainWord && !sense.isWritten && !isPlainSense(sense);
    return [...senses.filter((sense) => !isDeferred(sense)), ...senses.filter(isDeferred)];
}

/**
 * Lists the English words of `sense`, one of `wordSenses`, that a row omits: without a label or definition they would
 * mislead, or they would displace a written sense. Obscure words stay after a secondary sense, which they disambiguate.
 */
export function listMarginalTranslations(sense: MergedSense, wordSenses: MergedSense[]): string[] {
    if (sense.isWritten) {
        return [];
    }
    const firstSense = wordSenses.find(({ pos }) => pos === sense.pos) ?? sense;
    const [leadingSense] = firstSense.sharedSenses;
    const hasPlainWord = firstSense.isWritten || (leadingSense.isMainSense && !isRareWord(leadingSense));
    const hasOtherRegister = listRegisterLabels(sense).some((label) => !firstSense.labels.includes(label));
    const displacesWrittenSense =
        firstSense.isWritten && wordSenses.some(({ pos, isWritten }) => isWritten && pos !== sense.pos);
    return sense.sharedSenses
        .filter((shared) => hasOtherRegister || displacesWrittenSense || (hasPlainWord && isObscureSense(shared)))
        .map(({ englishHeadword }) => englishHeadword);
}
