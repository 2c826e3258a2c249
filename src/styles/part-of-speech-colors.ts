import type { PartOfSpeech } from "@/models/part-of-speech";
import type { TextToken } from "@/styles/color-tokens";

const TOKENS: Partial<Record<PartOfSpeech, TextToken>> = {
    noun: "noun",
    verb: "verb",
    adj: "adjective",
    adv: "adverb",
};

/** Returns the color token of `pos`; function words and phrases are muted. */
export function getPartOfSpeechColor(pos: PartOfSpeech): TextToken {
    return TOKENS[pos] ?? "muted";
}
